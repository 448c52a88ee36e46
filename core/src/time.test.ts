import { afterEach, describe, expect, test, vi } from 'vitest';

import { earliestOf, newestOf, parsePhTime, phDate, phDayStartMs, phTime, toIso } from './time';

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'Asia/Manila', 'America/Toronto'])('on a device in %s', (zone) => {
  test('days and clock times are Philippine', () => {
    vi.stubEnv('TZ', zone);
    const ms = Date.parse('2026-11-15T17:00Z');
    expect(phTime(ms).format('dddd D MMMM, h A')).toBe('Monday 16 November, 1 AM');
    expect(phDate(ms)).toBe('2026-11-16');
    expect(toIso(phDayStartMs(ms))).toBe('2026-11-16T00:00:00+08:00');
  });

  test("a printed time is read as Philippine, even in the device's missing spring hour", () => {
    vi.stubEnv('TZ', zone);
    expect(parsePhTime('2026-03-08 02:30', ['YYYY-MM-DD HH:mm'])).toBe(
      Date.parse('2026-03-07T18:30Z'),
    );
    expect(parsePhTime('2026-02-30 02:30', ['YYYY-MM-DD HH:mm'])).toBeNull();
  });
});

test('the newest and earliest of some times are of those that are known', () => {
  const timesMs = [null, 5, undefined, 9, 7];
  expect([earliestOf(timesMs), newestOf(timesMs)]).toEqual([5, 9]);
  expect([earliestOf([null]), newestOf([])]).toEqual([null, null]);
});
