import {
  type GribHeader,
  gribMessage,
  gridSection,
  simplePacking,
} from '@tfm/stand-in/agencies/forecast/grib-writer';
import { describe, expect, it } from 'vitest';

import { cellAt, MODEL_POINTS } from '../../model-grid';
import { readField, reduceBlock } from './read-fields';

const runMs = Date.parse('2026-11-15T00:00Z');

describe('a fetched field', () => {
  const read = (changes: Partial<GribHeader>, west = 120) =>
    readField({
      wanted: { variable: 'rainMm', runMs, hour: 12 },
      bytes: gribMessage(
        {
          parameter: [1, 8],
          level: [1, 0],
          runMs,
          hour: 12,
          window: { startHour: 6, statistic: 'acc' },
          ...changes,
        },
        gridSection({ north: 15, west, stepDeg: 1, columns: 2, rows: 2 }),
        simplePacking(Float32Array.of(1, 2, 3, 4), 0, 0),
      ),
    });

  it('is placed by its own grid, and is missing where that does not reach', () => {
    const values = read({});
    const places = [
      { lat: 15, lon: 121 },
      { lat: 14, lon: 120 },
      { lat: 7, lon: 125 },
    ];
    expect(places.map((place) => values[cellAt(place)])).toEqual([2, 3, NaN]);
  });

  it.each<[Partial<GribHeader>, string]>([
    [{ parameter: [1, 10] }, 'parameter 0.1.10'],
    [{ runMs: runMs - 6 * 3_600_000 }, 'the run of 2026-11-14T18:00'],
    [{ hour: 9 }, 'hours 6 to 9'],
    [{ window: { startHour: 0, statistic: 'acc' } }, 'hours 0 to 12'],
  ])('is refused when it is %j', (changes, got) => {
    expect(() => read(changes)).toThrow(`asked for APCP:surface:6-12 hour acc fcst and got ${got}`);
  });

  it('is refused when it is for another part of the world', () => {
    expect(() => read({}, 76)).toThrow('nothing for the Philippines');
  });
});

it("takes the first slot's share out of six-hour totals and means", () => {
  const flat = (value: number) => new Float32Array(MODEL_POINTS).fill(value);
  const slots = reduceBlock({
    runMs,
    hour: 6,
    rainMm: [
      [flat(2), flat(7)],
      [flat(4), null],
      [null, flat(50)],
    ],
    cloudPct: [flat(20), flat(50)],
    air: [{}, {}],
  });
  expect(
    slots.map(({ members, rain, cloudPct }) => [members, rain?.meanMm[0], cloudPct?.[0]]),
  ).toEqual([
    [2, 3, 20],
    [1, 5, 80],
  ]);
});
