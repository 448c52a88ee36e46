import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  DRY,
  dryFor,
  nov,
  type RainAndChance,
  slotsFrom,
} from '../../../tests/support/made-up-forecast';
import { DAY_MS } from '../time';
import { rainRank, slotRainClass } from './rain-class';
import { summariseRain } from './rain-summary';
import { startMsOf } from './timeline';

const NOW = nov(15, '12:10');
const from11 = (rains: RainAndChance[]) => slotsFrom(nov(15, '11:00'), rains);
const summary = (...rains: RainAndChance[]) => summariseRain(from11(rains), NOW);

describe('a spell of rain', () => {
  it('has a start, an end, a class and a total', () => {
    expect(summary(DRY, [25, 90], [20, 80], ...dryFor(8))).toEqual({
      kind: 'rain',
      prospect: 'likely',
      rainClass: 'heavy',
      fromMs: nov(15, '14:00'),
      underWay: false,
      untilMs: nov(15, '20:00'),
      rainMm: 45,
      atTimes: false,
      peakMs: null,
      later: null,
    });
  });

  it('is under way in the slot in progress, however little falls', () => {
    expect(summary([0.2, 80], ...dryFor(9))).toMatchObject({
      underWay: true,
      untilMs: nov(15, '14:00'),
    });
  });

  it('starts where it becomes likely, when a doubtful slot leads straight in', () => {
    expect(summary(DRY, [0.6, 30], [9, 80], DRY)).toMatchObject({
      prospect: 'likely',
      fromMs: nov(15, '17:00'),
    });
  });

  it('has no end where the forecast runs out or goes missing', () => {
    expect(summary([9, 90], [9, 90])).toMatchObject({ untilMs: null, rainMm: 18 });
    expect(summary([9, 90], [null, null], DRY)).toMatchObject({ untilMs: null });
  });

  it('has no total or class when its amount is missing', () => {
    expect(summary([null, 90], DRY)).toMatchObject({ rainMm: null, rainClass: null });
  });

  it('is only "at times" as heavy as a peak that is hours away, or brief', () => {
    expect(summary([2, 70], [4, 80], [60, 100], [50, 100], DRY)).toMatchObject({
      rainClass: 'intense',
      atTimes: true,
      peakMs: nov(15, '17:00'),
    });
    expect(summary([60, 100], [4, 80], [2, 70], DRY)).toMatchObject({
      atTimes: true,
      peakMs: null,
    });
  });

  it('does not hide heavier rain that follows a break', () => {
    expect(summary([1, 40], DRY, DRY, [30, 90], DRY)).toMatchObject({
      prospect: 'possible',
      rainClass: 'light',
      later: { prospect: 'likely', rainClass: 'heavy' },
    });
  });
});

describe('with no rain in sight', () => {
  it('is dry only for a whole 24 hours', () => {
    expect(summary(...dryFor(9))).toEqual({ kind: 'dry', trace: false, later: null });
    expect(summary(...dryFor(8))).toEqual({ kind: 'dry-then-unknown', untilMs: nov(16, '11:00') });
  });

  it('admits a trace, and names the next rain beyond', () => {
    expect(summary([0.2, 10], ...dryFor(11), [9, 70])).toEqual({
      kind: 'dry',
      trace: true,
      later: { prospect: 'likely', rainClass: 'moderate', fromMs: nov(16, '23:00') },
    });
  });

  it('is unknown when the present is missing, negative or not yet covered', () => {
    expect(summary([null, null], ...dryFor(12))).toEqual({ kind: 'unknown' });
    expect(summary([-2, 0], ...dryFor(12))).toEqual({ kind: 'unknown' });
    expect(summariseRain(from11(dryFor(40)), nov(14, '23:00'))).toEqual({ kind: 'unknown' });
  });

  it('has run out once the last slot has ended', () => {
    expect(summariseRain(from11(dryFor(2)), nov(15, '17:00'))).toEqual({ kind: 'run-out' });
  });
});

describe('of any forecast', () => {
  const anyRain = fc.tuple(
    fc.constantFrom(null, -1, 0, 0.2, 0.9, 9, 30, 100),
    fc.constantFrom(null, 0, 10, 30, 80),
  );
  const anyRains = fc.array(
    fc.oneof({ arbitrary: fc.constant(DRY), weight: 5 }, { arbitrary: anyRain, weight: 1 }),
    { maxLength: 16, size: 'max' },
  );
  const check = (holds: (rains: RainAndChance[]) => void) =>
    fc.assert(fc.property(anyRains, holds), { seed: 3, numRuns: 1000 });

  it('"dry" means that every slot of the next 24 hours is known to be so', () => {
    check((rains) => {
      if (summary(...rains).kind !== 'dry') return;
      expect(rains.length).toBeGreaterThanOrEqual(9);
      for (const [rainMm, chancePct] of rains.slice(0, 9)) {
        expect(rainMm !== null && rainMm >= 0 && rainMm < 0.5 && (chancePct ?? 0) < 25).toBe(true);
      }
    });
  });

  it('the heaviest rain of the next 24 hours is always told', () => {
    check((rains) => {
      const day = from11(rains).filter((slot) => startMsOf(slot) < NOW + DAY_MS);
      const heaviest = Math.max(...day.map((slot) => rainRank(slotRainClass(slot))));
      if (heaviest < 1) return;
      const told = summary(...rains);
      const classes = told.kind === 'rain' ? [told.rainClass, told.later?.rainClass ?? null] : [];
      expect(Math.max(...classes.map(rainRank))).toBeGreaterThanOrEqual(heaviest);
    });
  });
});
