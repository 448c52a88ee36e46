/** One section of a message. Octets are numbered from 1, as in the WMO's templates. */
export interface Section {
  /** Its bytes and whatever follows them in the message, so that a 32-bit read may overhang. */
  view: DataView;
  length: number;
  unsigned(octet: number, size?: number): number;
  /** GRIB writes negative numbers as sign and magnitude, not two's complement. */
  signed(octet: number, size: number): number;
  float(octet: number): number;
}

export const damaged = (what: string): Error => new Error(`the GRIB message is damaged: ${what}`);

export const unsupported = (what: string): Error => new Error(`GRIB ${what} is not supported`);

export const sectionAt = (message: Uint8Array, start: number, length: number): Section => {
  const view = new DataView(message.buffer, message.byteOffset + start, message.length - start);
  const need = (octet: number, size: number): void => {
    if (octet + size - 1 > length) throw damaged(`section ${view.getUint8(4)} is too short`);
  };
  const unsigned = (octet: number, size = 1): number => {
    need(octet, size);
    let value = 0;
    for (let at = octet - 1; at < octet - 1 + size; at += 1)
      value = value * 256 + view.getUint8(at);
    return value;
  };
  return {
    view,
    length,
    unsigned,
    signed: (octet, size) => {
      const sign = 2 ** (8 * size - 1);
      const value = unsigned(octet, size);
      return value >= sign ? sign - value : value;
    },
    float: (octet) => {
      need(octet, 4);
      return view.getFloat32(octet - 1);
    },
  };
};

/** The widest number that one 32-bit read holds wherever in a byte it starts. */
export const ONE_READ_BITS = 25;
export const WIDEST_BITS = 31;

/** An unsigned number of 0 to 31 bits, at a bit offset. */
export const bitsAt = (view: DataView, bit: number, width: number): number => {
  if (width === 0) return 0;
  const head = view.getInt32(bit >>> 3) << (bit & 7);
  const tail = width > ONE_READ_BITS ? view.getUint8((bit >>> 3) + 4) >>> (8 - (bit & 7)) : 0;
  return (head | tail) >>> (32 - width);
};
