import { expect, test } from 'vitest';

import { packRing, stretchesWithin, unpackRing } from './land';

test('a ring comes back from packing to within 250 m', () => {
  const ring = [
    { lat: 14.5991, lon: 120.9842 },
    { lat: -8.4, lon: 115.1 },
  ];
  expect(unpackRing(packRing(ring))).toEqual([{ lat: 14.6, lon: 120.984 }, ring[1]]);
});

test('a line that leaves the bounds and returns is two stretches, with no join', () => {
  const line = [1, 2, 20, 3, 4, 20, 5].map((lon) => ({ lat: 1, lon }));
  const stretches = stretchesWithin({ north: 9, south: 0, east: 9, west: 0 }, line);
  expect(stretches.map((stretch) => stretch.map(({ lon }) => lon))).toEqual([
    [1, 2],
    [3, 4],
  ]);
});
