import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { forecastOf, nov, slotsFrom, speakerAt } from '../../../tests/support/made-up-forecast';
import { faultsOfSentence } from '../../../tests/support/read-rain-sentence';
import type { Forecast } from '../schemas/forecast';
import { DAY_MS, floorTo, MINUTE_MS } from '../time';
import { daysOf } from './days';
import { daysAhead, dayStretches } from './days-ahead';
import { chanceOfAnyPct } from './ensemble';
import { glanceAt } from './glance';
import { isWet } from './rain-class';
import { inOneLine } from './rain-sentence';
import { daySky, skyKindOf } from './sky';
import { SLOT_MS, slotsAhead } from './timeline';

const RUN_MS = nov(15, '08:00');
const ALL = 2 ** 31 - 1;

/** A slot's members: none, a few, about half or most are wet, and now and then all are silent. */
const anyBits = fc.integer({ min: 0, max: ALL }).map((n) => Math.imul(n, 0x9e3779b1) & ALL);
const anySlot = fc.oneof(
  { weight: 8, arbitrary: fc.constant({ rainMm: 0, wet: 0, present: ALL }) },
  { weight: 1, arbitrary: fc.constant({ rainMm: null, wet: 0, present: 0 }) },
  {
    weight: 16,
    arbitrary: fc.record({
      rainMm: fc.constantFrom(0.1, 0.4, 0.7, 2.8, 8.5, 25, 52, 100),
      wet: fc
        .tuple(anyBits, anyBits, anyBits, fc.nat(3))
        .map(([a, b, c, kind]) => [a & b & c, a & b, a, a | b][kind]),
      present: fc.constant(ALL),
    }),
  },
);
const anyRun = fc.array(anySlot, { minLength: 10, maxLength: 30, size: 'max' });
type Run = typeof anyRun extends fc.Arbitrary<infer Value> ? Value : never;

/** The reply that a server holding this run gives at a moment. */
const replyAt = (run: Run, nowMs: number): Forecast => {
  const firstMs = floorTo(nowMs, SLOT_MS);
  const all = slotsFrom(
    RUN_MS,
    run.map((slot) => [slot.rainMm, chanceOfAnyPct([slot])]),
  );
  const figures = run.map((slot, nth) => {
    const startMs = RUN_MS + nth * SLOT_MS;
    return { ...slot, startMs, endMs: startMs + SLOT_MS, tempC: all[nth].tempC };
  });
  const past = (firstMs - RUN_MS) / SLOT_MS;
  return forecastOf(all, { slots: all.slice(past), days: daysOf(figures.slice(past), nowMs) });
};

/** 0.1.0 gave a day one chance, of the slots that start in it. */
const firstReleaseCopy = (run: Run): Forecast => {
  const { days, ...copy } = replyAt(run, RUN_MS);
  return {
    ...copy,
    days: days.map(({ chanceLeftPct, ...day }) => ({
      ...day,
      chancePct: chanceOfAnyPct(run.filter((_, nth) => copy.slots[nth].start.startsWith(day.date))),
    })),
  };
};

const check = (holds: (run: Run, nowMs: number) => void, numRuns = 300) =>
  fc.assert(
    fc.property(anyRun, fc.nat(999), (run, thousandths) =>
      holds(run, floorTo(RUN_MS + (run.length * SLOT_MS * thousandths) / 1000, MINUTE_MS)),
    ),
    { seed: 14, numRuns },
  );

describe('of any forecast, at any time', () => {
  it('the sentence tells all rain of the next 24 hours, and no dry gap that is not there', () => {
    check((run, nowMs) => {
      const copy = replyAt(run, RUN_MS);
      const sentence = inOneLine(glanceAt(copy, speakerAt(nowMs)).sentence);
      expect(faultsOfSentence(sentence, copy.slots, nowMs), sentence).toEqual([]);
    }, 1500);
  });

  it('an old copy shows just what a new reply would', () => {
    check((run, nowMs) => {
      const [old, online] = [replyAt(run, RUN_MS), replyAt(run, nowMs)];
      expect(daysAhead(old, nowMs)).toEqual(daysAhead(online, nowMs));
      expect(glanceAt(old, speakerAt(nowMs))).toEqual(glanceAt(online, speakerAt(nowMs)));
    });
  });

  it("the app's days are the server's", () => {
    check((run, nowMs) => {
      const online = replyAt(run, nowMs);
      expect(daysAhead(online, nowMs)).toMatchObject(
        online.days.map(({ chanceLeftPct, rainMm, ...day }) => ({
          ...day,
          rainMm: rainMm && expect.closeTo(rainMm, 0),
        })),
      );
    });
  });

  it('a copy from 0.1.0 shows the same, with a chance that its slots allow', () => {
    check((run, nowMs) => {
      const online = daysAhead(replyAt(run, nowMs), nowMs);
      daysAhead(firstReleaseCopy(run), nowMs).forEach((day, nth) => {
        expect({ ...day, chancePct: 0 }).toEqual({ ...online[nth], chancePct: 0 });
        expect(day.chancePct === null).toBe(online[nth].chancePct === null);
        if (day.chancePct === null) return;
        const chances = day.slots.map(({ chancePct }) => chancePct!);
        expect(day.chancePct).toBeGreaterThanOrEqual(Math.max(...chances));
        expect(day.chancePct).toBeLessThanOrEqual(chances.reduce((a, b) => a + b));
      });
    });
  });

  it('header, hours, rows, strips, sheets and chart tell of the same rain', () => {
    const total = (items: { rainMm: number | null }[]) =>
      items.reduce((sum, { rainMm }) => sum + (rainMm ?? 0), 0);
    check((run, nowMs) => {
      const copy = replyAt(run, RUN_MS);
      const [days, hours] = [daysAhead(copy, nowMs), slotsAhead(copy.slots, nowMs)];
      expect(glanceAt(copy, speakerAt(nowMs)).sky.kind).toBe(skyKindOf(days[0].slots[0]));
      expect([...new Set(days.flatMap(({ slots }) => slots))]).toEqual(hours);
      // After midnight, the first hour of the slot in progress was yesterday's.
      const gone =
        (hours[0].rainMm ?? 0) * (days[0].parts[0].fromMs > Date.parse(hours[0].start) ? 1 / 3 : 0);
      expect(Math.abs(total(days) - (total(hours) - gone))).toBeLessThan(0.051);
      for (const day of days) {
        expect(day.rainMm ?? 0).toBeCloseTo(total(day.parts), 5);
        const strip = dayStretches(day);
        expect(strip.flatMap(({ slot }) => slot ?? [])).toEqual(day.slots);
        expect(strip.reduce((sum, { lengthMs }) => sum + lengthMs, 0)).toBe(DAY_MS);
        for (const { chancePct } of day.slots)
          expect(day.chancePct ?? 100).toBeGreaterThanOrEqual(chancePct ?? 0);
        const fair = ['clear', 'partly-cloudy', 'cloudy', 'unknown'];
        expect(fair.includes(daySky(day.slots, copy.place).kind)).toBe(!day.slots.some(isWet));
      }
    });
  });
});
