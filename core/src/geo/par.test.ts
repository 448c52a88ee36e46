import { expect, test } from 'vitest';

import { isInsidePar, PAR_CORNERS } from './par';

test.each([
  [14, 135, true],
  [25, 128, true],
  [21.8, 120, true],
  [18, 117.5, true],
  [5, 125, true],
  [19.75, 127.88, true],
  [20, 117, false],
  [15, 138, false],
  [14, 135.01, false],
  [25.01, 128, false],
])('%f°N %f°E inside the PAR: %s', (lat, lon, inside) => {
  expect(isInsidePar({ lat, lon })).toBe(inside);
});

test('every corner is inside', () => {
  expect(PAR_CORNERS.filter(isInsidePar)).toEqual(PAR_CORNERS);
});
