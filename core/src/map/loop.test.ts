import { expect, test } from 'vitest';

import { judgeFreshness } from '../freshness';
import { HOUR_MS, MINUTE_MS, toIso } from '../time';
import { dateFrames, frameAfter, frameNearest, isPlayable, restingFrame, withFrame } from './loop';

const NOON = Date.parse('2026-11-15T12:00+08:00');
const at = (minutes: number) => NOON + minutes * MINUTE_MS;
const bounds = { north: 28, south: 1, east: 145, west: 110 };

const framesAt = (minutes: number[], isModel = false, dataTimeMs = at(minutes.at(-1)!)) =>
  dateFrames(
    minutes.map((minute) => ({
      layerId: 'a',
      time: toIso(at(minute)),
      url: `/${minute}`,
      cachedPath: null,
      bounds,
      bytes: 1,
    })),
    { fetchedAtMs: at(100), dataTimeMs, staleAfterMs: dataTimeMs + HOUR_MS },
    isModel,
  );

test('an old observed frame is stale by itself, though its list is fresh', () => {
  const states = framesAt([0, 90]).map(({ dating }) => judgeFreshness(dating, at(100), 10));
  expect(states).toEqual([
    { state: 'stale', ageMs: 100 * MINUTE_MS },
    { state: 'fresh', ageMs: 10 * MINUTE_MS },
  ]);
});

test("a model's frames all have the age of its run", () => {
  expect(framesAt([0, 180], true, at(-240)).map(({ dating }) => dating.dataTimeMs)).toEqual([
    at(-240),
    at(-240),
  ]);
});

test('the still is the newest observation, or the forecast in progress as the clock moves', () => {
  const frames = framesAt([0, 180, 360]);
  expect(restingFrame(frames, false, at(0))?.url).toBe('/360');
  expect([-10, 179, 180, 999].map((minute) => restingFrame(frames, true, at(minute))?.url)).toEqual(
    ['/0', '/0', '/180', '/360'],
  );
  expect(restingFrame([], false, NOON)).toBeUndefined();
});

test('a loop steps over what is missing and goes round', () => {
  const frames = framesAt([0, 10, 40]);
  expect([0, 10, 40].map((minute) => frameAfter(frames, at(minute))?.url)).toEqual([
    '/10',
    '/40',
    '/0',
  ]);
  expect([-50, 20, 30].map((minute) => frameNearest(frames, at(minute))?.url)).toEqual([
    '/0',
    '/10',
    '/40',
  ]);
});

test('fewer than two frames cannot be played', () => {
  expect([[], framesAt([0]), framesAt([0, 10])].map(isPlayable)).toEqual([false, false, true]);
});

test("remembered frames stay in order, one for each time, and one loop's worth at most", () => {
  const many = framesAt(Array.from({ length: 30 }, (_, index) => 10 * index));
  const kept = many.toReversed().reduce(withFrame, many.slice(0, 1));
  expect(kept).toEqual(many.slice(-24));
  expect(
    withFrame(kept, { ...many[29], url: '/again' })
      .map(({ url }) => url)
      .slice(-2),
  ).toEqual(['/280', '/again']);
});
