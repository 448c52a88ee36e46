import { expect, it } from 'vitest';

import { expectSurvivesMutations } from '../../../../tests/support/mutations';
import { readInventory } from './inventory';

const INDEX = Buffer.from(
  [
    '1:0:d=2026111500:APCP:surface:0-3 hour acc fcst:ENS=+1',
    '2.1:700:d=2026111500:UGRD:10 m above ground:3 hour fcst:',
    '2.2:700:d=2026111500:VGRD:10 m above ground:3 hour fcst:',
    '3:1900:d=2026111500:PRMSL:mean sea level:3 hour fcst:',
    '',
  ].join('\r\n'),
);

it('ends each range where the next message starts, and leaves the last open', () => {
  const entries = readInventory(INDEX);
  expect(entries[0]).toMatchObject({ run: '2026111500', name: 'APCP:surface:0-3 hour acc fcst' });
  expect(entries.map(({ range }) => range)).toEqual([
    { first: 0, last: 699 },
    { first: 700, last: 1899 },
    { first: 700, last: 1899 },
    { first: 1900 },
  ]);
});

it.each(['', '<html>Page not found</html>', INDEX.toString().replace('1900', '19')])(
  'refuses %j',
  (text) => expect(() => readInventory(Buffer.from(text))).toThrow('not a GRIB index'),
);

it('survives damage', () => expectSurvivesMutations(INDEX, readInventory));
