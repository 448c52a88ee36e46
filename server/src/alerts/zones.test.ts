import { expect, test } from 'vitest';

import { knownZone, utcOffsetMinIn } from './zones';

test('names a zone in its standard form, or not at all', () => {
  expect(['asia/manila', 'Mars/Olympus', ''].map(knownZone)).toEqual(['Asia/Manila', null, null]);
});

test.each([
  ['Asia/Manila', '2026-07-01T00:00Z', 480],
  ['UTC', '2026-07-01T00:00Z', 0],
  ['America/St_Johns', '2026-01-01T00:00Z', -210],
  ['America/Toronto', '2026-11-01T05:59Z', -240],
  ['America/Toronto', '2026-11-01T06:00Z', -300],
])('%s at %s is %i minutes east', (zone, time, offsetMin) => {
  expect(utcOffsetMinIn(zone, Date.parse(time))).toBe(offsetMin);
});
