import type { ColorScale } from '@tfm/core/raster/scale';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { decodePalettePng, encodePalettePng } from './palette-png';

/** Index `n` is drawn with a red of `n` and an alpha of `255 - n`. */
const SCALE: ColorScale = {
  classes: Array.from({ length: 255 }, (_, i) => ({
    from: i,
    color: `#${(i + 1).toString(16).padStart(2, '0')}0000`,
    alpha: 254 - i,
  })),
  noData: { color: '#000000', alpha: 255 },
};

const pictures = fc
  .tuple(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 12 }))
  .chain(([width, height]) =>
    fc
      .uint8Array({ minLength: width * height, maxLength: width * height })
      .map((indices) => ({ width, height, indices })),
  );

test.each(['flat', 'textured'] as const)('libpng and we read a %s picture back', (grain) =>
  fc.assert(
    fc.asyncProperty(pictures, async (picture) => {
      const png = encodePalettePng(picture, picture.indices, SCALE, grain);
      const rgba = [...picture.indices].flatMap((index) => [index, 0, 0, 255 - index]);
      expect([...(await sharp(png).raw().toBuffer())]).toEqual(rgba);
      expect(decodePalettePng(png)).toEqual(picture);
    }),
    { seed: 1, numRuns: 50 },
  ),
);
