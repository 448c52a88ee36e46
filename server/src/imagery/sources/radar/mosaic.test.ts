import { writeMosaic } from '@tfm/stand-in/agencies/imagery/radar';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { expectSurvivesMutations } from '../../../../../tests/support/mutations';
import { describeMosaic } from './describe';
import { echoAt, readMosaic } from './mosaic';

/** The heaviest echo in the north-west corner, and the lightest inside a fringe in the south-east. */
const MOSAIC = await writeMosaic((x, y) => {
  if (x === 0 && y === 0) return 0xad59d5ff;
  if (x === 1019 && y === 1392) return 0x83f7e2ff;
  return x > 1000 && y > 1300 ? 0xffffffff : 0xffffff00;
});

test('colours become levels at their places, and the white fringe is dropped', async () => {
  const mosaic = await readMosaic(MOSAIC);
  expect(describeMosaic(mosaic).echoPixels).toBe(2);
  expect(echoAt(mosaic, 22.32, 115.97)).toBe(13);
  expect(echoAt(mosaic, 3.81, 129.51)).toBe(1);
  expect(echoAt(mosaic, 14, 121)).toBeNull();
});

test('a place off the mosaic does not wrap round to its other side', async () => {
  expect(echoAt(await readMosaic(MOSAIC), 22.33, 129.52)).toBeNull();
});

test.each([
  ['a web page', async () => Buffer.from('<html></html>'), 'not a PNG'],
  ['a truncated file', async () => MOSAIC.subarray(0, MOSAIC.length / 2), 'not a whole PNG'],
  ['another size', () => sharp(MOSAIC).resize(510).toBuffer(), 'its bounds are unknown'],
  ['a new palette', () => writeMosaic((x) => (x < 9 ? 0x123456ff : 0)), 'colours that are not'],
])('%s is refused by name', async (_, make, cause) => {
  await expect(readMosaic(await make())).rejects.toThrow(cause);
});

test('a damaged mosaic is read or refused', () => expectSurvivesMutations(MOSAIC, readMosaic, 100));
