import { expect, test } from 'vitest';

import { ringsHold } from '../geo/lines';
import { boundsAround, type Position } from '../geo/position';
import { townAt } from '../places/outlines';
import type { Outline } from './outlines';
import { areasOf, detailedLand, MOST_POINTS, TOWNS } from './town-areas';

const ringsOf = (areas: Outline[]) => areas.flatMap(({ points, holes = [] }) => [points, ...holes]);
const pointsIn = (areas: Outline[][]) => ringsOf(areas.flat()).flat().length;
const holds = (area: Outline[], position: Position) =>
  ringsHold(
    ringsOf(area).map((ring) => ring.map(({ lat, lon }) => [lon, lat])),
    position,
  );

const dealt = (towns: typeof TOWNS, levelOf: (index: number) => number) =>
  [0, 1, 2, 3, 4].map((level) =>
    towns.filter((_, at) => levelOf(at) === level).map(({ id }) => id),
  );

const NORTHERN = TOWNS.toSorted((a, b) => b.box[3] - a.box[3]).slice(0, 1000);
const BANDS = dealt(NORTHERN, (at) => Math.floor(at / 200));
const land = detailedLand();

test.each([
  ['1,000 towns in five bands', BANDS],
  ['the whole country at one level', dealt(TOWNS, () => 0)],
  ['every town at another level than the last', dealt(TOWNS, (at) => at % 5)],
])('%s take at most 5,000 points, and use most of them', (_, sets) => {
  const points = pointsIn(areasOf(sets));
  expect(points).toBeLessThanOrEqual(MOST_POINTS);
  expect(points).toBeGreaterThan(0.9 * MOST_POINTS);
});

test('thinned to that, the middles of 99 in 100 towns keep their own colour', () => {
  const areas = areasOf(BANDS);
  const kept = land.towns.flatMap((middle) => {
    const level = BANDS.findIndex((ids) => ids.includes(townAt(middle)?.id ?? ''));
    return level < 0 ? [] : holds(areas[level], middle);
  });
  expect(kept.filter(Boolean).length / kept.length).toBeGreaterThan(0.99);
});

test('close up, the smallest town is drawn, as a hole in its neighbours', () => {
  const pateros = land.towns.find(({ name }) => name === 'Pateros')!;
  const { id } = townAt(pateros)!;
  const others = TOWNS.map((town) => town.id).filter((each) => each !== id);
  const [own, rest] = areasOf([[id], others], boundsAround(pateros, 60));
  expect([holds(own, pateros), holds(rest, pateros)]).toEqual([true, false]);
});

test('the detailed land has Laguna de Bay as water, and names every town and province', () => {
  expect(ringsHold(land.land.coordinates.flat(), { lat: 14.35, lon: 121.17 })).toBe(false);
  expect(ringsHold(land.land.coordinates.flat(), { lat: 14.65, lon: 121.1 })).toBe(true);
  expect(land.towns).toHaveLength(1642);
  expect(townAt(land.provinces.find(({ name }) => name === 'Abra')!)?.province).toBe('Abra');
});
