import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { pixelAt } from '@tfm/core/geo/mercator';
import type { Position } from '@tfm/core/geo/position';
import { type Reading, readingSchema, type Sensor, sensorSchema } from '@tfm/core/schemas/sensors';
import type { Warning } from '@tfm/core/schemas/warnings';
import { DAY_MS, HOUR_MS, MINUTE_MS, phTime } from '@tfm/core/time';
import type { StationFinder } from '@tfm/server/sensors/index';
import { RAINFALL_GRID } from '@tfm/server/sensors/paint-rainfall';
import { isStationTable, stationPage } from '@tfm/stand-in/agencies/sensors/station-table';
import { type Agency, html, json, type Scenario } from '@tfm/stand-in/agency';
import typhoon from '@tfm/stand-in/scenarios/typhoon';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { ownFolder, ownStack } from '../support/for-one-test';
import { type Stack, startStack } from '../support/stack';

const SOURCES = ['stream-gauges', 'rain-gauges', 'stations', 'tides'];
const RAINFALL = ['rainfall-contour', 'rainfall-3h', 'rainfall-6h', 'rainfall-12h', 'rainfall-24h'];
const MARIKINA = { lat: 14.65, lon: 121.1 };
const VIRAC = { lat: 13.58, lon: 124.23 };
const BAGUIO = { lat: 16.42, lon: 120.59 };

const withAgency = (agency: Agency): Scenario => ({
  about: '',
  agencies: (startMs) => [agency, ...typhoon.agencies(startMs)],
});

const SITE_IDS: Record<string, string> = { Virac: '5039', Baguio: '5020' };

/** A table whose rows are given as name, rain and time. */
const tableOf = (rows: (nowMs: number) => [string, string, number][]): Scenario =>
  withAgency(({ url, nowMs }) =>
    isStationTable(url)
      ? html(
          stationPage(
            rows(nowMs).map(([name, rain, timeMs]) => [
              ...[
                SITE_IDS[name.split(',')[0]],
                name,
                '26 °C',
                '90 %',
                '7.2 km/hr',
                'NE',
                `${rain} mm/hr`,
              ],
              ...['1004', '0', phTime(timeMs).format('MMMM D, YYYY, h:mm a')],
            ]),
          ),
        )
      : undefined,
  );

const finderOf = (stack: Stack) =>
  stack.server.subjects.find((subject) => 'currentNear' in subject) as unknown as StationFinder;

/** The colour of a layer at a place, as `#RRGGBB`; null where it is blank. */
const colourAt = async (stack: Stack, layerId: string, place: Position) => {
  const [frame] = await stack.json(`/layers/${layerId}/frames`);
  const png = Buffer.from(await (await stack.get(frame.url)).arrayBuffer());
  const { x, y } = pixelAt(RAINFALL_GRID, place);
  const pixel = await sharp(png).extract({ left: x, top: y, width: 1, height: 1 }).raw().toBuffer();
  return pixel[3] === 0 ? null : `#${pixel.toString('hex', 0, 3).toUpperCase()}`;
};

describe('the default scenario', () => {
  let stack: Stack;
  beforeAll(async () => {
    stack = await startStack();
    await stack.poll(...SOURCES);
  });
  afterAll(() => stack.close());

  it('reads every source, and lists all four types in the wire shape', async () => {
    expect(SOURCES.map((id) => [stack.status(id).state, stack.status(id).lastError])).toEqual(
      SOURCES.map(() => ['ok', null]),
    );
    const sensors = sensorSchema.array().parse(await stack.json('/sensors'));
    expect(new Set(sensors.map(({ type, unit }) => `${type} ${unit}`))).toEqual(
      new Set(['stream m', 'tide m', 'rain mm', 'weather °C']),
    );
    const tides: Sensor[] = await stack.json('/sensors?type=tide');
    expect(tides).toEqual(sensors.filter(({ type }) => type === 'tide'));
  });

  it('acceptance check 6: 12.5 m against 10/12/14 m is alarm', async () => {
    expect(await stack.json('/sensors/stream-90000201')).toMatchObject({
      thresholds: { alert: 10, alarm: 12, critical: 14 },
      latest: { time: '2026-11-15T14:20:00+08:00', value: 12.5, field: 'level' },
      status: 'alarm',
    });
  });

  it('gives no status to a gauge with no thresholds, or to one that only repeats itself', async () => {
    expect(await stack.json('/sensors/stream-90000202')).toMatchObject({
      status: null,
      latest: { value: 11.8 },
    });
    expect(await stack.json('/sensors/stream-90000203')).toMatchObject({
      status: null,
      latest: { time: '2026-11-15T09:20:00+08:00' },
    });
  });

  it('serves a day of readings, oldest first, without the zeros', async () => {
    const path = '/sensors/stream-90000201/readings';
    const readings = readingSchema.array().parse(await stack.json(`${path}?hours=24`));
    expect(readings).toHaveLength(144 - 12);
    expect(readings.map(({ time }) => time)).toEqual(readings.map(({ time }) => time).sort());
    expect(Math.min(...readings.map(({ value }) => value))).toBeGreaterThan(9);
    expect(await stack.json(`${path}?hours=1`)).toEqual(readings.slice(-6));
  });

  it('leaves out sensors with no position, and puts a station where it stands', async () => {
    const sensors: Sensor[] = await stack.json('/sensors');
    expect(sensors.filter(({ name }) => /Unmapped|Sample Farm/.test(name))).toEqual([]);
    expect(sensors.filter((it) => it.approximate)).toEqual([]);
    expect(await stack.json('/sensors/weather-98')).toMatchObject({ lat: 14.6451, lon: 121.0443 });
    expect((await stack.get('/sensors/stream-90000208')).status).toBe(404);
  });

  it('charts one tide instrument, without its spikes', async () => {
    const readings: Reading[] = await stack.json('/sensors/tide-mani/readings');
    expect(readings.length).toBeGreaterThan(140);
    expect(readings.filter(({ value }) => Math.abs(value - 2.4) > 0.7)).toEqual([]);
    expect((await stack.json('/sensors/tide-luba')).latest).toBeNull();
  });

  it.each([
    ['/sensors?type=river', 400, 'type'],
    ['/sensors/tide-mani/readings?hours=0', 400, 'hours'],
    ['/sensors/tide-mani/readings?hours=', 400, 'hours'],
    ['/sensors/tide-mani/readings?hours=49', 400, 'hours'],
    ['/sensors/nothing/readings', 404, 'id'],
  ])('refuses %s', async (path, status, field) => {
    const response = await stack.get(path);
    expect([response.status, await response.json()]).toMatchObject([status, { field }]);
  });

  it.each(RAINFALL)('draws %s after one poll, blank far from any gauge', async (id) => {
    expect(await colourAt(stack, id, MARIKINA)).not.toBeNull();
    expect(await colourAt(stack, id, { lat: 18, lon: 126 })).toBeNull();
  });

  it('does not paint a station with one hour of history as dry for the day', async () => {
    expect(await colourAt(stack, 'rainfall-contour', BAGUIO)).not.toBeNull();
    expect(await colourAt(stack, 'rainfall-24h', BAGUIO)).toBeNull();
  });

  it('finds the nearest fresh station with a temperature, within 15 km', () => {
    const { currentNear } = finderOf(stack);
    expect(currentNear(MARIKINA)).toMatchObject({
      source: 'station',
      time: '2026-11-15T14:20:00+08:00',
      station: { id: 'weather-98', distanceKm: 6, approximate: false },
    });
    expect(currentNear({ lat: 14.65, lon: 121.27 })).toBeNull();
    const [dead, noThermometer] = [
      { lat: 13.53, lon: 122.41 },
      { lat: 14.97, lon: 120.2 },
    ];
    expect([currentNear(dead), currentNear(noThermometer)]).toEqual([null, null]);
  });

  it('asks only for the list of stream gauges while there is no gap', async () => {
    const asked = async (skipMs: number) => {
      stack.skip(skipMs);
      const before = stack.standIn.requests.length;
      await stack.poll('stream-gauges');
      return stack.standIn.requests.length - before;
    };
    expect([await asked(10 * MINUTE_MS), await asked(HOUR_MS)]).toEqual([1, 9]);
    expect(await stack.json('/sensors/stream-90000206/readings')).toHaveLength(144);
  });

  it('keeps everything over a restart, and lets a status lapse after two hours', async () => {
    const before = await stack.json('/sensors');
    await stack.restart();
    expect(await stack.json('/sensors')).toEqual(before);
    stack.skip(2 * HOUR_MS + MINUTE_MS);
    const response = await stack.get('/sensors/stream-90000201');
    expect(await response.json()).toMatchObject({ status: null, latest: { value: 12.5 } });
    expect(response.headers.get('x-unread-sources')).toBe('stream-gauges');
    expect(finderOf(stack).currentNear(MARIKINA)).toBeNull();
  });
});

it('answers 503 for a type that was never read, and names the sources that are unknown', async () => {
  const stack = await ownStack();
  expect((await stack.get('/sensors')).status).toBe(503);
  await stack.poll('stream-gauges');
  for (const path of ['/sensors?type=rain', '/sensors/tide-mani', '/layers/rainfall-3h/frames']) {
    expect((await stack.get(path)).status).toBe(503);
  }
  const { headers } = await stack.get('/sensors');
  expect(headers.get('x-unread-sources')).toBe('stations,rain-gauges,tides');
});

it('counts an hour of rain once, however often it is polled, and leaves a gap blank', async () => {
  const stack = await ownStack({
    scenario: tableOf((nowMs) => [
      ['Virac, Catanduanes AWS', '20', nowMs],
      ['Baguio, Benguet AWS', phTime(nowMs).hour() === 15 ? '--' : '0', nowMs],
    ]),
  });
  for (const minutes of [0, 10, 50, 30, 30]) {
    stack.skip(minutes * MINUTE_MS);
    await stack.poll('stations');
  }
  const readings: Reading[] = await stack.json('/sensors/rain-5039/readings');
  expect(readings.map(({ value }) => value)).toEqual([20, 20, 20]);
  expect(await stack.json('/sensors/rain-5039')).toMatchObject({
    lastHourMm: 20,
    lastHourHasGaps: false,
  });

  const { legendStops } = (await stack.json('/layers')).find(
    ({ id }: Sensor) => id === 'rainfall-3h',
  );
  const sixtyMm = legendStops.findLast(({ value }: Reading) => value <= 60).color;
  expect(await colourAt(stack, 'rainfall-3h', VIRAC)).toBe(sixtyMm);
  expect(await colourAt(stack, 'rainfall-contour', BAGUIO)).toBe(legendStops[0].color);
  expect(await colourAt(stack, 'rainfall-3h', BAGUIO)).toBeNull();
});

it('stripes a rainfall total that lacks an hour, and not one that is whole', async () => {
  const stack = await ownStack({
    scenario: tableOf((nowMs) => [
      ['Virac, Catanduanes AWS', '20', nowMs],
      ['Baguio, Benguet AWS', phTime(nowMs).hour() === 16 ? '--' : '20', nowMs],
    ]),
  });
  for (const hours of [0, 1, 1, 1, 1, 1]) {
    stack.skip(hours * HOUR_MS);
    await stack.poll('stations');
  }
  const blanksAt = async ({ lat, lon }: Position) => {
    const pixelDeg = (RAINFALL_GRID.bounds.east - RAINFALL_GRID.bounds.west) / RAINFALL_GRID.width;
    const row = [0, 1, 2].map((x) =>
      colourAt(stack, 'rainfall-6h', { lat, lon: lon + x * pixelDeg }),
    );
    return (await Promise.all(row)).filter((colour) => colour === null).length;
  };
  expect([await blanksAt(VIRAC), await blanksAt(BAGUIO)]).toEqual([0, 1]);
});

it('takes neither an older table nor a row dated in the future', async () => {
  const at = (offsetMs: number, rain: string) =>
    tableOf((nowMs) => [
      ['Virac, Catanduanes AWS', rain, nowMs + offsetMs],
      ['Baguio, Benguet AWS', '0', nowMs + 365 * DAY_MS],
    ]);
  const stack = await ownStack({ scenario: at(0, '5') });
  await stack.poll('stations');
  stack.standIn.play(at(-HOUR_MS, '9'));
  await stack.poll('stations');
  expect(stack.status('stations').lastError?.cause).toMatch(/older data/);
  const sensors: Sensor[] = await stack.json('/sensors?type=rain');
  expect(sensors.map(({ latest }) => latest?.value)).toEqual([undefined, 5]);
});

it("keeps the other gauges when one's history fails, and says so", async () => {
  const stack = await ownStack();
  const heal = stack.standIn.fail('server-error', ({ form }) => form.get('obscd') === '90000201');
  await stack.poll('stream-gauges');
  expect(stack.status('stream-gauges')).toMatchObject({
    state: 'ok',
    lastError: { cause: expect.stringMatching(/1 of 8 gauges; Marikina Sample Bridge: .* 500/) },
  });
  expect((await stack.json('/sensors/stream-90000201')).status).toBe('alarm');
  heal();
  await stack.poll('stream-gauges');
  expect(await stack.json('/sensors/stream-90000201/readings')).toHaveLength(132);
});

it("keeps a river's warning when the list drops its thresholds, until the level falls", async () => {
  const stack = await ownStack();
  await stack.poll('stream-gauges');
  const afterLevel = async (wl: string) => {
    stack.skip(10 * MINUTE_MS);
    const timestr = phTime(stack.nowMs()).format('YYYY-MM-DD HH:mm');
    stack.standIn.play(withAgency(() => json([{ obscd: '90000201', timestr, wl }])));
    await stack.poll('stream-gauges');
    const warnings: Warning[] = await stack.json('/warnings');
    return warnings.find(({ sensorId }) => sensorId === 'stream-90000201')?.severity;
  };
  expect([await afterLevel('12.60'), await afterLevel('14.10'), await afterLevel('9.00')]).toEqual([
    'severe',
    'extreme',
    undefined,
  ]);
});

it('stops asking when the agency says to wait', async () => {
  const stack = await ownStack({
    scenario: withAgency(() => ({ status: 429, headers: { 'retry-after': '3600' }, body: '' })),
  });
  expect(await stack.server.scheduler.poll('tides')).toBe(HOUR_MS);
  expect(stack.standIn.requests).toHaveLength(1);
});

it("never mixes two tide instruments' zeros", async () => {
  const stack = await ownStack();
  await stack.poll('tides');
  stack.skip(HOUR_MS);
  const row = { slevel: 5.1, stime: '2026-11-15 07:21:00', sensor: 'prs' };
  stack.standIn.play(withAgency(() => json([row])));
  await stack.poll('tides');
  expect(await stack.json('/sensors/tide-mani/readings')).toMatchObject([
    { time: '2026-11-15T15:20:00+08:00', value: 5.1 },
  ]);
});

it('holds two days of readings at most, and still knows a last value', async () => {
  const stack = await ownStack();
  const held: unknown[] = [];
  for (let day = 0; day < 6; day += 1) {
    await stack.poll('stream-gauges');
    held.push(stack.server.services.db.prepare('SELECT count(*) FROM readings').pluck().get());
    stack.skip(DAY_MS);
  }
  expect(held.slice(3)).toEqual(Array(3).fill(7 * 288));
  expect((await stack.json('/sensors/stream-90000203')).latest.time).toMatch(/^2026-11-15T09:20/);
});

describe('STATION_POSITIONS', () => {
  const fileOf = async (text: string) => {
    const dir = ownFolder();
    await writeFile(join(dir, 'positions.csv'), text);
    return join(dir, 'positions.csv');
  };

  it('places stations and gauges exactly', async () => {
    const file = await fileOf('id,lat,lon\n9049,15.7,120.9\n98,14.7,121\n90000208,14.6,121.09\n');
    const stack = await ownStack({ env: { STATION_POSITIONS: file } });
    await stack.poll('stations', 'stream-gauges');
    expect(await stack.json('/sensors/stream-90000208')).toMatchObject({ lat: 14.6, lon: 121.09 });
    expect(await stack.json('/sensors/rain-98')).toMatchObject({ lat: 14.7, lon: 121 });
    expect(finderOf(stack).currentNear({ lat: 15.7, lon: 120.9 })?.station).toEqual({
      id: 'weather-9049',
      name: 'Sample Farm AWS',
      distanceKm: 0,
      approximate: false,
    });
  });
});
