import type { Position } from '@tfm/core/geo/position';

import type { Town } from '../../server/src/places/towns';

const TOWNS_EACH = 6;
const CORNERS = 10;
const MARGIN_DEG = 0.04;

const rounded = (degrees: number): number => Math.round(degrees * 100) / 100;

/** Joins the towns that reach furthest in each direction. */
const outlineRound = (towns: readonly Position[]): string => {
  const corners = Array.from({ length: CORNERS + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % CORNERS)) / CORNERS;
    const [north, east] = [Math.sin(angle), Math.cos(angle)];
    const reach = ({ lat, lon }: Position): number => lat * north + lon * east;
    const { lat, lon } = towns.reduce((a, b) => (reach(b) > reach(a) ? b : a));
    return `${rounded(lat + MARGIN_DEG * north)},${rounded(lon + MARGIN_DEG * east)}`;
  });
  return corners.join(' ');
};

/** What the stand-in needs to write warnings: each province's made-up outline and a few towns. */
export const sketchProvinces = (all: readonly Town[]): object[] =>
  [...new Set(all.map(({ province }) => province))].sort().map((name) => {
    const towns = all.filter(({ province }) => province === name);
    const { id } = towns.find(({ isCity }) => !isCity)!;
    return {
      name,
      code: `${id.slice(0, 2)}${id.slice(3, 5)}00000`,
      outline: outlineRound(towns),
      towns: towns
        .slice(0, TOWNS_EACH)
        .map((town) => ({ name: town.name, lat: rounded(town.lat), lon: rounded(town.lon) })),
    };
  });
