import { pixelAt } from '@tfm/core/geo/mercator';
import { distanceKm, KM_PER_DEGREE } from '@tfm/core/geo/position';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { closeUpAround, DETAIL_GRID, OVERVIEW_GRID } from './grids';

const within = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test.each([
  ['overview', OVERVIEW_GRID, 4.5],
  ['detail', DETAIL_GRID, 2],
])('the %s grid is fine enough even at the equator', (_, { bounds, width }, mostKm) => {
  expect(((bounds.east - bounds.west) * KM_PER_DEGREE) / width).toBeLessThanOrEqual(mostKm);
});

test('a close-up is about 1,000 km across, with the storm in its middle pixel', () => {
  fc.assert(
    fc.property(within(5, 27), within(110.2, 144.8), (lat, lon) => {
      const cutout = closeUpAround({ lat, lon });
      const { west, east } = cutout.bounds;
      const { x, y } = pixelAt(cutout, { lat, lon });
      expect(distanceKm({ lat, lon: west }, { lat, lon: east })).toBeCloseTo(1000, -1.3);
      expect(Math.abs(x - cutout.width / 2)).toBeLessThanOrEqual(1.5);
      expect(Math.abs(y - cutout.height / 2)).toBeLessThanOrEqual(1.5);
    }),
    { seed: 1 },
  );
});

test('near the edge a close-up stops where the scan does', () => {
  const { bounds, top, height } = closeUpAround({ lat: 1.5, lon: 130 });
  expect(bounds.south).toBeCloseTo(DETAIL_GRID.bounds.south, 6);
  expect(top + height).toBe(DETAIL_GRID.height);
});
