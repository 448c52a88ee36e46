import { toIso } from '@tfm/core/time';
import { expect, it } from 'vitest';

import { expectSurvivesMutations } from '../../../../../tests/support/mutations';
import { readRainHistory, readRainList, readStreamHistory, readStreamList } from './read';

const bytesOf = (rows: unknown) => Buffer.from(JSON.stringify(rows));

const PLACE = { obscd: '90000201', obsnm: ' Sample  Bridge', lat: 14.65, lon: 121.1 };
const ROW = {
  ...PLACE,
  timestr: '2026-11-15 00:00',
  wl: '12.50',
  alertwl: '10.00',
  alarmwl: '12.00',
  criticalwl: '14.00',
};
const RAIN_ROW = { obsnm: 'Sample', timestr: '2026-11-15 00:00', rf: '1.0', rfday: '80.0' };
const listed = (change: object) => readStreamList(bytesOf([{ ...ROW, ...change }]))[0];

it('reads a gauge, with its earlier levels, in Philippine time', () => {
  const { levels, ...gauge } = listed({ wl10m: '12.40', wl30m: '12.10(*)', wl2h: '11.00' });
  expect(gauge).toMatchObject({
    code: '90000201',
    name: 'Sample Bridge',
    position: { lat: 14.65, lon: 121.1 },
    thresholds: { alert: 10, alarm: 12, critical: 14 },
  });
  expect(levels.map(({ timeMs, value }) => [toIso(timeMs), value])).toEqual([
    ['2026-11-14T22:00:00+08:00', 11],
    ['2026-11-14T23:50:00+08:00', 12.4],
    ['2026-11-15T00:00:00+08:00', 12.5],
  ]);
});

it.each(['0.00', '0.00(*)', '12.50(*)', '12.50 (*)', '-', '', null, '-999', '9999.00', {}])(
  'takes no level from %j',
  (wl) => {
    expect(listed({ wl }).levels).toEqual([]);
    expect(readStreamHistory(bytesOf([{ ...ROW, wl }]))).toEqual([]);
  },
);

it.each([{ alertwl: null }, { criticalwl: '0.00' }, { alarmwl: '15.00' }])(
  'has no thresholds with %j',
  (change) => expect(listed(change).thresholds).toBeNull(),
);

it.each([{ lat: null }, { lat: 0, lon: 0 }, { lat: 121.1, lon: 14.65 }])(
  'has no position with %j',
  (change) => expect(listed(change).position).toBeNull(),
);

it('keeps a dry step, and drops one that is repeated, negative or impossible', () => {
  const rows = ['0.0', '3.0(*)', '-1.0', '900.0', null, '2.5'].map((rf, at) => ({
    ...RAIN_ROW,
    timestr: `2026-11-15 09:${5 - at}0`,
    rf,
  }));
  expect(readRainHistory(bytesOf(rows)).map(({ value }) => value)).toEqual([2.5, 0]);
  expect(readRainHistory(bytesOf([]))).toEqual([]);
});

it("refuses another request's reply", () => {
  expect(() => readStreamList(Buffer.from('<html>'))).toThrow('it is not JSON');
  expect(() => readStreamList(bytesOf([]))).toThrow('not a list of stream gauges');
  expect(() => readRainList(bytesOf([ROW]))).toThrow('not a list of rain gauges');
  expect(() => readStreamHistory(bytesOf([RAIN_ROW]))).toThrow('no row has timestr and wl');
  expect(() => readStreamHistory(bytesOf([ROW, { ...ROW, obscd: '2' }]))).toThrow('several');
  expect(() => readRainHistory(bytesOf({ error: 'busy' }))).toThrow('not a list of rows');
});

it('survives damaged replies', async () => {
  await expectSurvivesMutations(bytesOf([ROW, ROW]), readStreamList);
  await expectSurvivesMutations(bytesOf([ROW, ROW]), readStreamHistory);
  await expectSurvivesMutations(bytesOf([PLACE, PLACE]), readRainList);
  await expectSurvivesMutations(bytesOf([RAIN_ROW, RAIN_ROW]), readRainHistory);
});

it('refuses a list so long that asking for each gauge would flood the agency', () => {
  expect(() => readStreamList(bytesOf(Array(301).fill(ROW)))).toThrow('it has 301 rows');
  expect(() => readRainList(bytesOf(Array(301).fill(PLACE)))).toThrow('it has 301 rows');
});
