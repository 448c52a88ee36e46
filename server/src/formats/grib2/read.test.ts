import {
  type GribHeader,
  gribMessage,
  gridSection,
  simplePacking,
} from '@tfm/stand-in/agencies/forecast/grib-writer';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { complexPacking, type PackingOptions } from '../../../../tests/support/complex-packing';
import { expectSurvivesMutations } from '../../../../tests/support/mutations';
import { readGrib } from './read';

const HEADER: GribHeader = {
  parameter: [1, 8],
  level: [1, 0],
  runMs: Date.parse('2026-11-15T06:00Z'),
  hour: 9,
};
const GRID = gridSection({ north: 15, west: 120, stepDeg: 1, columns: 8, rows: 6 });
const LATS = [15, 14, 13, 12, 11, 10];
const LONS = [120, 121, 122, 123, 124, 125, 126, 127];
const RAMP = Array.from({ length: 48 }, (_, point) => point);
const SIMPLE = gribMessage(HEADER, GRID, simplePacking(Float32Array.from(RAMP), 0, 1));

const complex = (field: (number | null)[], options: PackingOptions) =>
  gribMessage(HEADER, GRID, complexPacking(field, options));
const COMPLEX = complex(
  RAMP.map((point) => (point * point) % 53),
  { order: 2, missing: 'code', groupLength: 5 },
);

/** A copy with some of a section's octets replaced. */
const edited = (message: Buffer, number: number, octet: number, bytes: number[]) => {
  const copy = Buffer.from(message);
  let start = 0;
  if (number > 0) for (start = 16; copy[start + 4] !== number;) start += copy.readUInt32BE(start);
  copy.set(bytes, start + octet - 1);
  return copy;
};
const readAll = (bytes: Uint8Array) =>
  readGrib(bytes).map((field) => [...field.sample(LATS, LONS)]);

describe('values', () => {
  it('come from the nearest point, and are NaN off the grid', () => {
    const [field] = readGrib(SIMPLE);
    expect([...field.sample([13.9, 9.4], [119.6, 122.6, 127.6])]).toEqual([
      8,
      11,
      NaN,
      NaN,
      NaN,
      NaN,
    ]);
  });

  it('are found round the globe', () => {
    const globe = gridSection({ north: 0, west: 0, stepDeg: 7.5, columns: 48, rows: 1 });
    const [field] = readGrib(
      gribMessage(HEADER, globe, simplePacking(Float32Array.from(RAMP), 0, 0)),
    );
    expect([...field.sample([0], [359, 360, -7.5, -180])]).toEqual([0, 0, 47, 24]);
  });

  it('are exact in every complex packing, for any part of the field', () => {
    const values = fc
      .constantFrom(0, 3, 4000, 2 ** 27)
      .chain((most) => fc.array(fc.nat(most), { minLength: 48, maxLength: 48 }));
    const options = fc.record({
      order: fc.constantFrom(0, 1, 2),
      missing: fc.constantFrom('bitmap', 'code'),
      groupLength: fc.integer({ min: 1, max: 9 }),
    });
    const gaps = fc.oneof(fc.constant([]), fc.subarray(RAMP, { maxLength: 40 }));
    fc.assert(
      fc.property(
        values,
        gaps,
        options,
        fc.subarray(LATS),
        fc.subarray(LONS),
        (whole, gaps: readonly number[], options, lats, lons) => {
          const field = whole.map((value, point) => (gaps.includes(point) ? null : value));
          const expected = lats.flatMap((lat) =>
            lons.map((lon) => ((field[(15 - lat) * 8 + lon - 120] ?? NaN) / 4 - 10) / 10),
          );
          expect([...readGrib(complex(field, options))[0].sample(lats, lons)]).toEqual(expected);
        },
      ),
      { seed: 1, numRuns: 1500 },
    );
  });

  it('are given for each message of a file, and each field of a message', () => {
    const twice = Buffer.concat([SIMPLE.subarray(0, -4), SIMPLE.subarray(16 + 21)]);
    twice.writeUInt32BE(twice.length, 12);
    expect(readAll(Buffer.concat([twice, SIMPLE]))).toEqual([RAMP, RAMP, RAMP]);
  });
});

it.each([undefined, 7, 'mean' as const])('reads the run and the window of member %s', (member) => {
  const packed = simplePacking(Float32Array.from(RAMP), 0, 0);
  const read = (header: GribHeader) =>
    readGrib(gribMessage({ ...header, member }, GRID, packed))[0];
  expect(read(HEADER)).toMatchObject({
    parameter: '0.1.8',
    runMs: HEADER.runMs,
    startHour: 9,
    endHour: 9,
  });
  expect(read({ ...HEADER, window: { startHour: 6, statistic: 'acc' } })).toMatchObject({
    startHour: 6,
    endHour: 9,
  });
});

it.each<[string, Buffer, RegExp]>([
  ['an empty file', Buffer.alloc(0), /empty/],
  ['an HTML page', Buffer.from('<!DOCTYPE html><html>Over rate limit</html>'), /HTML/],
  ['a truncated file', COMPLEX.subarray(0, -20), /cut off/],
  ['a truncated second message', Buffer.concat([SIMPLE, COMPLEX.subarray(0, 10)]), /cut off/],
  ['a wrong ending', Buffer.concat([SIMPLE.subarray(0, -1), Buffer.from('0')]), /7777/],
  ['GRIB 1', edited(SIMPLE, 0, 8, [1]), /edition 1/],
  ['a Lambert grid', edited(SIMPLE, 3, 13, [0, 30]), /grid template 3\.30/],
  ['rows that run west', edited(SIMPLE, 3, 72, [128]), /scan mode 128/],
  ['a scan mode that belies the corners', edited(SIMPLE, 3, 72, [64]), /corners/],
  ['a probability', edited(SIMPLE, 4, 8, [0, 9]), /product template 4\.9/],
  ['CCSDS packing', edited(SIMPLE, 5, 10, [0, 42]), /5\.42 \(CCSDS\)/],
  ['values wider than their section', edited(SIMPLE, 5, 20, [24]), /run past/],
  ['a predefined bitmap', edited(SIMPLE, 6, 6, [3]), /bitmap of kind 3/],
  [
    'more groups than there is room for',
    edited(COMPLEX, 5, 32, [255, 0, 0, 0]),
    /groups do not fit/,
  ],
  ['groups of the wrong length', edited(COMPLEX, 5, 43, [0, 0, 0, 9]), /hold 54 values, not 48/],
])('refuses %s by name', (_, bytes, cause) => {
  expect(() => readAll(bytes)).toThrow(cause);
});

it.each([
  ['simple', SIMPLE],
  ['complex', COMPLEX],
  [
    'bitmapped',
    complex(
      RAMP.map((point) => (point % 5 ? point : null)),
      { order: 1, missing: 'bitmap', groupLength: 4 },
    ),
  ],
])('survives damage to a %s message', (_, message) =>
  expectSurvivesMutations(message, readAll, 3000),
);
