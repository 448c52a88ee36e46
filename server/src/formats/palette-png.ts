import { constants, crc32, deflateSync, inflateSync } from 'node:zlib';

import type { ColorScale } from '@tfm/core/raster/scale';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const CLEAR = { color: '#000000', alpha: 0 };

const EFFORTS = {
  small: { level: constants.Z_DEFAULT_COMPRESSION },
  /** For a picture that is only stored. */
  fast: { strategy: constants.Z_RLE },
};
export type Effort = keyof typeof EFFORTS;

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
  effort: Effort = 'small',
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
    chunk('IDAT', deflateSync(rows, EFFORTS[effort])),
    chunk('IEND', new Uint8Array()),
  ]);
};

/** The size and indices of a picture from `encodePalettePng`. It reads no other PNG. */
export const decodePalettePng = (
  png: Uint8Array,
): { width: number; height: number; indices: Uint8Array } => {
  const file = Buffer.from(png.buffer, png.byteOffset, png.length);
  const [width, height] = [file.readUInt32BE(16), file.readUInt32BE(20)];
  let at = SIGNATURE.length;
  while (file.toString('latin1', at + 4, at + 8) !== 'IDAT') at += file.readUInt32BE(at) + 12;
  const rows = inflateSync(file.subarray(at + 8, at + 8 + file.readUInt32BE(at)));
  const indices = new Uint8Array(width * height);
  for (let y = 0; y < height; y += 1) {
    indices.set(rows.subarray(y * (width + 1) + 1, (y + 1) * (width + 1)), y * width);
  }
  return { width, height, indices };
};
