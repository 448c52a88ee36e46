import { expect, it } from 'vitest';

import { MINUTE_MS } from '../time';
import { measuredRainMm, measuredTempC } from './measured';

const START_MS = Date.parse('2026-11-15T14:00+08:00');

/** Values by the minutes since the slot's start. */
const samples = (values: Record<number, number>) =>
  Object.entries(values).map(([min, value]) => ({
    timeMs: START_MS + Number(min) * MINUTE_MS,
    value,
  }));

it.each([
  ['on the hour', { 0: 50, 60: 1, 120: 0, 180: 2, 240: 50 }, 3],
  ['polled more often', { 50: 9, 60: 1, 70: 9, 110: 9, 120: 1, 170: 9, 180: 1, 190: 9 }, 3],
  ['five minutes past', { 5: 50, 65: 1, 125: 1, 185: 2 }, 4],
  ['with one hour polled late', { 60: 9, 70: 1, 130: 1, 180: 9, 190: 1 }, 3],
  ['all dry', { 60: 0, 120: 0, 180: 0 }, 0],
  ['with an hour missing', { 0: 0, 60: 5, 180: 0, 240: 0 }, null],
  ['that overlap', { 70: 1, 120: 1, 180: 1 }, null],
  ['on the half hour', { 30: 1, 90: 1, 150: 1, 210: 1 }, null],
])("a slot's rain from hourly totals %s", (_, totals, rainMm) => {
  expect(measuredRainMm(samples(totals), START_MS)).toBe(rainMm);
});

it("takes the temperature nearest the slot's start, within ten minutes", () => {
  expect(measuredTempC(samples({ [-10]: 30, 5: 31, 90: 33 }), START_MS)).toBe(31);
  expect(measuredTempC(samples({ [-15]: 30, 15: 31 }), START_MS)).toBeNull();
});
