import { expect, test } from 'vitest';

import { HOUR_MS } from '../time';
import { alertKeyOf, mergeLastAlerts } from './last-alerts';

const NOW = Date.parse('2026-11-15T14:00:00+08:00');

test('a city is known by its position and a station by its id', () => {
  expect(alertKeyOf({ lat: 14.65, lon: 121.10291, stationId: null })).toBe('14.650,121.103');
  expect(alertKeyOf({ lat: 14.65, lon: 121.10291, stationId: 'st-101' })).toBe('station:st-101');
});

test('merging keeps the later time of either side', () => {
  const phone = { a: NOW - HOUR_MS, b: NOW - 3 * HOUR_MS };
  const server = { b: NOW - 2 * HOUR_MS, c: NOW };
  const merged = { a: NOW - HOUR_MS, b: NOW - 2 * HOUR_MS, c: NOW };
  expect(mergeLastAlerts([phone, server], NOW)).toEqual(merged);
  expect(mergeLastAlerts([server, phone], NOW)).toEqual(merged);
});

test('a time lapses after exactly 6 h', () => {
  const times = { kept: NOW - 6 * HOUR_MS + 1, lapsed: NOW - 6 * HOUR_MS };
  expect(Object.keys(mergeLastAlerts([times], NOW))).toEqual(['kept']);
});

test('a wrong clock cannot silence a place for a year', () => {
  expect(mergeLastAlerts([{ a: NOW + 9000 * HOUR_MS }], NOW)).toEqual({ a: NOW });
});

test('the record cannot grow without end, and keeps the newest', () => {
  const many = Object.fromEntries(Array.from({ length: 500 }, (_, i) => [`p${i}`, NOW - i]));
  const kept = Object.keys(mergeLastAlerts([many], NOW));
  expect(kept).toHaveLength(120);
  expect(kept[0]).toBe('p0');
});
