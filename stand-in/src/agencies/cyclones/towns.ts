import { KM_PER_DEGREE, type Position } from '@tfm/core/geo/position';
import { TOWN_BOXES } from '@tfm/core/places/town-boxes';

export const ISLAND_GROUPS = ['Luzon', 'Visayas', 'Mindanao'] as const;
export type IslandGroup = (typeof ISLAND_GROUPS)[number];

export interface Town extends Position {
  id: string;
  name: string;
  isCoastal: boolean;
}

export interface Province {
  name: string;
  islandGroup: IslandGroup;
  towns: Town[];
}

const islandGroupOf = (townId: string): IslandGroup =>
  /^(06|07|08|18)/.test(townId)
    ? 'Visayas'
    : /^(0[1-5]|1[347])/.test(townId)
      ? 'Luzon'
      : 'Mindanao';

/** From north to south, as bulletins list them. */
export const PROVINCES: Province[] = [...new Set(TOWN_BOXES.map(({ province }) => province))]
  .map((name) => {
    const towns = TOWN_BOXES.filter(({ province }) => province === name).map(
      ({ box: [west, south, east, north], ...town }) => ({
        ...town,
        lat: (south + north) / 2,
        lon: (west + east) / 2,
      }),
    );
    return { name, islandGroup: islandGroupOf(towns[0].id), towns };
  })
  .sort((a, b) => b.towns[0].lat - a.towns[0].lat);

/** On a flat map, which is near enough and quick over every town and fix. */
export const roughKm = (a: Position, b: Position): number =>
  Math.hypot(a.lat - b.lat, (a.lon - b.lon) * 0.97) * KM_PER_DEGREE;

export const listed = (names: readonly string[]): string =>
  new Intl.ListFormat('en', { type: 'conjunction' }).format(names);
