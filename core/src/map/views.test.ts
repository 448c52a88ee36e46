import { expect, test } from 'vitest';

import { isWithin } from '../geo/position';
import { COUNTRY_BOUNDS, fadeAt, holds, homeBounds, surroundsOf } from './views';

const TIME = '2026-11-15T14:00:00+08:00';
const homeWith = (lat: number, lon: number, insidePar: boolean) =>
  homeBounds(
    [{ insidePar, signals: [], track: [{ time: TIME, lat, lon, forecast: false }] }],
    Date.parse(TIME),
  );

test('the map opens on the country, and on a cyclone unless it is far away', () => {
  expect(homeBounds([], 0)).toEqual(COUNTRY_BOUNDS);
  expect(holds(homeWith(24, 134, true), COUNTRY_BOUNDS)).toBe(true);
  expect(isWithin(homeWith(24, 134, true), { lat: 26, lon: 136 })).toBe(true);
  expect(isWithin(homeWith(12, 137, false), { lat: 12, lon: 139 })).toBe(true);
  expect(homeWith(12, 155, false)).toEqual(COUNTRY_BOUNDS);
});

test("a view's surrounds hold it, and outlast a small move", () => {
  const view = { north: 15.3, south: 14.1, east: 121.4, west: 120.6 };
  expect(holds(surroundsOf(view), view)).toBe(true);
  expect(surroundsOf({ ...view, east: 121.45, west: 120.65 })).toEqual(surroundsOf(view));
});

test('the satellite picture fades at a zoom where radar is still sharp', () => {
  const radar = { range: { lat: 14, lon: 121, radiusKm: 240 } };
  expect([fadeAt(6, {}), fadeAt(9, {}), fadeAt(9, radar), fadeAt(12, radar)]).toEqual([
    1, 0.25, 1, 0.25,
  ]);
});
