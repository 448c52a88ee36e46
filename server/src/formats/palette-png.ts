import { constants, crc32, deflateSync } from 'node:zlib';

import type { ColorScale } from '@tfm/core/raster/scale';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const CLEAR = { color: '#000000', alpha: 0 };

const chunk = (type: string, data: Uint8Array): Buffer => {
  const bytes = Buffer.alloc(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4, 'latin1');
  bytes.set(data, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), data.length + 8);
  return bytes;
};

/**
 * An 8-bit palette PNG whose pixel values are exactly `indices`. Image libraries choose a palette
 * of their own, which would lose the meaning of the index. `tRNS` lists every entry, so that the
 * app can rewrite the alpha in place.
 */
export const encodePalettePng = (
  { width, height }: { width: number; height: number },
  indices: Uint8Array,
  scale: ColorScale,
): Buffer => {
  const palette = [scale.noData ?? CLEAR, ...scale.classes];
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 3, 0, 0, 0]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  const rows = new Uint8Array((width + 1) * height);
  for (let y = 0; y < height; y += 1) {
    rows.set(indices.subarray(y * width, (y + 1) * width), y * (width + 1) + 1);
  }
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', header),
    chunk('PLTE', Buffer.from(palette.map(({ color }) => color.slice(1)).join(''), 'hex')),
    chunk(
      'tRNS',
      Uint8Array.from(palette, ({ alpha }) => alpha),
    ),
    chunk('IDAT', deflateSync(rows, { level: constants.Z_DEFAULT_COMPRESSION })),
    chunk('IEND', new Uint8Array()),
  ]);
};
