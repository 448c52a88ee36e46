import fc from 'fast-check';
import { expect, it } from 'vitest';

import { HOUR_MS } from '../time';
import { daysOf, type SlotFigures } from './days';

const ALL = 2 ** 30 - 1;
const at = (time: string) => Date.parse(`2026-11-${time}:00+08:00`);

const slotsFrom = (time: string, list: Partial<SlotFigures>[]): SlotFigures[] =>
  list.map((slot, nth) => {
    const startMs = at(time) + nth * 3 * HOUR_MS;
    return {
      startMs,
      endMs: startMs + 3 * HOUR_MS,
      rainMm: 0,
      tempC: 27,
      present: ALL,
      wet: 0,
      ...slot,
    };
  });
const plain = (count: number) => Array.from({ length: count }, () => ({}));

it('gives a third of the rain across midnight to the first day, and its chance to both', () => {
  const slots = slotsFrom('15T23:00', [{ rainMm: 9, wet: ALL, tempC: 24 }, ...plain(8)]);
  expect(daysOf(slots, at('15T23:10')).slice(0, 2)).toMatchObject([
    { date: '2026-11-15', partial: true, rainMm: 3, chancePct: 100, minTempC: 24, maxTempC: 24 },
    { date: '2026-11-16', partial: false, rainMm: 6, chancePct: 100, minTempC: 27, maxTempC: 27 },
  ]);
});

it('leads with today after midnight, though the slot in progress began yesterday', () => {
  const [today] = daysOf(slotsFrom('15T23:00', plain(9)), Date.parse('2026-11-15T17:00Z'));
  expect(today).toMatchObject({ date: '2026-11-16', partial: false });
});

it('marks a day with an unknown slot as partial, and gives it no chance', () => {
  const slots = slotsFrom('15T23:00', [
    {},
    { rainMm: 5 },
    { rainMm: null, present: 0 },
    ...plain(6),
  ]);
  expect(daysOf(slots, at('16T00:00'))[0]).toMatchObject({
    partial: true,
    rainMm: 5,
    chancePct: null,
  });
});

it('gives nulls, not zeros, for a day of which nothing is known', () => {
  const slots = slotsFrom('15T08:00', [{ rainMm: null, tempC: null, present: 0 }]);
  expect(daysOf(slots, at('15T08:00'))).toEqual([
    {
      date: '2026-11-15',
      partial: true,
      rainMm: null,
      chancePct: null,
      chanceLeftPct: [null],
      minTempC: null,
      maxTempC: null,
    },
  ]);
});

it('neither loses nor doubles rain', () => {
  const thirds = fc.array(
    fc.nat(50).map((mm) => 3 * mm),
    { minLength: 1, maxLength: 40 },
  );
  fc.assert(
    fc.property(thirds, (amounts) => {
      const days = daysOf(
        slotsFrom(
          '15T14:00',
          amounts.map((rainMm) => ({ rainMm })),
        ),
        at('15T14:25'),
      );
      expect(days.reduce((sum, day) => sum + day.rainMm!, 0)).toBe(amounts.reduce((a, b) => a + b));
    }),
    { seed: 1 },
  );
});
