import { expect, it } from 'vitest';

import { rainViewFor } from './rain-view';

const DEFS = [
  { id: 'rain-rate', measure: 'rain-rate' },
  { id: 'tagaytay-400', range: { lat: 14.14, lon: 121.02, radiusKm: 400 } },
  { id: 'subic', range: { lat: 14.82, lon: 120.36, radiusKm: 200 } },
  { id: 'tagaytay', range: { lat: 14.14, lon: 121.02, radiusKm: 200 } },
];

it.each([
  ['Marikina', 14.65, 121.11, 'tagaytay'],
  ['Olongapo', 14.83, 120.28, 'subic'],
  ['Coron', 12, 120.2, 'tagaytay-400'],
  ['Zamboanga, which no radar covers,', 6.91, 122.07, 'rain-rate'],
])('rain around %s (%f, %f) is shown by %s', (_, lat, lon, id) => {
  expect(rainViewFor(DEFS, { lat, lon })?.id).toBe(id);
});
