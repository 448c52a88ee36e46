import fc from 'fast-check';
import { expect, test } from 'vitest';

import { trackErrorKm } from '../cyclones/cone';
import { ringsHold } from '../geo/lines';
import type { Position } from '../geo/position';
import { coneOutlines } from './cone-outline';
import { ringAround } from './outlines';

const LEADS_H = [0, 12, 24, 36, 48, 60, 72, 96, 120];

/** Steps are in tenths of a degree, as PAGASA prints positions. */
const circlesOf = (steps: number[][]) =>
  [[0, 0], ...steps].map((_, at, all) => {
    const [north, east] = [0, 1].map((axis) =>
      all.slice(0, at + 1).reduce((sum, step) => sum + step[axis], 0),
    );
    return {
      lat: 14 + north / 10,
      lon: 128 + east / 10,
      timeMs: at,
      radiusKm: trackErrorKm(LEADS_H[at]),
    };
  });

const holderOf = (steps: number[][]) => {
  const outlines = coneOutlines(circlesOf(steps));
  expect(outlines).toHaveLength(1);
  const rings = [outlines[0].points, ...outlines[0].holes!];
  const lines = rings.map((ring) => ring.map(({ lat, lon }) => [lon, lat]));
  return (position: Position) => ringsHold(lines, position);
};

test('whatever the track does, the cone is one shape that holds every circle', () => {
  const tenths = fc.oneof(fc.constant(0), fc.integer({ min: -25, max: 25 }));
  fc.assert(
    fc.property(fc.array(fc.tuple(tenths, tenths), { minLength: 1, maxLength: 8 }), (steps) => {
      const holds = holderOf(steps);
      for (const circle of circlesOf(steps))
        expect(ringAround(circle, 0.93 * circle.radiusKm).every(holds)).toBe(true);
    }),
    { seed: 15, numRuns: 150 },
  );
});

test('it reaches no further than its circles, and leaves out the inside of a turn', () => {
  const holds = holderOf([
    [0, -40],
    [40, 0],
  ]);
  expect(holds({ lat: 13.5, lon: 124 })).toBe(true);
  expect(holds({ lat: 13.35, lon: 124 })).toBe(false);
  expect(holds({ lat: 16, lon: 126 })).toBe(false);
});

test('no forecast has no cone', () => expect(coneOutlines([])).toEqual([]));
