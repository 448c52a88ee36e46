import { expect, it } from 'vitest';

import { heightCorrectionC } from './height';

it("cools a town above the model's ground, and warms a port below a mountain's cell", () => {
  expect(heightCorrectionC(1500, 500)).toBeCloseTo(-6.5);
  expect(heightCorrectionC(0, 400)).toBeCloseTo(2.6);
});

it('corrects nothing when either height is unknown', () => {
  expect([heightCorrectionC(null, 500), heightCorrectionC(1500, null)]).toEqual([0, 0]);
});
