import { distanceKm, FORECAST_BOUNDS, isWithin } from '@tfm/core/geo/position';
import { nearestOf } from '@tfm/core/places/nearest';
import { townAt } from '@tfm/core/places/outlines';
import { createPlaceSearch } from '@tfm/core/places/search';
import { officeOf } from '@tfm/core/warnings/offices';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { sketchProvinces } from '../../../scripts/towns/province-sketches';
import { buildTownList } from '../../../scripts/towns/town-list';
import sketches from '../../../stand-in/src/agencies/hazards/provinces.generated.json';
import { nearestTown, type Town, TOWNS } from './towns';

const label = ({ name, province }: Town) => `${name}, ${province}`;
const named = (name: string) => TOWNS.find((town) => town.name === name)!;

describe('the list', () => {
  test('is what scripts/build-towns.ts gives', () => {
    expect(TOWNS).toEqual(buildTownList());
    expect(sketches).toEqual(sketchProvinces(TOWNS));
  });

  test('has 1,642 places in 82 provinces and the capital, the 149 cities first', () => {
    expect(new Set(TOWNS.map(({ id }) => id)).size).toBe(1642);
    expect(new Set(TOWNS.map(label)).size).toBe(1642);
    expect(new Set(TOWNS.map(({ lat, lon }) => `${lat},${lon}`)).size).toBe(1642);
    expect(new Set(TOWNS.map(({ province }) => province)).size).toBe(83);
    expect(TOWNS.findLastIndex(({ isCity }) => isCity)).toBe(148);
    expect(TOWNS.filter(({ id }) => !/^\d{10}$/.test(id))).toEqual([]);
    expect(TOWNS.filter((town) => !isWithin(FORECAST_BOUNDS, town))).toEqual([]);
  });

  test.each([
    ['Quezon City', 'Metro Manila', 14.6488, 121.0509],
    ['Manila', 'Metro Manila', 14.6042, 120.9822],
    ['Cebu City', 'Cebu', 10.31672, 123.89071],
    ['Davao City', 'Davao del Sur', 7.07306, 125.61278],
    ['Parañaque', 'Metro Manila', 14.48156, 121.01749],
    ['Basco', 'Batanes', 20.44865, 121.97017],
  ])('places %s in %s', (name, province, lat, lon) => {
    expect(named(name)).toMatchObject({ province, lat, lon });
  });

  test('puts each town inside the outline that has its id and name', () => {
    expect(TOWNS.map(townAt)).toEqual(
      TOWNS.map(({ id, name, province }) => ({ id, name, province })),
    );
  });

  test('gives a height where one is known, and null elsewhere', () => {
    expect(named('Baguio').heightM).toBe(1493);
    expect(named('Limasawa').heightM).toBeNull();
    expect(TOWNS.filter(({ heightM }) => (heightM ?? 0) < -10)).toEqual([]);
  });

  test("leaves only Mindanao's provinces to Mindanao's warnings office", () => {
    const regions = TOWNS.filter(({ province }) => officeOf(province) === 'minprsd').map(({ id }) =>
      id.slice(0, 2),
    );
    expect([...new Set(regions)].sort()).toEqual(['09', '10', '11', '12', '16', '19']);
  });
});

test('a position is in the town that holds it, not in the one whose centre is nearest', () => {
  expect(nearestTown({ lat: 14.776, lon: 121.044 }).name).toBe('Caloocan');
  expect(nearestTown({ lat: 14.73, lon: 121.06 }).name).toBe('Quezon City');
});

test('far out at sea, the nearest town is the nearest by great circle', () => {
  const degrees = (min: number, max: number) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
  fc.assert(
    fc.property(fc.record({ lat: degrees(4, 22), lon: degrees(114, 128) }), (position) => {
      fc.pre(townAt(position) === null);
      const leastKm = Math.min(...TOWNS.map((town) => distanceKm(town, position)));
      expect(distanceKm(nearestTown(position), position)).toBeLessThanOrEqual(
        leastKm * 1.01 + 0.01,
      );
      expect(nearestTown(position).lat).toBe(nearestOf(TOWNS, position).lat);
    }),
    { seed: 7, numRuns: 150 },
  );
});

describe('search', () => {
  const search = createPlaceSearch(TOWNS);
  const labels = (query: string, limit?: number) => search(query, limit).map(label);

  test.each([
    ['paranaque', 'Parañaque, Metro Manila'],
    ['LAS PINAS', 'Las Piñas, Metro Manila'],
    ['Paran\u0303aque', 'Parañaque, Metro Manila'],
    ['sta rosa', 'Santa Rosa City, Laguna'],
    ['sta.rosa nueva ecija', 'Santa Rosa, Nueva Ecija'],
    ['gen. santos', 'General Santos, South Cotabato'],
    ['cebu city', 'Cebu City, Cebu'],
    ['city of cebu', 'Cebu City, Cebu'],
    ['cebu citu', 'Cebu City, Cebu'],
    ['Cebu City, Philippines', 'Cebu City, Cebu'],
    [' virac ', 'Virac, Catanduanes'],
    ['pateros', 'Pateros, Metro Manila'],
    ['quezon', 'Quezon City, Metro Manila'],
    ['quezon, quezon', 'Quezon, Quezon'],
    ['san miguel leyte', 'San Miguel, Leyte'],
    ['san miguel,bohol', 'San Miguel, Bohol'],
    ['bohol san miguel', 'San Miguel, Bohol'],
    ['san miguel leyet', 'San Miguel, Leyte'],
    ['san jose mindoro', 'San Jose, Occidental Mindoro'],
    ['san juan ncr', 'San Juan City, Metro Manila'],
    ['carmen north cotabato', 'Carmen, Cotabato'],
    ['lapulapu', 'Lapu-Lapu, Cebu'],
    ['princesa', 'Puerto Princesa, Palawan'],
    ['marikna', 'Marikina, Metro Manila'],
    ['kaloocan', 'Caloocan, Metro Manila'],
    ['tugeug', 'Tuguegarao, Cagayan'],
    ['montalban', 'Rodriguez, Rizal'],
    ['legaspi', 'Legazpi, Albay'],
    ['qc', 'Quezon City, Metro Manila'],
    ['gensan', 'General Santos, South Cotabato'],
    ['catanduanes', 'Virac, Catanduanes'],
    ['Science City of Muñoz', 'Muñoz, Nueva Ecija'],
    ['Island Garden City of Samal', 'Samal City, Davao del Norte'],
  ])('"%s" finds %s first', (query, first) => expect(labels(query)[0]).toBe(first));

  test('a guess at a typo is marked as one, and a clean match is not', () => {
    expect(search('cubao')[0]).toMatchObject({ name: 'Lubao', guess: true });
    expect(search('lubao')[0]).toBe(named('Lubao'));
  });

  test('a shared name lists each of its towns before any other', () => {
    const towns = TOWNS.filter(({ name }) => name === 'San Miguel');
    expect(towns.length).toBeGreaterThan(5);
    expect(search('san miguel', towns.length)).toEqual(towns);
  });

  test.each([
    'Marikina City, Metro Manila',
    'Sta. Rosa City Laguna',
    'Presentacion',
    'Gen. Trias, Cavite, Philippines',
  ])('the town stays listed at each keystroke of "%s"', (text) => {
    const [town] = search(text);
    for (let length = 4; length <= text.length; length += 1) {
      expect(labels(text.slice(0, length), 200), text.slice(0, length)).toContain(label(town));
    }
  });

  test('every town comes first for its name and province', () => {
    expect(TOWNS.filter((town) => search(label(town))[0] !== town).map(label)).toEqual([]);
  });

  test('every town is found with one letter wrong, added, left out or swapped', () => {
    const lost = TOWNS.filter(({ name }) => /^[a-z ]{5,}$/i.test(name)).flatMap((town, index) => {
      const at = index % (town.name.length - 1);
      const [head, letter, tail] = [town.name.slice(0, at), town.name[at], town.name.slice(at + 1)];
      return [
        `${head}x${tail}`,
        `${head}x${letter}${tail}`,
        head + tail,
        head + tail[0] + letter + tail.slice(1),
      ].filter((typed) => !search(typed, 200).some(({ id }) => id === town.id));
    });
    expect(lost).toEqual([]);
  });

  test.each(['', '   ', ',', 'xyzzy', '🌧🌧', '(.*)', 'a'.repeat(5000)])(
    'query %# finds nothing',
    (query) => {
      expect(search(query)).toEqual([]);
    },
  );
});
