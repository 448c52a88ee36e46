import { expect, it } from 'vitest';

import { HOUR_MS, toIso } from '../time';
import type { SensorType } from './kinds';
import { groupState, sensorState, streamStatus } from './status';

const NOW = Date.parse('2026-11-15T14:00+08:00');

const gauge = (value: number, { ageMs = 0, rated = true, type = 'stream' as SensorType } = {}) => ({
  type,
  thresholds: rated ? { alert: 10, alarm: 12, critical: 14 } : null,
  latest: { sensorId: 'a', time: toIso(NOW - ageMs), value, field: 'level' as const },
});
const silent = gauge(15, { ageMs: 3 * HOUR_MS });

it.each([
  [9.99, 'normal'],
  [10, 'alert'],
  [11.99, 'alert'],
  [12, 'alarm'],
  [12.5, 'alarm'],
  [14, 'critical'],
])('%s m against 10/12/14 m is %s', (value, status) => {
  expect(streamStatus(gauge(value), NOW)).toBe(status);
});

it('has no status without thresholds, or without a reading in the last two hours', () => {
  expect(streamStatus(gauge(9, { ageMs: 2 * HOUR_MS }), NOW)).toBe('normal');
  expect(streamStatus(gauge(9, { ageMs: 2 * HOUR_MS + 1000 }), NOW)).toBeNull();
  expect(sensorState(gauge(9, { rated: false }), NOW)).toBe('unrated');
  expect(sensorState({ ...gauge(9), latest: null }, NOW)).toBe('silent');
});

it('gives a group its worst status, and is never green while a gauge is unknown', () => {
  expect(groupState([gauge(9), gauge(14), gauge(12), silent], () => NOW)).toBe('critical');
  expect(groupState([gauge(9), gauge(10), silent], () => NOW)).toBe('alert');
  expect(groupState([gauge(9), silent], () => NOW)).toBe('silent');
  expect(groupState([gauge(9), { ...silent, type: 'tide' }], () => NOW)).toBe('normal');
});

it('greys a group with no stream gauge only when all of it is silent', () => {
  const dead = { ...silent, type: 'tide' as const };
  expect(groupState([dead, gauge(1, { type: 'tide' })], () => NOW)).toBe('reporting');
  expect(groupState([dead, dead], () => NOW)).toBe('silent');
});
