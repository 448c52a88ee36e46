import { mercatorY } from '@tfm/core/geo/mercator';
import { PAR_CORNERS } from '@tfm/core/geo/par';
import type { Bounds, Position } from '@tfm/core/geo/position';
import { COARSE_LAND } from '@tfm/core/map/coast';

import { type Markup, markup } from '../http/html';

/** One unit is under a pixel of a phone that shows the whole country. */
const UNITS_PER_DEGREE = 40;

const pointOf = ({ lat, lon }: Position): number[] =>
  [lon, -mercatorY(lat)].map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));

/** In steps from one point to the next, which compress well. */
const pathOf = (ring: readonly Position[]): string => {
  const points = ring.map(pointOf);
  const steps = points.slice(1).map(([x, y], at) => [x - points[at][0], y - points[at][1]]);
  return `M${points[0].join(' ')}l${steps.flat().join(' ')}z`;
};

const boxOf = ({ north, south, east, west }: Bounds): string[] => {
  const [left, top] = pointOf({ lat: north, lon: west });
  const [right, bottom] = pointOf({ lat: south, lon: east });
  return [left, top, right - left, bottom - top].map(String);
};

const LAND = COARSE_LAND.map(pathOf).join('');

/** The land, a place for a picture over it, then the coast and the PAR, framed on `view`. */
export const drawing = (picture: Bounds, view: Bounds): Markup => {
  const [x, y, width, height] = boxOf(picture);
  return markup`<svg viewBox="${boxOf(view).join(' ')}" aria-hidden="true">
<defs><path id="land" d="${LAND}"/></defs><use href="#land" class="land"/>
<image x="${x}" y="${y}" width="${width}" height="${height}" preserveAspectRatio="none"/>
<use href="#land" class="coast"/><path class="par" d="${pathOf(PAR_CORNERS)}"/></svg>`;
};
