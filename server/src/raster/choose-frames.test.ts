import { MINUTE_MS } from '@tfm/core/time';
import { expect, test } from 'vitest';

import { comingFrames, latestFrames } from './choose-frames';

const bounds = { north: 1, south: 0, east: 1, west: 0 };
const framesAt = (...minutes: number[]) =>
  minutes.map((minute) => ({
    timeMs: minute * MINUTE_MS,
    dataTimeMs: 0,
    name: '',
    bounds,
    bytes: 1,
  }));

test('a loop is the last frames, oldest first', () => {
  expect(latestFrames(framesAt(0, 10, 30, 40), { limit: 3 })).toEqual(framesAt(10, 30, 40));
});

test('a wider step keeps the first frame of each period, and the newest', () => {
  const frames = framesAt(0, 10, 20, 40, 50, 60, 70, 80);
  expect(latestFrames(frames, { limit: 12, stepMin: 30 })).toEqual(framesAt(0, 40, 60, 80));
});

test('a forecast starts at the frame in progress', () => {
  expect(comingFrames(framesAt(0, 180, 360, 540), { limit: 2 }, 200 * MINUTE_MS)).toEqual(
    framesAt(180, 360),
  );
});
