import { expect, test } from 'vitest';

import { MINUTE_MS } from '../time';
import { paceMs, rulerTicks } from './ruler';

const NOON = Date.parse('2026-11-15T12:00+08:00');

const ticksOf = (minutes: number[], stepMin: number) =>
  rulerTicks(
    minutes.map((minute) => ({ timeMs: NOON + minute * MINUTE_MS, state: 'ready' })),
    stepMin * MINUTE_MS,
  );
const drawn = (minutes: number[], stepMin: number) =>
  ticksOf(minutes, stepMin)
    .map(({ state }) => (state === 'gap' ? 'o' : '|'))
    .join('');

test.each([
  ['an unbroken loop', [0, 10, 20], 10, '|||'],
  ['two missing frames', [0, 10, 40, 50], 10, '||oo||'],
  ['a newest frame between two steps', [0, 60, 70], 60, '|||'],
  ['a step filled by the next frame', [0, 40, 60], 30, '|||'],
  ['a layer that is slower than the step', [0, 15, 30], 10, '|||'],
  ['a long outage, shortened', [0, 600], 10, '|ooooo|'],
  ['one frame', [0], 10, '|'],
  ['none', [], 10, ''],
])('%s', (_, minutes, stepMin, ruler) => expect(drawn(minutes, stepMin)).toBe(ruler));

test('labels fall on round times, three ticks apart or more', () => {
  const labelled = (minutes: number[], stepMin: number) =>
    ticksOf(minutes, stepMin)
      .filter((tick) => tick.labelled)
      .map(({ timeMs }) => (timeMs - NOON) / MINUTE_MS);
  expect(labelled([10, 20, 30, 40, 50, 60, 70], 10)).toEqual([30, 60]);
  expect(labelled([0, 60, 120, 180, 240], 60)).toEqual([0, 180]);
  expect(labelled([0, 15, 30, 45, 60], 10)).toEqual([0, 60]);
});

test("a layer's pace is its shortest step", () => expect(paceMs([0, 6, 9, 12])).toBe(3));
