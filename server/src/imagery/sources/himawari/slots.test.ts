import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tfm/core/time';
import { expect, test } from 'vitest';

import { retryFailed, retryMissing } from './retries';
import { dueSlots, FULL_DISK } from './slots';
import { untilNextMs } from './timetable';

const at = (time: string): number => Date.parse(`2026-11-15T${time}Z`);

test('slots are due once published, newest first, without the housekeeping gap', () => {
  expect(dueSlots(at('03:15'), HOUR_MS)).toEqual(['03:00', '02:50', '02:30', '02:20'].map(at));
  expect(dueSlots(at('14:55'), HOUR_MS)[0]).toBe(at('14:30'));
});

test('the wait for the next slot ends when that slot is due', () => {
  const nowMs = at('06:25') + untilNextMs(FULL_DISK, at('06:25'));
  expect(dueSlots(nowMs - 1, HOUR_MS)[0]).toBe(at('06:10'));
  expect(dueSlots(nowMs, HOUR_MS)[0]).toBe(at('06:20'));
});

test('a slot that never comes is looked for each minute while late, then six times more', () => {
  const agesMin: number[] = [];
  for (let ms = 13 * MINUTE_MS; ms < DAY_MS; ms = retryMissing(0, ms).atMs) {
    agesMin.push(ms / MINUTE_MS);
  }
  expect(agesMin.slice(0, 3)).toEqual([13, 14, 15]);
  expect(agesMin.slice(-7)).toEqual([29, 30, 60, 120, 240, 480, 960]);
});

test('the wait after a failure doubles', () => {
  expect(retryFailed(0).atMs).toBe(MINUTE_MS);
  expect(retryFailed(0, retryFailed(0, retryFailed(0))).atMs).toBe(4 * MINUTE_MS);
});
