import { expect, test } from 'vitest';

import { judgeFreshness, mayReplace, ownTimeOf } from './freshness';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

const NOON = Date.parse('2026-11-15T12:00+08:00');
const dating = {
  fetchedAtMs: NOON,
  dataTimeMs: NOON - 15 * MINUTE_MS,
  staleAfterMs: NOON + HOUR_MS,
};

test('with no fetch, the label ages and turns stale after twice the refresh interval', () => {
  expect(judgeFreshness(dating, NOON + 20 * MINUTE_MS, 10)).toEqual({
    state: 'fresh',
    ageMs: 35 * MINUTE_MS,
  });
  expect(judgeFreshness(dating, NOON + 21 * MINUTE_MS, 10)).toEqual({
    state: 'stale',
    ageMs: 36 * MINUTE_MS,
  });
});

test("a server that keeps answering with yesterday's frame is stale", () => {
  const old = { fetchedAtMs: NOON, dataTimeMs: NOON - DAY_MS, staleAfterMs: NOON - 23 * HOUR_MS };
  expect(judgeFreshness(old, NOON, 10)).toEqual({ state: 'stale', ageMs: DAY_MS });
});

test('data from the future has an unknown age', () => {
  expect(judgeFreshness(dating, NOON - 2 * HOUR_MS, 10).state).toBe('age-unknown');
  expect(judgeFreshness({ ...dating, dataTimeMs: NOON + DAY_MS }, NOON, 10).state).toBe(
    'age-unknown',
  );
});

test('an older product never replaces a newer, unless that one is misdated into the future', () => {
  const held = (dataTimeMs: number) => ({ dataTimeMs, fetchedAtMs: NOON, staleAfterMs: null });
  expect(mayReplace(held(NOON), NOON - 1, NOON)).toBe(false);
  expect(mayReplace(held(NOON), NOON, NOON)).toBe(true);
  expect(mayReplace(held(NOON + DAY_MS), NOON, NOON)).toBe(true);
  expect(mayReplace(held(NOON + DAY_MS), NOON, NOON + 2 * DAY_MS)).toBe(true);
});

test('a measurement is old when the clock has been set back since it was fetched', () => {
  const fetchedAtMs = Date.parse('2026-11-15T14:00:00+08:00');
  const copy = { fetchedAtMs, dataTimeMs: fetchedAtMs, staleAfterMs: null };
  expect(ownTimeOf(copy, fetchedAtMs - 60_000, 10).old).toBe(false);
  expect(ownTimeOf(copy, fetchedAtMs - 86_400_000, 10).old).toBe(true);
});
