import { expect, test } from 'vitest';

import { ringsHold } from '../geo/lines';
import { isNearSea, mergeTowns, townAt, townsWithin, townTopology } from './outlines';

test.each([
  [14.776, 121.044, 'Caloocan'],
  [14.73, 121.06, 'Quezon City'],
  [14.6507, 121.1029, 'Marikina'],
  [14.55, 120.975, 'Pasay'],
])('%d, %d is in %s', (lat, lon, name) => {
  expect(townAt({ lat, lon })?.name).toContain(name);
});

test('a boat near a shore is in the nearest town, and Sabah is in none', () => {
  expect(townAt({ lat: 13.54, lon: 124.24 })?.name).toBe('Virac');
  expect(townAt({ lat: 5.98, lon: 116.07 })).toBeNull();
});

test('towns within a distance come nearest first, from the one that holds the position', () => {
  const gauge = { lat: 14.636, lon: 121.093 };
  const near = townsWithin(gauge, 2);
  expect(near[0]).toMatchObject({ province: 'Metro Manila', distanceKm: 0 });
  expect(near.slice(0, 2).map(({ name }) => name)).toEqual([
    expect.stringContaining('Marikina'),
    'Quezon City',
  ]);
  expect(townsWithin(gauge, 0.1)).toHaveLength(1);
});

test.each([
  ['Tacloban', 11.24, 125.0, true],
  ['Makati', 14.55, 121.03, true],
  ['Baguio', 16.41, 120.6, false],
  ['Los Baños, on Laguna de Bay', 14.18, 121.22, false],
  ['Talim Island, in that lake', 14.34, 121.23, false],
  ['Marawi, on Lake Lanao', 8.0, 124.29, false],
])('whether %s is within 10 km of the sea', (_, lat, lon, isNear) => {
  expect(isNearSea({ lat, lon }, 10)).toBe(isNear);
});

test('neighbours merge into one area', () => {
  const places = [
    { lat: 14.73, lon: 121.06 },
    { lat: 14.6507, lon: 121.1029 },
  ];
  const { coordinates } = mergeTowns(places.map((place) => townAt(place)!.id));
  expect(coordinates).toHaveLength(1);
  expect(places.map((place) => ringsHold(coordinates[0], place))).toEqual([true, true]);
  expect(townTopology().objects.towns.geometries).toHaveLength(1642);
});
