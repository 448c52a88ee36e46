import { packJoined } from '@tfm/stand-in/agencies/imagery/bzip2';
import {
  countOf,
  ERROR_COUNT,
  FULL_DISK,
  type Segment,
  writeSegment,
} from '@tfm/stand-in/agencies/imagery/hsd';
import { expect, test } from 'vitest';

import { expectSurvivesMutations } from '../../../../tests/support/mutations';
import { readSegment } from '../../imagery/sources/himawari/segments';
import { describeScan } from './describe';
import { readScan, readUnpackedScan } from './scan';

const SCAN_SLOT_MS = Date.parse('2026-11-15T23:50:00Z');

/** Four by two pixels, the first of which looks straight down at 0°N 140.7°E. */
const tiny = (changes: Partial<Segment> = {}): Buffer =>
  writeSegment({
    satellite: 9,
    slotMs: SCAN_SLOT_MS,
    segment: 3,
    instrument: {
      view: { ...FULL_DISK.view, nadirColumn: 1, nadirLine: 5 },
      columns: 4,
      segmentLines: 2,
    },
    counts: Uint16Array.of(...[300, 280, 260, 240, 200, 220].map(countOf), ERROR_COUNT, 4095),
    ...changes,
  });

const changed = (change: (file: Buffer) => unknown): Buffer => {
  const file = tiny();
  change(file);
  return file;
};

test('a joined file gives its header, temperatures and places', async () => {
  const scan = await readScan(await packJoined(tiny(), 500));
  expect(describeScan(scan, { lat: 0, lon: 140.7 })).toMatchObject({
    satellite: 'Himawari-9',
    area: 'FLDK',
    band: 13,
    slot: '2026-11-16T07:50:00+08:00',
    segment: 3,
    missingPixels: 2,
    coldest: { x: 0, y: 1, kelvin: expect.closeTo(200, 0) },
    at: { x: 0, y: 0, lat: 0, lon: 140.7, kelvin: expect.closeTo(300, 1) },
  });
});

test('a visible band gives albedo, by its updated gain where the header has one', () => {
  const albedoOf = (file: Buffer) => describeScan(readUnpackedScan(file), { lat: 0, lon: 140.7 });
  const visible = () =>
    tiny({ band: 3, counts: Uint16Array.of(1020, 0, 0, 0, 0, 0, 0, ERROR_COUNT) });
  expect(albedoOf(visible())).toMatchObject({
    missingPixels: 1,
    coldest: null,
    at: { albedoPercent: 58.9 },
  });
  const calibrationAt = 282 + 50 + 127 + 139;
  const older = visible().fill(0, calibrationAt + 43, calibrationAt + 67);
  expect(albedoOf(older).at).toMatchObject({ albedoPercent: 57.95 });
});

test('a scan that starts after midnight keeps the slot of the day before', () => {
  const late = changed((file) => file.writeDoubleLE(file.readDoubleLE(46) + 9 / 1440, 46));
  expect(readUnpackedScan(late).slotMs).toBe(SCAN_SLOT_MS);
});

test('a header with no slot has that of its start', () => {
  const unset = changed((file) => file.writeUInt16LE(65_535, 44));
  expect(readUnpackedScan(unset).slotMs).toBe(SCAN_SLOT_MS);
});

test('header blocks are found by their lengths', () => {
  const file = tiny();
  const longer = Buffer.concat([file.subarray(0, 332), Buffer.alloc(7), file.subarray(332)]);
  longer.writeUInt16LE(57, 283);
  longer.writeUInt32LE(file.readUInt32LE(70) + 7, 70);
  expect(describeScan(readUnpackedScan(longer))).toEqual(describeScan(readUnpackedScan(file)));
});

test('a place outside the scan is refused', () => {
  expect(() => describeScan(readUnpackedScan(tiny()), { lat: 14, lon: 121 })).toThrow('outside');
});

test('a file cut exactly between two streams is refused', async () => {
  const firstStream = await packJoined(tiny().subarray(0, -6));
  await expect(readScan(firstStream)).rejects.toThrow('the Himawari file is cut off');
});

test.each([
  ['other data', Buffer.from('GRIB'), 'not Himawari standard data'],
  ['half a header', tiny().subarray(0, 700), 'header is cut off'],
  ['big-endian data', changed((file) => (file[5] = 1)), 'big-endian'],
  ['inner compression', changed((file) => (file[282 + 9] = 2)), 'inner compression'],
  ['a huge declared size', changed((file) => file.fill(255, 287, 291)), 'sizes'],
  ['a blank projection', changed((file) => file.fill(0, 335, 400)), 'no usable projection'],
])('%s is refused by name', (_, file, cause) => {
  expect(() => readUnpackedScan(file)).toThrow(cause);
});

test.each([
  [{ band: 14 }, 'asked for band 13, but the file holds 14'],
  [{ segment: 4 }, 'asked for segment 3/10, but the file holds 4/10'],
  [{ slotMs: SCAN_SLOT_MS - 86_400_000 }, 'but the file holds 2026-11-15T07:50:00+08:00'],
])('a file other than the one asked for is refused: %o', async (changes, cause) => {
  const bytes = await packJoined(tiny(changes));
  await expect(readSegment({ slotMs: SCAN_SLOT_MS, segment: 3, bytes })).rejects.toThrow(cause);
});

test('damage inside the packing is read or refused', () =>
  expectSurvivesMutations(tiny(), (file) => describeScan(readUnpackedScan(file)), 500));
