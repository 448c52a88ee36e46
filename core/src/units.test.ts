import { expect, test } from 'vitest';

import { rainIn, temperatureIn, windIn } from './units';

test("figures come out in the user's units", () => {
  expect([temperatureIn('C', 26.5), temperatureIn('F', 30), temperatureIn('C', -0.2)]).toEqual([
    27, 86, 0,
  ]);
  expect([windIn('kph', 185), windIn('mps', 185), windIn('kt', 185)]).toEqual([185, 51, 100]);
  expect([rainIn('mm', 0.875), rainIn('mm', 45.4), rainIn('in', 50.8)]).toEqual([0.9, 45, 2]);
});

test('the lightest rain does not read as none in inches', () => {
  expect(rainIn('in', 0.1)).toBe(0.004);
});
