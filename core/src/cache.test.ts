import fc from 'fast-check';
import { expect, test } from 'vitest';

import { keysToEvict, totalBytes } from './cache';

const entriesOf = (rows: [bytes: number, usedS: number, essential: boolean][]) =>
  rows.map(([bytes, usedS, essential], index) => {
    const time = new Date(usedS * 1000).toISOString();
    return { key: `${index}`, bytes, essential, fetchedAt: time, lastUsedAt: time };
  });

test('frames go least recently used first, and essentials last however old', () => {
  const entries = entriesOf([
    [10, 1, true],
    [10, 9, false],
    [10, 5, false],
  ]);
  expect([30, 29, 10, 9].map((limit) => keysToEvict(entries, limit))).toEqual([
    [],
    ['2'],
    ['2', '1'],
    ['2', '1', '0'],
  ]);
});

test('what is left always fits, and no more is removed than that takes', () => {
  const rows = fc.array(fc.tuple(fc.integer({ min: 1, max: 500 }), fc.nat(100), fc.boolean()));
  fc.assert(
    fc.property(rows, fc.nat(2000), (given, limit) => {
      const entries = entriesOf(given);
      const left = (gone: string[]) => totalBytes(entries.filter(({ key }) => !gone.includes(key)));
      const gone = keysToEvict(entries, limit);
      expect(left(gone)).toBeLessThanOrEqual(limit);
      if (gone.length > 0) expect(left(gone.slice(0, -1))).toBeGreaterThan(limit);
    }),
    { seed: 1 },
  );
});
