import { distanceKm } from '@tfm/core/geo/position';
import type { Reading, Sensor } from '@tfm/core/schemas/sensors';
import { rainTotalMm } from '@tfm/core/sensors/rain-total';
import { STATION_SITES } from '@tfm/core/sensors/station-sites';
import { streamStatus } from '@tfm/core/sensors/status';
import { toIso } from '@tfm/core/time';
import {
  readRainHistory,
  readStreamHistory,
  readStreamList,
} from '@tfm/server/sensors/sources/flood-system/read';
import { readStationTable } from '@tfm/server/sensors/sources/stations/read';
import { recordedFile } from '@tfm/stand-in/recorded';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';

import { ownStack } from '../support/for-one-test';

const file = (path: string) => recordedFile(`sensors/${path}`);
const STREAM_LIST = 'ffws/water-main-list-2026-10-11T1120.json';
const STATION_TABLE = 'aws/aws-table-2026-08-03T0810.html';

/** The real server, with every request whose path holds `part` answered by `body`. */
const replay = async (at: string, part: string, body: Buffer | string) => {
  const stack = await ownStack({
    at,
    scenario: {
      about: '',
      agencies: () => [({ url }) => ({ body: url.pathname.includes(part) ? body : '[]' })],
    },
  });
  return stack;
};

const byName = (sensors: Sensor[]) => Object.fromEntries(sensors.map((it) => [it.name, it]));

it('reads the list of stream gauges on a calm day', async () => {
  const gauges = readStreamList(file(STREAM_LIST));
  expect(gauges).toHaveLength(21);
  expect(gauges.filter(({ thresholds }) => thresholds)).toHaveLength(16);
  expect(gauges.find(({ name }) => name === 'Rosario JS')).toMatchObject({
    position: null,
    levels: [],
  });

  const stack = await replay('2026-10-11T11:25+08:00', 'main_list', file(STREAM_LIST));
  await stack.poll('stream-gauges');
  expect(stack.status('stream-gauges').dataTime).toBe('2026-10-11T11:20:00+08:00');
  const sensors: Sensor[] = await stack.json('/sensors');
  expect(sensors).toHaveLength(17);
  expect(byName(sensors)).toMatchObject({
    'La Mesa Dam': { latest: { value: 79.48 }, status: 'alarm' },
    Burgos: { latest: { value: 27.29 }, status: 'normal' },
    Angono: { latest: { value: 12.04 }, thresholds: null, status: null },
    Ugong: { status: 'critical' },
    // Its newest value is a repeat, so the reading is the one before.
    'Fort Santiago': { latest: { time: '2026-10-11T11:10:00+08:00' } },
    Pandacan: { latest: null, status: null },
  });
});

it('does not turn a gauge green that reads zero at the height of a flood', async () => {
  const archive: Record<string, string>[] = parse(
    file('ffws/archive-extract-2024-07-24T1300-flood.csv'),
    { columns: true },
  );
  const rows = archive.map((row) => ({
    obscd: row.obscd,
    obsnm: row.station,
    lat: 14.6,
    lon: 121,
    timestr: row.observed_at,
    wl: row.wl_flagged === 'True' ? `${row.wl}(*)` : row.wl,
    alertwl: row.alert,
    alarmwl: row.alarm,
    criticalwl: row.critical,
  }));
  const stack = await replay('2024-07-24T13:05+08:00', 'main_list', JSON.stringify(rows));
  await stack.poll('stream-gauges');
  expect(byName(await stack.json('/sensors'))).toMatchObject({
    Nangka: { status: 'critical' },
    Rodriguez: { status: 'alarm' },
    'Fort Santiago': { status: 'alert' },
    'Napindan-1': { status: 'normal' },
    Burgos: { status: null, latest: null },
    'Napindan-2': { status: null, latest: null },
  });
});

it('follows a stream through its thresholds', () => {
  const levels = readStreamHistory(file('ffws/water-detail-11203201-2024-07-24-flood.json'));
  const at = (time: string) => {
    const sample = levels.find(({ timeMs }) => toIso(timeMs).slice(11, 16) === time);
    if (!sample) return null;
    const latest = { time: toIso(sample.timeMs), value: sample.value } as Reading;
    const thresholds = { alert: 33, alarm: 34, critical: 35 };
    return [sample.value, streamStatus({ type: 'stream', thresholds, latest }, sample.timeMs)];
  };
  expect(['00:00', '04:50', '05:30', '08:40', '16:00', '23:50'].map(at)).toEqual([
    [31.88, 'normal'],
    [33, 'alert'],
    [34.06, 'alarm'],
    [35.1, 'critical'],
    null,
    [32.35, 'normal'],
  ]);
  expect([levels.length, Math.max(...levels.map(({ value }) => value))]).toEqual([143, 36.49]);
});

it.each([
  ['11203101-2024-07-24-flood', 471, 43],
  ['11201101-2025-03-01-dry', 0, 0],
])('adds up the rain of %s', (name, totalMm, largestMm) => {
  const rain = readRainHistory(file(`ffws/rainfall-detail-${name}.json`));
  expect(rain).toHaveLength(144);
  expect(rainTotalMm(rain, { stepMin: 10, hours: 24, endMs: rain[143].timeMs })).toBe(totalMm);
  expect(Math.max(...rain.map(({ value }) => value))).toBe(largestMm);
});

it('reads the station table', async () => {
  const rows = readStationTable(file(STATION_TABLE));
  const site = (code: string) => rows.find((row) => row.code === code);
  expect(rows).toHaveLength(115);
  expect(rows.filter(({ tempC }) => tempC === null)).toHaveLength(14);
  // Six are missing, and four are impossible.
  expect(rows.filter(({ pressureHpa }) => pressureHpa === null)).toHaveLength(10);
  expect(rows.filter(({ timeMs }) => toIso(timeMs!) < '2026-08-03')).toHaveLength(10);
  expect(site('5001')?.hourRainMm).toBe(5);
  expect(site('5033')?.pressureHpa).toBe(936.7);
  expect(site('5103')?.name).toBe("Brooke's Point Palawan AWS");
  expect(site('5161')?.timeMs).toBe(Date.parse('2026-08-02T00:10+08:00'));

  const stack = await replay('2026-08-03T08:12+08:00', 'station', file(STATION_TABLE));
  await stack.poll('stations');
  expect(await stack.json('/sensors/weather-98/readings')).toMatchObject([
    { field: 'temperature', value: 25, time: '2026-08-03T08:00:00+08:00' },
    { field: 'humidity', value: 90 },
    { field: 'pressure', value: 1002.6 },
  ]);
});

it('places all 115 stations where PAGASA has them', () => {
  const sites: { site_id: string; lat: string; lon: string }[] = JSON.parse(
    file('panahon/aws-rainfall-2026-08-21.json').toString(),
  ).data;
  const missesKm = readStationTable(file(STATION_TABLE)).flatMap(({ code }) => {
    const { lat, lon } = sites.find(({ site_id }) => String(site_id) === code)!;
    const site = STATION_SITES.get(code);
    return site ? distanceKm(site, { lat: Number(lat), lon: Number(lon) }) : [];
  });
  expect(missesKm).toHaveLength(115);
  expect(Math.max(...missesKm)).toBeLessThan(0.02);
});
