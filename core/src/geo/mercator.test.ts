import fc from 'fast-check';
import { expect, test } from 'vitest';

import { columnLon, mercatorGrid, pixelAt, rowLat } from './mercator';

const grid = mercatorGrid({ north: 28, south: 1, east: 145, west: 110 }, 900);

test('rows are spaced in Mercator, not in latitude', () => {
  expect(grid.height).toBe(725);
  expect(rowLat(grid, 362)).toBeCloseTo(14.92, 2);
});

test("a pixel's centre falls in that pixel", () => {
  fc.assert(
    fc.property(fc.nat(grid.width - 1), fc.nat(grid.height - 1), (x, y) => {
      expect(pixelAt(grid, { lat: rowLat(grid, y), lon: columnLon(grid, x) })).toEqual({ x, y });
    }),
    { seed: 1 },
  );
});
