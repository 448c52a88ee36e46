import { expect, it } from 'vitest';

import { expectSurvivesMutations } from '../../../../../tests/support/mutations';
import { readTideRecord } from './read';

const record = (...rows: [sensor: string, time: string, slevel: unknown][]) =>
  Buffer.from(
    JSON.stringify(
      rows.map(([sensor, time, slevel]) => ({ slevel, stime: `2026-11-15 ${time}:00 `, sensor })),
    ),
  );

it('reads UTC, and takes the median of a step without its repeats and missing values', () => {
  const bytes = record(
    ['rad', '06:01', 2.4],
    ['rad', '06:02', 9],
    ['rad', '06:02', 9],
    ['rad', '06:03', 2.5],
    ['rad', '06:04', -999],
    ['rad', '06:14', null],
  );
  expect(readTideRecord(bytes).levels).toEqual([
    { timeMs: Date.parse('2026-11-15T14:00+08:00'), value: 2.5 },
  ]);
});

it('chooses one level instrument that is still reporting', () => {
  const chosen = (radarAt: string) =>
    readTideRecord(record(['bat', '06:00', 12], ['prs', '06:00', 5], ['rad', radarAt, 2]));
  expect([chosen('05:40').instrument, chosen('02:00').instrument]).toEqual(['rad', 'prs']);
  expect(readTideRecord(record(['bat', '06:00', 12]))).toEqual({ instrument: null, levels: [] });
});

it('reads a primary water level, and names an instrument that it does not know', () => {
  const { levels } = readTideRecord(record(['pwl', '01:00', 1.21], ['pwl', '01:01', 1.23]));
  expect(levels.map(({ value }) => value)).toEqual([1.22]);
  expect(() => readTideRecord(record(['xyz', '01:00', 1.2]))).toThrow('"xyz" is not known');
});

it('is not led to an instrument by a misdated row', () => {
  const bytes = record(['rad', '06:00', 2], ['prs', '23:00', 5]);
  expect(readTideRecord(bytes, Date.parse('2026-11-15T06:05Z')).instrument).toBe('rad');
});

it('tells no data from a refusal and from the wrong reply', () => {
  expect(readTideRecord(record()).levels).toEqual([]);
  expect(() => readTideRecord(Buffer.from('[{"error":"Bad code"}]'))).toThrow('"Bad code"');
  expect(() => readTideRecord(Buffer.from('[{"wl":"1"}]'))).toThrow('no row has stime');
});

it('survives a damaged reply', () =>
  expectSurvivesMutations(record(['rad', '06:01', 2.4], ['prs', '06:12', 5.1]), readTideRecord));
