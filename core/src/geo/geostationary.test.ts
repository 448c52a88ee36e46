import fc from 'fast-check';
import { expect, test } from 'vitest';

import { type GeostationaryView, positionSeenAt, viewPointOf } from './geostationary';

const FULL_DISK: GeostationaryView = {
  subLon: 140.7,
  columnsPerDeg: 20_466_275 / 2 ** 16,
  linesPerDeg: 20_466_275 / 2 ** 16,
  nadirColumn: 2750.5,
  nadirLine: 2750.5,
  orbitKm: 42_164,
  equatorKm: 6378.137,
  poleKm: 6356.7523,
};

test.each([
  [14.5995, 120.9842, 1726.5, 1966.1],
  [25, 135, 2468.2, 1436.4],
  [5, 115, 1400.0, 2480.1],
])('%f N %f E is where PROJ puts it on the full disk', (lat, lon, column, line) => {
  expect(viewPointOf(FULL_DISK, { lat, lon })).toEqual({
    column: expect.closeTo(column, 1),
    line: expect.closeTo(line, 1),
  });
});

test('a pixel shows the place that is seen at it', () => {
  const within = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(within(-55, 55), within(90, 190), (lat, lon) => {
      expect(positionSeenAt(FULL_DISK, viewPointOf(FULL_DISK, { lat, lon }))).toEqual({
        lat: expect.closeTo(lat, 6),
        lon: expect.closeTo(lon, 6),
      });
    }),
    { seed: 1 },
  );
});

test('the far side of the Earth has no pixel, and space no place', () => {
  expect(viewPointOf(FULL_DISK, { lat: 15, lon: -20 }).column).toBeNaN();
  expect(positionSeenAt(FULL_DISK, { column: 1, line: 1 }).lat).toBeNaN();
});
