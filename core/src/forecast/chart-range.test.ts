import { expect, it } from 'vitest';

import { amountRange, temperatureRange } from './chart-range';

it.each([
  [[], 7.5, 8],
  [[0.2, 1], 7.5, 8],
  [[12], 7.5, 20],
  [[100], 7.5, 100],
  [[101], 7.5, 200],
  [[0.01], 0.3, 0.3],
  [[0.55], 0.3, 0.6],
])('amounts %j with a least top of %s reach %s', (values, leastTop, max) => {
  expect(amountRange(values, leastTop)).toEqual({ min: 0, max });
});

it('temperatures have room above and below, even when they never change', () => {
  expect(temperatureRange([24, 31])).toEqual({ min: 22, max: 32 });
  expect(temperatureRange([26, 26])).toEqual({ min: 24, max: 28 });
});
