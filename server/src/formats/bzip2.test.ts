import { packJoined } from '@tfm/stand-in/agencies/imagery/bzip2';
import { expect, test } from 'vitest';

import { expectSurvivesMutations } from '../../../tests/support/mutations';
import { unpackBzip2 } from './bzip2';

const PLAIN = Buffer.from(Array.from({ length: 3000 }, (_, i) => (i * i) % 9973).join());
const JOINED = await packJoined(PLAIN, 4000);

test('a file of joined streams is read whole', async () => {
  expect(JOINED.toString('latin1').match(/BZh91AY&SY/g)).toHaveLength(4);
  expect(await unpackBzip2(JOINED, PLAIN.length)).toEqual(PLAIN);
});

test('the limit holds over all streams together', async () => {
  await expect(unpackBzip2(JOINED, PLAIN.length - 1)).rejects.toThrow('unpacks to more than');
  await expect(unpackBzip2(JOINED, 8000)).rejects.toThrow('unpacks to more than');
});

test('a small file that would unpack to a gigabyte is refused', async () => {
  const megabyte = await packJoined(new Uint8Array(2 ** 20));
  const bomb = Buffer.concat(Array(1000).fill(megabyte));
  await expect(unpackBzip2(bomb, 8_000_000)).rejects.toThrow('more than 8000000 bytes');
});

test.each([
  ['a truncated file', JOINED.subarray(0, -20), 'is cut off'],
  ['the first bytes of a file', JOINED.subarray(0, 7), 'is cut off'],
  ['a changed byte', JOINED.map((byte, at) => (at === 900 ? ~byte : byte)), 'is damaged'],
  ['a web page', Buffer.from('\ufeff\n<!DOCTYPE html><html></html>'), 'an HTML or XML page'],
  ['an empty file', Buffer.alloc(0), 'not a bzip2 file'],
])('%s is refused by name', async (_, bytes, cause) => {
  await expect(unpackBzip2(bytes, 1e6)).rejects.toThrow(cause);
});

test('damage never gives other bytes of the same length', () =>
  expectSurvivesMutations(JOINED, async (bytes) => {
    const read = await unpackBzip2(bytes, 1e6);
    if (read.length === PLAIN.length && !read.equals(PLAIN)) throw new TypeError('misread');
  }));
