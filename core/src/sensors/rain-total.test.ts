import fc from 'fast-check';
import { expect, it } from 'vitest';

import { MINUTE_MS } from '../time';
import { hasRainGaps, rainTotalMm, withoutOverlaps } from './rain-total';

const END = Date.parse('2026-11-15T14:00+08:00');

const steps = (count: number, everyMin: number, value: number) =>
  Array.from({ length: count }, (_, at) => ({ timeMs: END - at * everyMin * MINUTE_MS, value }));
const day = (stepMin: number) => ({ stepMin, hours: 24, endMs: END });

it('shows the total with 6 of 24 hours missing, and not with 7', () => {
  expect(rainTotalMm(steps(18, 60, 2), day(60))).toBe(36);
  expect(rainTotalMm(steps(17, 60, 2), day(60))).toBeNull();
  expect(rainTotalMm(steps(18 * 6, 10, 0.1), day(10))).toBe(10.8);
  expect(rainTotalMm(steps(18 * 6 - 1, 10, 0.1), day(10))).toBeNull();
});

it('knows a total to be a floor when any part of its window went unmeasured', () => {
  const whole = steps(24, 60, 2);
  const after = (minutes) => ({ ...day(60), endMs: END + minutes * MINUTE_MS });
  const tenMinutesLost = whole.map((step, at) => ({
    ...step,
    timeMs: step.timeMs - (at > 5 ? 10 * MINUTE_MS : 0),
  }));
  expect(hasRainGaps(whole, day(60))).toBe(false);
  expect(hasRainGaps(whole, after(75))).toBe(false);
  expect(hasRainGaps(whole, after(180))).toBe(true);
  expect(hasRainGaps(whole.slice(0, -1), day(60))).toBe(true);
  expect(hasRainGaps(tenMinutesLost, day(60))).toBe(true);
  expect(hasRainGaps(steps(5, 10, 1), { stepMin: 10, hours: 1, endMs: END })).toBe(true);
});

it('tells a dry day from an unknown one', () => {
  expect(rainTotalMm(steps(24, 60, 0), day(60))).toBe(0);
  expect(rainTotalMm([], day(60))).toBeNull();
});

it('leaves out the step that ended as the window began', () => {
  expect(rainTotalMm(steps(30, 60, 1), day(60))).toBe(24);
});

it('adds hourly rain once when it was polled every ten minutes', () => {
  expect(rainTotalMm(steps(144, 10, 5), day(60))).toBe(120);
});

it('never keeps two values that share a minute, and always keeps the newest', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(288), { minLength: 1 }), (marks) => {
      const samples = marks.map((mark) => ({ timeMs: mark * 5 * MINUTE_MS, value: 1 }));
      const kept = withoutOverlaps(samples, 60).map(({ timeMs }) => timeMs / MINUTE_MS);
      expect(kept[kept.length - 1]).toBe(Math.max(...marks) * 5);
      expect(kept.slice(1).filter((minute, at) => minute - kept[at] < 60)).toEqual([]);
    }),
    { seed: 1 },
  );
});
