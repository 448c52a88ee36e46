import { expect, test } from 'vitest';

import { isInsidePar, PAR_CORNERS } from '../geo/par';
import { distanceKm } from '../geo/position';
import { PAR_OUTLINE, ringAround } from './outlines';

test("the PAR's line is closed, passes through its corners and lies on its edge", () => {
  expect(PAR_OUTLINE.at(-1)).toEqual(PAR_OUTLINE[0]);
  expect(PAR_OUTLINE).toEqual(expect.arrayContaining(PAR_CORNERS));
  expect(PAR_OUTLINE.every(isInsidePar)).toBe(true);
});

test('a range ring is closed, and at its radius all round', () => {
  const centre = { lat: 10.3, lon: 124 };
  const ring = ringAround(centre, 400);
  expect(ring.at(-1)).toEqual(ring[0]);
  for (const point of ring) expect(Math.abs(distanceKm(centre, point) - 400)).toBeLessThan(1);
});
