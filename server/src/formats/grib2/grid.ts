import type { Position } from '@tfm/core/geo/position';

import { damaged, type Section, unsupported } from './section';

const MOST_POINTS = 2 ** 25;
const ROWS_RUN_NORTH = 64;
const MICRODEGREE = 1e-6;
const NOT_GIVEN = 0xffffffff;

/** A regular grid whose rows run east. `latStep` is negative where they follow each other south. */
export interface LatLonGrid {
  columns: number;
  rows: number;
  first: Position;
  latStep: number;
  lonStep: number;
}

const eastOf = (fromLon: number, toLon: number): number => (((toLon - fromLon) % 360) + 360) % 360;

/** Reads section 3. */
export const readGrid = (section: Section): LatLonGrid => {
  const template = section.unsigned(13, 2);
  if (template !== 0) throw unsupported(`grid template 3.${template}`);
  if (section.unsigned(11) !== 0) throw unsupported('grid with rows of differing length');
  const scanMode = section.unsigned(72);
  if (scanMode !== 0 && scanMode !== ROWS_RUN_NORTH) throw unsupported(`scan mode ${scanMode}`);
  if (![0, NOT_GIVEN].includes(section.unsigned(39, 4)))
    throw unsupported('grid with a basic angle');

  const [columns, rows] = [section.unsigned(31, 4), section.unsigned(35, 4)];
  const points = section.unsigned(7, 4);
  if (points === 0 || points !== columns * rows) throw damaged('its grid has the wrong size');
  if (points > MOST_POINTS) throw unsupported(`grid of ${points} points`);

  const degrees = (octet: number): number => section.signed(octet, 4) * MICRODEGREE;
  const first = { lat: degrees(47), lon: degrees(51) };
  // The corners give a step such as a third of a degree more exactly than the step's own field.
  const step = (span: number, count: number, octet: number, sign = 1): number => {
    const stated = section.unsigned(octet, 4) === NOT_GIVEN ? null : sign * degrees(octet);
    const actual = count > 1 ? span / (count - 1) : (stated ?? sign);
    if (actual * sign <= 0 || Math.abs(actual - (stated ?? actual)) > 1e-3) {
      throw damaged("its grid's corners and steps disagree");
    }
    return actual;
  };
  return {
    columns,
    rows,
    first,
    latStep: step(degrees(56) - first.lat, rows, 68, scanMode === ROWS_RUN_NORTH ? 1 : -1),
    lonStep: step(eastOf(first.lon, degrees(60)) || 360, columns, 64),
  };
};

/** The row nearest to a latitude; -1 off the grid. */
export const nearestRow = ({ rows, first, latStep }: LatLonGrid, lat: number): number => {
  const row = Math.round((lat - first.lat) / latStep) + 0;
  return row >= 0 && row < rows ? row : -1;
};

/** The column nearest to a longitude, round the globe; -1 off the grid. */
export const nearestColumn = ({ columns, first, lonStep }: LatLonGrid, lon: number): number => {
  const column = Math.floor(eastOf(first.lon - lonStep / 2, lon) / lonStep);
  return column < columns ? column : -1;
};
