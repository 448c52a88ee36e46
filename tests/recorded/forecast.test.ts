import { forecastReaders } from '@tfm/server/forecast/index';
import { cellAt } from '@tfm/server/forecast/model-grid';
import { townsCoveredBy } from '@tfm/server/forecast/sources/city-outlook/coverage';
import { readCityOutlook } from '@tfm/server/forecast/sources/city-outlook/read';
import { readField } from '@tfm/server/forecast/sources/noaa/read-fields';
import { inventoryNameOf, type Variable } from '@tfm/server/forecast/sources/noaa/variables';
import { readInventory } from '@tfm/server/formats/grib2/inventory';
import { readGrib } from '@tfm/server/formats/grib2/read';
import { recordedFile } from '@tfm/stand-in/recorded';
import replay from '@tfm/stand-in/scenarios/replay-gfs';
import { describe, expect, it } from 'vitest';

import { ownStack } from '../support/for-one-test';

const grib = (name: string) => recordedFile(`forecast/${name}.grib2`);

const wholeField = (name: string) => {
  const [{ grid, sample }] = readGrib(grib(name));
  return sample(
    Array.from({ length: grid.rows }, (_, row) => grid.first.lat + row * grid.latStep),
    Array.from({ length: grid.columns }, (_, column) => grid.first.lon + column * grid.lonStep),
  );
};

// Expected values are those that ecCodes gives.
describe('GRIB files', () => {
  it.each<[string, number, number, (number | null)[], number?]>([
    ['gfs/20200626-12z-f003-apcp', 14.5, 121, [0.0625, 0.0625]],
    ['gfs/20200626-12z-f003-apcp', 10.25, 124, [0.625, 0.625]],
    ['gfs/20200626-12z-f006-apcp', 14.5, 121, [0.9375, 0.9375]],
    ['gfs/20200626-12z-f006-apcp', 7, 125.5, [0.6875, 0.6875]],
    ['gfs/20200626-12z-f000-tmp2m', 14.5, 121, [303.9]],
    ['gfs/20200626-12z-f000-rh2m', 10.25, 124, [70.4]],
    ['gfs/20200626-12z-f000-prmsl', 7, 125.5, [101033.9], 1],
    ['gfs/20200626-12z-f000-wind10m', 14.5, 121, [-4.888, 1.686]],
    ['gfs/20200325-18z-f018-apcp', 7, 125.5, [5.1875, 9]],
    ['gfs/20200330-18z-f012-subregion', -21.25, 55, [301.4056, 0.3125, 2.0625]],
    ['gfs/20260618-00z-anl-tmp2m-1deg', 15, 121, [302.6627]],
    ['gefs/20260819-00z-gep01-f003-apcp-subregion', 8, 76, [0.96]],
    ['gefs/20260819-00z-gep01-f003-apcp-subregion', 14, 82, [2.52]],
    ['gefs/20260819-00z-gep01-f003-apcp-subregion', 14.5, 121, [null]],
    ['gefs/20250101-00z-gec00-f003-soilw-0p50', 15, 121, [0.288]],
    ['gefs/20250101-00z-gec00-f003-soilw-0p50', 15, 125, [null]],
  ])('%s at %f, %f', (name, lat, lon, values, decimals = 3) => {
    expect(forecastReaders.grib(grib(name), { at: { lat, lon } })).toEqual(
      values.map((value) => ({ value: value === null ? null : expect.closeTo(value, decimals) })),
    );
  });

  it.each([
    ['gfs/20200626-12z-f003-apcp', 107.5, 0.33383],
    ['gfs/20200626-12z-f006-apcp', 154.75, 0.677028],
    ['gfs/20230104-18z-f186-constant', 0, 0],
  ])('%s as a whole', (name, most, mean) => {
    const values = wholeField(name);
    expect(values).toHaveLength(1_038_240);
    expect(values.reduce((a, b) => Math.max(a, b))).toBe(most);
    expect(values.reduce((a, b) => a + b) / values.length).toBeCloseTo(mean, 5);
  });

  it('follows a bitmap', () => {
    expect(wholeField('gefs/20250101-00z-gec00-f003-soilw-0p50').filter(Number.isNaN)).toHaveLength(
      171_941,
    );
  });

  it("takes NOAA's soil water as the field that was asked for, missing over the sea", () => {
    const soilWater = readField({
      bytes: grib('gefs/20250101-00z-gec00-f003-soilw-0p50'),
      wanted: { variable: 'soilWater', runMs: Date.parse('2025-01-01T00:00Z'), hour: 3 },
    });
    expect([121, 125].map((lon) => soilWater[cellAt({ lat: 15, lon })])).toEqual([
      expect.closeTo(0.288, 3),
      NaN,
    ]);
  });

  it('reads runs and windows', () => {
    expect([
      ...readGrib(grib('gfs/20200325-18z-f018-apcp')),
      ...readGrib(grib('gefs/20260819-00z-gep01-f003-apcp-subregion')),
    ]).toMatchObject([
      { startHour: 12, endHour: 18, runMs: Date.parse('2020-03-25T18:00Z') },
      { startHour: 0, endHour: 18 },
      { startHour: 0, endHour: 3, parameter: '0.1.8' },
    ]);
  });
});

describe('indexes', () => {
  it.each<[string, Variable, number, number, number?]>([
    ['gefs/20250801-gep01.t00z.pgrb2s.0p25.f015', 'rainMm', 15, 8838298, 9080633],
    ['gefs/20250801-gep01.t00z.pgrb2s.0p25.f015', 'pressureHpa', 15, 17007489],
    ['gefs/20250801-geavg.t00z.pgrb2s.0p25.f009', 'tempC', 9, 3771594, 4195113],
    ['gefs/20250801-geavg.t00z.pgrb2s.0p25.f009', 'cloudPct', 9, 11398914, 11911278],
    ['gefs/20250801-geavg.t00z.pgrb2s.0p25.f009', 'gustKph', 9, 451185, 914330],
    ['gefs/20250801-geavg.t00z.pgrb2s.0p25.f000', 'groundM', 0, 2768859, 3246432],
    ['gefs/20250801-geavg.t00z.pgrb2s.0p25.f000', 'soilWater', 0, 3620872, 3986477],
    ['gfs/20250801-gfs.t00z.pgrb2.0p25.f007', 'rainMm', 7, 428200066, 428448702],
  ])('%s has %s', (file, variable, hour, first, last) => {
    const name = inventoryNameOf({ variable, runMs: 0, hour });
    const entries = readInventory(recordedFile(`forecast/${file}.idx`));
    expect(entries.find((entry) => entry.name === name)?.range).toEqual({ first, last });
  });
});

it('reads the selected-cities page, and places all of it', () => {
  const places = readCityOutlook(recordedFile('forecast/pagasa/selected-cities-20260702.html'));
  const daysOf = (name: string) => places.find((place) => place.name === name)!.days;
  const days = places.flatMap((place) => place.days);
  expect([places.length, days.length]).toEqual([18, 90]);
  expect(places[0].issuedAt).toBe('2026-07-02T08:00:00+08:00');
  expect(days.filter(({ chancePct }) => chancePct === null)).toHaveLength(15);
  expect(daysOf('Metro Manila').map(({ chancePct }) => chancePct)).toEqual([80, 60, 80, 80, 30]);
  expect(daysOf('Baguio City')[0]).toMatchObject({
    date: '2026-07-02',
    minTempC: 18,
    maxTempC: 24,
    chancePct: 80,
  });
  expect(daysOf('Tuguegarao City').map(({ maxTempC }) => maxTempC)).toEqual([35, 36, 37, 37, 37]);
  expect(daysOf('Iloilo City')[0]).toMatchObject({ minTempC: 24, maxTempC: 32, chancePct: null });
  expect(days.filter(({ wording }) => !/skies/.test(wording))).toEqual([]);
  expect(places.filter(({ name }) => townsCoveredBy(name).length === 0)).toEqual([]);
});

it.each(['2020-06-26T22:30:00+08:00', '2020-06-27T00:30:00+08:00'])(
  'serves the real GFS run at %s, with no chance of rain',
  async (at) => {
    const stack = await ownStack({ scenario: replay, at });
    await stack.poll('gefs', 'gfs');
    const lastSlot = async (query: string) => (await stack.json(`/forecast?${query}`)).slots.at(-1);
    expect(await lastSlot('lat=14.5&lon=121')).toMatchObject({
      start: '2020-06-26T23:00:00+08:00',
      end: '2020-06-27T02:00:00+08:00',
      rainMm: 0.9,
      rainUpToMm: null,
      chancePct: null,
      tempC: null,
    });
    expect((await lastSlot('lat=14&lon=125.25')).rainMm).toBe(13.6);
    expect((await stack.get('/layers/chance-of-rain/frames')).status).toBe(503);
  },
);
