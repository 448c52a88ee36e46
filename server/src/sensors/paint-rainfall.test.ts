import { expect, it } from 'vitest';

import { rainfallField } from './paint-rainfall';

const rainAt = rainfallField([
  { lat: 14, lon: 121, rainMm: 0 },
  { lat: 14, lon: 121.2, rainMm: 80 },
]);

it("gives each gauge's own total at the gauge, and their mean between them", () => {
  expect([rainAt(14, 121), rainAt(14, 121.1), rainAt(14, 121.2)]).toEqual([0, 40, 80]);
});

it('knows nothing beyond 40 km', () => {
  expect([rainAt(14, 121.56), rainAt(14, 121.58), rainAt(14.37, 121)]).toEqual([80, NaN, NaN]);
});
