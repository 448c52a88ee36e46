import fc from 'fast-check';
import { expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../time';
import { axisTicks, daySeries } from './chart';

const NOW = Date.parse('2026-11-15T14:25+08:00');
const ago = (minutes: number, value: number) => ({ timeMs: NOW - minutes * MINUTE_MS, value });

it('leaves a gap where a step is missing, and keeps a measured zero', () => {
  const { values } = daySeries([ago(35, 3), ago(15, 0), ago(5, 2)], 10, NOW);
  expect(values).toHaveLength(145);
  expect(values.slice(-5)).toEqual([null, 3, null, 0, 2]);
});

it('runs on to the present when a sensor falls silent, and drops what is older than a day', () => {
  const { values, endMs } = daySeries([ago(26 * 60, 9), ago(185, 1)], 60, NOW);
  expect(endMs).toBe(NOW - 5 * MINUTE_MS);
  expect(values.slice(-4)).toEqual([1, null, null, null]);
  expect(values).not.toContain(9);
  expect(daySeries([ago(185, 1)], 60, NOW + 72 * HOUR_MS).values).not.toContain(1);
});

it('takes the reading nearest each step', () => {
  const { values } = daySeries(
    [ago(80, 1), ago(60, 2), ago(40, 3), ago(10, 4), ago(0, 5)],
    60,
    NOW,
  );
  expect(values.slice(-2)).toEqual([2, 5]);
});

it('chooses round ticks', () => {
  expect(axisTicks([9.1, 12.5, 14], { leastSpan: 0.5 })).toEqual([9, 10, 11, 12, 13, 14, 15]);
  expect(axisTicks([30], { leastSpan: 4 })).toEqual([28, 29, 30, 31, 32]);
  expect(axisTicks([99, 100], { leastSpan: 10, most: 100 })).toEqual([90, 92, 94, 96, 98, 100]);
  expect(axisTicks([0, 0], { leastSpan: 2, from: 0 })).toEqual([0, 0.5, 1, 1.5, 2]);
});

it('spans any values with a few rising ticks', () => {
  const value = fc.integer({ min: -3000, max: 105_000 }).map((cents) => cents / 100);
  fc.assert(
    fc.property(fc.array(value, { minLength: 1 }), (values) => {
      const ticks = axisTicks(values, { leastSpan: 0.5 });
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(ticks[ticks.length - 1]).toBeGreaterThanOrEqual(Math.max(...values));
      expect(new Set(ticks).size).toBe(ticks.length);
      expect([2, 3, 4, 5, 6, 7]).toContain(ticks.length);
    }),
    { seed: 1 },
  );
});
