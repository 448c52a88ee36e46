import { HOUR_MS } from '@tfm/core/time';

/** What sections 1 and 4 say of a field. */
export interface GribHeader {
  /** Left out for meteorology. */
  discipline?: number;
  /** Category and number. */
  parameter: readonly [number, number];
  /** The kind of surface, and its height. */
  level: readonly [number, number];
  runMs: number;
  hour: number;
  /** For a total or a mean that ends at `hour`. */
  window?: { startHour: number; statistic: 'acc' | 'ave' };
  /** Left out for a model that is no ensemble. */
  member?: number | 'mean';
}

/** Rows run from north to south. */
export interface GribGrid {
  north: number;
  west: number;
  stepDeg: number;
  columns: number;
  rows: number;
}

type Octets = [value: number, size: number];

/** Numbers end to end, a negative one as sign and magnitude. */
export const octets = (...numbers: (number | Octets)[]): Buffer =>
  Buffer.from(
    numbers.flatMap((number) => {
      const [value, size] = typeof number === 'number' ? [number, 1] : number;
      const bytes = Array.from(
        { length: size },
        (_, nth) => Math.floor(Math.abs(value) / 256 ** (size - 1 - nth)) % 256,
      );
      if (value < 0) bytes[0] |= 0x80;
      return bytes;
    }),
  );

export const section = (number: number, ...parts: Uint8Array[]): Buffer => {
  const bytes = Buffer.concat([Buffer.from([0, 0, 0, 0, number]), ...parts]);
  bytes.writeUInt32BE(bytes.length);
  return bytes;
};

const dateOctets = (timeMs: number): Buffer => {
  const date = new Date(timeMs);
  return octets(
    [date.getUTCFullYear(), 2],
    date.getUTCMonth() + 1,
    date.getUTCDate(),
    date.getUTCHours(),
    0,
    0,
  );
};

export const gridSection = ({ north, west, stepDeg, columns, rows }: GribGrid): Buffer => {
  const angle = (degrees: number): Octets => [Math.round(degrees * 1e6), 4];
  return section(
    3,
    octets(
      0,
      [columns * rows, 4],
      0,
      0,
      [0, 2],
      6,
      [0, 15],
      [columns, 4],
      [rows, 4],
      [0, 4],
      [0xffffffff, 4],
    ),
    octets(angle(north), angle(west), 48),
    octets(angle(north - (rows - 1) * stepDeg), angle(west + (columns - 1) * stepDeg)),
    octets(angle(stepDeg), angle(stepDeg), 0),
  );
};

const productSection = ({ parameter, level, runMs, hour, window, member }: GribHeader): Buffer => {
  const [instant, overWindow, ensemble] =
    member === undefined
      ? [0, 8, octets()]
      : member === 'mean'
        ? [2, 12, octets(0, 30)]
        : [1, 11, octets(member === 0 ? 1 : 3, member, 30)];
  return section(
    4,
    octets([0, 2], [window ? overWindow : instant, 2], ...parameter, 2, 0, 96, [0, 3]),
    octets(1, [window?.startHour ?? hour, 4], level[0], 0, [level[1], 4], 255, [0, 5]),
    ensemble,
    ...(window
      ? [
          dateOctets(runMs + hour * HOUR_MS),
          octets(
            1,
            [0, 4],
            window.statistic === 'acc' ? 1 : 0,
            2,
            1,
            [hour - window.startHour, 4],
            255,
            [0, 4],
          ),
        ]
      : []),
  );
};

export const floatOctets = (value: number): Buffer =>
  Buffer.from(Float32Array.of(value).buffer).swap32();

export const NO_BITMAP = section(6, octets(255));

const bitmapSection = (values: Float32Array): Buffer => {
  const bits = Buffer.alloc(Math.ceil(values.length / 8));
  values.forEach((value, point) => {
    if (!Number.isNaN(value)) bits[point >> 3] |= 0x80 >> (point & 7);
  });
  return section(6, octets(0), bits);
};

/** Sections 5 to 7 in simple packing: 16 bits a value, counted up from `least`. NaN is missing. */
export const simplePacking = (all: Float32Array, least: number, decimals: number): Buffer => {
  const values = all.includes(NaN) ? all.filter((value) => !Number.isNaN(value)) : all;
  const scale = 10 ** decimals;
  const packed = new Uint16Array(values.length);
  for (let point = 0; point < values.length; point += 1) {
    packed[point] = Math.min(0xffff, Math.max(0, (values[point] - least) * scale + 0.5));
  }
  return Buffer.concat([
    section(
      5,
      octets([values.length, 4], [0, 2]),
      floatOctets(least * scale),
      octets([0, 2], [decimals, 2], 16, 0),
    ),
    values === all ? NO_BITMAP : bitmapSection(all),
    section(7, Buffer.from(packed.buffer).swap16()),
  ]);
};

/** A GRIB2 message, from its section 3 and its sections 5 to 7. */
export const gribMessage = (header: GribHeader, grid: Uint8Array, packed: Uint8Array): Buffer => {
  const message = Buffer.concat([
    Buffer.from('GRIB'),
    octets([0, 2], header.discipline ?? 0, 2, [0, 8]),
    section(1, octets([7, 2], [0, 2], 2, 1, 1), dateOctets(header.runMs), octets(0, 1)),
    grid,
    productSection(header),
    packed,
    Buffer.from('7777'),
  ]);
  message.writeUInt32BE(message.length, 12);
  return message;
};
