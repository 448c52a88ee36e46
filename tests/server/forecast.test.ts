import { gzipSync } from 'node:zlib';

import { pixelAt } from '@tfm/core/geo/mercator';
import { type Forecast, forecastSchema } from '@tfm/core/schemas/forecast';
import { DAY_MS, HOUR_MS } from '@tfm/core/time';
import type { RainFinder } from '@tfm/server/forecast/index';
import { TOWNS } from '@tfm/server/places/towns';
import { modelAgencies } from '@tfm/stand-in/agencies/forecast/models';
import { gridOf, weatherOf } from '@tfm/stand-in/agencies/forecast/weather';
import { agenciesFor } from '@tfm/stand-in/agencies/index';
import type { Scenario } from '@tfm/stand-in/agency';
import { LUZON_TYPHOON } from '@tfm/stand-in/world';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { type Stack, startStack } from '../support/stack';

const WET_SLOT = '2026-11-15T23:00:00+08:00';
const MARIKINA = { lat: 14.65, lon: 121.11 };

/** Rain falls in one slot and north of 12°N only: 9 mm in the first 22 members, and 0.5 mm in the rest. */
const scenario: Scenario = {
  about: 'The typhoon, with rain that can be worked out by hand',
  agencies: (startMs) => {
    const world = { startMs, cyclones: [LUZON_TYPHOON] };
    const [dry, damp, wet] = [0, 0.5, 9].map((mm) => gridOf((lat) => (lat > 12 ? mm : 0)));
    const rainMm = (slotMs: number, member: number) =>
      slotMs !== Date.parse(WET_SLOT) ? dry : member < 22 ? wet : damp;
    return [...modelAgencies({ ...weatherOf(world), rainMm }), ...agenciesFor(world)];
  },
};

let stack: Stack;
beforeAll(async () => {
  stack = await startStack({ scenario });
});
afterAll(() => stack.close());

const forecastAt = ({ lat, lon }: { lat: number; lon: number }): Promise<Forecast> =>
  stack.json(`/forecast?lat=${lat}&lon=${lon}`);
const town = (name: string) => TOWNS.find((place) => place.name === name)!;
const frameTimes = async (id: string) =>
  (await stack.json(`/layers/${id}/frames`)).map(({ time }: { time: string }) => time.slice(8, 13));

/** The legend's value for the colour that a layer's frame has at a place; null where it is clear. */
const shownAt = async (id: string, nth: number, place: typeof MARIKINA) => {
  const { url, bounds } = (await stack.json(`/layers/${id}/frames`))[nth];
  const png = Buffer.from(await (await stack.get(url)).arrayBuffer());
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const { x, y } = pixelAt({ bounds, ...info }, place);
  const pixel = data.subarray(4 * (y * info.width + x)).subarray(0, 4);
  const color = `#${pixel.toString('hex', 0, 3).toUpperCase()}`;
  const { legendStops } = (await stack.json('/layers')).find(
    (layer: { id: string }) => layer.id === id,
  );
  return pixel[3] === 0
    ? null
    : legendStops.find((stop: { color: string }) => stop.color === color).value;
};

it.each([
  '/forecast?lat=14&lon=121',
  '/outlook',
  '/outlook/local?lat=14&lon=121',
  '/layers/temperature/frames',
])('%s is 503 before it has been read', async (path) => {
  expect((await stack.get(path)).status).toBe(503);
});

it.each([
  ['lat=35.7&lon=121', 'lat'],
  ['lat=14&lon=128.01', 'lon'],
  ['lat=&lon=121', 'lat'],
  ['lat=14&lon=east', 'lon'],
])('refuses %s', async (query, field) => {
  const response = await stack.get(`/forecast?${query}`);
  expect([response.status, await response.json()]).toMatchObject([400, { field }]);
});

it("gives a place PAGASA's outlook and synopsis while there is no model run", async () => {
  await stack.poll('city-outlook', 'synopsis');
  expect((await stack.get('/forecast?lat=14.65&lon=121.11')).status).toBe(503);
  expect(await stack.json('/outlook/local?lat=14.65&lon=121.11')).toMatchObject({
    city: { name: 'Metro Manila' },
    synopsis: { text: expect.stringContaining('HALIMBAWA') },
  });
});

describe('with a whole run', () => {
  beforeAll(() => stack.poll('gefs', 'gfs', 'city-outlook', 'synopsis'));

  it('gives forty slots from the one in progress, dated by the run', async () => {
    const response = await stack.get('/forecast?lat=14.65&lon=121.11');
    const { place, slots, issuedAt, model } = forecastSchema.parse(await response.json());
    expect([place.name, model]).toEqual(['Marikina', { name: 'GEFS', members: 31 }]);
    expect([slots.length, slots[0].start, slots[39].end]).toEqual([
      40,
      '2026-11-15T14:00:00+08:00',
      '2026-11-20T14:00:00+08:00',
    ]);
    expect(slots.flatMap(({ rainUpToMm, ...figures }) => Object.values(figures))).not.toContain(
      null,
    );
    expect([issuedAt, response.headers.get('x-data-time')]).toEqual(
      Array(2).fill('2026-11-15T08:00:00+08:00'),
    );
    expect(response.headers.get('x-stale-after')).toBe('2026-11-15T23:00:00+08:00');
  });

  it('works out amount, upper amount and chance, and shares them among the days', async () => {
    const { slots, days } = await forecastAt(MARIKINA);
    expect(slots.filter(({ rainMm, chancePct }) => rainMm !== 0 || chancePct !== 0)).toMatchObject([
      { start: WET_SLOT, rainMm: 6.5, rainUpToMm: 9, chancePct: 71 },
    ]);
    expect(days.slice(0, 2)).toMatchObject([
      { date: '2026-11-15', partial: true, rainMm: 2.2, chancePct: 71 },
      { date: '2026-11-16', partial: false, rainMm: 4.4, chancePct: 71 },
    ]);
    expect((await forecastAt(town('Cebu City'))).days[0].rainMm).toBe(0);
  });

  it("corrects temperature for each town's height, even within one grid cell", async () => {
    const [baguio, dagupan] = await Promise.all([
      forecastAt(town('Baguio')),
      forecastAt(town('Dagupan')),
    ]);
    expect(dagupan.days[4].maxTempC! - baguio.days[4].maxTempC!).toBeGreaterThan(7);
    const [high, low] = [town('Baguio'), town('Sablan')];
    const [atHigh, atLow] = await Promise.all([forecastAt(high), forecastAt(low)]);
    expect(atLow.slots[0].tempC! - atHigh.slots[0].tempC!).toBeCloseTo(
      0.0065 * (high.heightM! - low.heightM!),
      0,
    );
  });

  it('takes humidity from land nearby, by where the model has soil', async () => {
    const humidities = async (lon: number) =>
      (await forecastAt({ lat: 16.25, lon })).slots.map(({ humidityPct }) => humidityPct);
    // The stand-in's Luzon ends at the grid point 122.25°E.
    const [land, shore, sea] = await Promise.all([122.25, 122.4, 122.6].map(humidities));
    expect(shore).toEqual(land);
    expect(sea).not.toEqual(land);
  });

  it('gives the wind by where it blows from: the north, west of the typhoon', async () => {
    const [{ windFromDeg, windKph, gustKph }] = (await forecastAt({ lat: 14.1, lon: 124.5 })).slots;
    expect(Math.cos((windFromDeg! * Math.PI) / 180)).toBeGreaterThan(0.9);
    expect(windKph).toBeGreaterThan(50);
    expect(gustKph).toBeGreaterThan(windKph!);
  });

  it("gives PAGASA's outlook only where it applies, and its synopsis everywhere", async () => {
    const atSeaOffKalayaan = { lat: 12, lon: 114.3 };
    const outlooks = await Promise.all(
      [MARIKINA, town('Mandaue'), town('Antipolo'), atSeaOffKalayaan].map(
        async (place) => (await forecastAt(place)).outlook,
      ),
    );
    expect(outlooks.map(({ city }) => city?.name)).toEqual([
      'Metro Manila',
      'Metro Cebu',
      undefined,
      undefined,
    ]);
    expect(outlooks[2].synopsis?.text).toContain('HALIMBAWA');
    expect(await stack.json('/outlook')).toHaveLength(18);
  });

  it('labels the model as the source of current conditions until a station is near', async () => {
    expect((await forecastAt(town('Quezon City'))).current).toMatchObject({
      source: 'model',
      station: null,
    });
    await stack.poll('stations');
    const [{ lat, lon, id }] = (await stack.json('/sensors')).filter(
      ({ type, latest }: { type: string; latest: unknown }) => type === 'weather' && latest,
    );
    expect((await forecastAt({ lat, lon })).current).toMatchObject({
      source: 'station',
      station: { id },
    });
    expect((await forecastAt({ lat: 22, lon: 128 })).current?.source).toBe('model');
  });

  it('fits in 3 kB', async () => {
    expect(gzipSync(JSON.stringify(await forecastAt(MARIKINA))).length).toBeLessThan(3000);
  });

  it('gives alerts the same figures', async () => {
    const finder = stack.server.subjects.find(({ sources }) =>
      sources.some(({ id }) => id === 'gefs'),
    ) as unknown as RainFinder;
    const outlook = finder.modelRain()!;
    expect((await forecastAt(MARIKINA)).slots).toMatchObject(
      outlook.slotsOf(outlook.cellOf(MARIKINA)!),
    );
    expect(outlook.cellOf({ lat: 24, lon: 121 })).toBeNull();
  });

  it('paints the same figures on the map', async () => {
    expect(await shownAt('chance-of-rain', 3, MARIKINA)).toBe(70);
    expect(await shownAt('chance-of-rain', 3, town('Cebu City'))).toBeNull();
    expect(await shownAt('chance-of-rain', 2, MARIKINA)).toBeNull();
    expect(await shownAt('rain-forecast', 0, MARIKINA)).toBe(5);
    expect(await shownAt('pressure', 0, { lat: 14.1, lon: 125.9 })).toBe(940);
  });

  it('downloads no field of GFS, and none again of GEFS', async () => {
    const isField = ({ url }: { url: URL }) => /f\d{3}$/.test(url.pathname);
    expect(
      stack.standIn.requests.filter(
        (request) => request.url.host.includes('gfs') && isField(request),
      ),
    ).toEqual([]);
    const { headers } = await stack.get('/forecast?lat=22&lon=128');
    const before = stack.standIn.requests.length;
    await stack.poll('gefs', 'gfs', 'city-outlook', 'synopsis');
    expect(stack.standIn.requests.slice(before).filter(isField)).toEqual([]);
    const again = await stack.get('/forecast?lat=22&lon=128', {
      headers: { 'if-none-match': headers.get('etag')! },
    });
    expect(again.status).toBe(304);
  });

  it('follows the clock with no poll', async () => {
    stack.skip(19 * HOUR_MS);
    const { slots, days, outlook, current } = await forecastAt(MARIKINA);
    expect([slots[0].start, days[0].date]).toEqual(['2026-11-16T08:00:00+08:00', '2026-11-16']);
    expect(current).toMatchObject({ source: 'model', time: '2026-11-16T09:00:00+08:00' });
    expect(outlook.city?.days[0].date).toBe('2026-11-16');
    for (const id of ['temperature', 'pressure', 'humidity', 'rain-forecast']) {
      expect(await frameTimes(id)).toEqual(['16T08']);
    }
    expect((await frameTimes('chance-of-rain')).slice(0, 2)).toEqual(['16T08', '16T11']);
    expect(await shownAt('rain-forecast', 0, MARIKINA)).toBeNull();
  });

  it('is unavailable, not empty, once the run has ended', async () => {
    stack.skip(5 * DAY_MS);
    expect((await stack.get('/forecast?lat=14&lon=121')).status).toBe(503);
    expect((await stack.get('/outlook')).status).toBe(503);
  });
});
