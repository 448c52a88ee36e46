import { expect, test } from 'vitest';

import { expectSurvivesMutations } from '../../../../../tests/support/mutations';
import { readTimeline } from './timeline';

const indexOf = (...stamps: string[]): Buffer =>
  Buffer.from(
    JSON.stringify({
      rainfall_estimate: stamps.map((stamp) => ({ url: `https://a.invalid/mosaic_${stamp}.png` })),
    }),
  );

test('times are Philippine and newest first, even where the random ending is digits', () => {
  const links = readTimeline(indexOf('20260101074500abcd', '202601010800001234'));
  expect(links.map(({ timeMs }) => new Date(timeMs).toISOString())).toEqual([
    '2026-01-01T00:00:00.000Z',
    '2025-12-31T23:45:00.000Z',
  ]);
});

test.each([
  ['an empty body', Buffer.from(' \n'), 'SOURCE_HEADERS'],
  ['a web page', Buffer.from('<html></html>'), 'not JSON'],
  ['other JSON', Buffer.from('{"reflectivity":[]}'), 'no list of rainfall_estimate'],
  ['an impossible time', indexOf('20261301074500abcd'), 'no time in its name'],
])('%s is refused by name', (_, bytes, cause) => {
  expect(() => readTimeline(bytes)).toThrow(cause);
});

test('a damaged index is read or refused', () =>
  expectSurvivesMutations(indexOf('20260101074500abcd'), readTimeline));
