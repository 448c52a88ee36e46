import { expect, test } from 'vitest';

import type { Cyclone } from '../schemas/cyclones';
import type { HazardArea } from '../schemas/hazards';
import { worstInForce } from './badge';
import { boundsOfAreas } from './geometry';
import { groupHazards } from './groups';
import { HAZARD_SOURCE_IDS } from './sources';
import { standingAt, standingIn, worstLevel } from './standing';

const VISAYAS = 'rainfall-warnings-visprsd';
const END = '2027-03-03T11:00:00+08:00';

const area = (name: string, changes: Partial<HazardArea> = {}): HazardArea => ({
  id: name,
  name,
  hazard: 'flood',
  level: 'low',
  validFrom: '2027-03-03T08:00:00+08:00',
  validTo: END,
  geometry: { type: 'Point', coordinates: [122.5, 10.7] },
  scope: 'town',
  province: 'Iloilo',
  townId: name,
  sourceId: VISAYAS,
  ...changes,
});
const wholeIloilo = area('Iloilo', { scope: 'province', townId: null, level: 'high' });
const unplaced = area('Atlantis', { scope: 'unplaced', townId: null, geometry: null });

test('a warning that runs out on a held copy leaves its region unknown, not clear', () => {
  const copy = { areas: [area('Oton')], unreadSources: [], isFresh: true };
  expect(standingAt(copy, Date.parse(END) - 1)).toEqual({
    inForce: copy.areas,
    unknownSources: [],
  });
  expect(standingAt(copy, Date.parse(END))).toEqual({ inForce: [], unknownSources: [VISAYAS] });
});

test('a stale copy knows nothing of what has been issued since', () => {
  expect(standingAt({ areas: [], unreadSources: [], isFresh: false }, 0).unknownSources).toEqual(
    HAZARD_SOURCE_IDS,
  );
});

test("a town's part is its own, its province's and its region's", () => {
  const standing = {
    inForce: [area('Oton'), area('Pavia'), wholeIloilo, unplaced],
    unknownSources: [VISAYAS],
  };
  expect(standingIn(standing, { id: 'Oton', province: 'Iloilo' })).toEqual({
    inForce: [area('Oton'), wholeIloilo, unplaced],
    unknownSources: [VISAYAS],
  });
  expect(standingIn(standing, { id: 'Virac', province: 'Catanduanes' })).toEqual({
    inForce: [],
    unknownSources: [],
  });
  expect([worstLevel(standing.inForce), worstLevel([])]).toEqual(['high', null]);
});

test("a province's towns share a row if they are warned alike, and the worst row is first", () => {
  const both = (name: string) => [area(name), area(name, { hazard: 'landslide' })];
  const groups = groupHazards([...both('Pavia'), ...both('Oton'), area('Sara'), wholeIloilo]);
  expect(
    groups.map(({ places, hazards }) => `${places.map(({ name }) => name)} ${hazards}`),
  ).toEqual(['Iloilo flood', 'Oton,Pavia flood,landslide', 'Sara flood']);
});

test('a point is given room on the map, and an unplaced name has none', () => {
  const [town, province] = [
    boundsOfAreas([area('Oton'), unplaced])!,
    boundsOfAreas([wholeIloilo])!,
  ];
  expect(town.north).toBeGreaterThan(10.8);
  expect(province.north).toBeGreaterThan(town.north);
  expect(boundsOfAreas([unplaced])).toBeNull();
});

test('the badge takes the worst of warnings and wind signals, and is blank only when all is known', () => {
  const cyclone = (...levels: number[]) =>
    ({ insidePar: true, signals: levels.map((level) => ({ level })) }) as Cyclone;
  const worst = (
    inForce: HazardArea[],
    cyclones: Cyclone[],
    isUnknown = false,
    unknownSources: string[] = [],
  ) => worstInForce({ inForce, unknownSources }, { cyclones, isUnknown });
  expect(worst([area('Oton')], [cyclone(4, 1)])).toEqual({
    kind: 'signal',
    level: 'high',
    signal: 4,
  });
  expect(worst([wholeIloilo], [cyclone(2)], true)).toEqual({ kind: 'areas', level: 'high' });
  expect(worst([], [cyclone()])).toEqual({ kind: 'cyclone', level: 'low' });
  expect(worst([], [], true)).toEqual({ kind: 'unknown' });
  expect(worst([], [], false, [VISAYAS])).toEqual({ kind: 'unknown' });
  expect(worst([], [{ ...cyclone(), insidePar: false }])).toBeNull();
});

test("a warned name that fits no province leaves its office's towns unknown, not clear", () => {
  const sourceId = 'rainfall-warnings-visprsd';
  const standing = { inForce: [{ ...unplaced, province: null, sourceId }], unknownSources: [] };
  expect(standingIn(standing, { id: 'a', province: 'Cebu' }).unknownSources).toEqual([sourceId]);
  expect(standingIn(standing, { id: 'b', province: 'Albay' }).unknownSources).toEqual([]);
});
