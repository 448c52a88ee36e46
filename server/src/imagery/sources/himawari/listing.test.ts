import { expect, test } from 'vitest';

import { expectSurvivesMutations } from '../../../../../tests/support/mutations';
import { readListing } from './listing';

const listingOf = (...keys: string[]): Buffer =>
  Buffer.from(
    `<?xml version="1.0"?><ListBucketResult><KeyCount>${keys.length}</KeyCount>` +
      `${keys.map((key) => `<Contents><Key>${key}</Key></Contents>`).join('')}</ListBucketResult>`,
  );

test('a listing gives its keys', () => {
  expect(readListing(listingOf('a/1', 'a/2'))).toEqual(['a/1', 'a/2']);
  expect(readListing(listingOf())).toEqual([]);
});

test('another page, or half a listing, is not taken for an empty slot', () => {
  expect(() => readListing(Buffer.from('<html>Sign in</html>'))).toThrow('not an S3 listing');
  expect(() => readListing(listingOf('a/1', 'a/2').subarray(0, 100))).toThrow('cut off');
});

test('a damaged listing is read or refused', () =>
  expectSurvivesMutations(listingOf('a/1', 'a/2'), readListing));
