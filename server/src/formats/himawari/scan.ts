import { unpackBzip2 } from '../bzip2';
import { readScanHeader, type ScanHeader } from './header';

/** An infrared segment of the full disk unpacks to 6.05 MB. */
const MAX_UNPACKED_BYTES = 8_000_000;

/** One file of Himawari Standard Data: a segment of the full disk, or a whole small scan. */
export interface Scan extends ScanHeader {
  /** Rows from north to south, each from west to east. */
  counts: Uint16Array;
}

export const readUnpackedScan = (file: Buffer): Scan => {
  const header = readScanHeader(file);
  // Copied, since the header's length is odd and a typed array must be aligned.
  const counts = new Uint16Array(header.columns * header.lines);
  file.copy(new Uint8Array(counts.buffer), 0, header.headerBytes);
  return { ...header, counts };
};

/** Reads a `.DAT.bz2` file. */
export const readScan = async (bytes: Uint8Array): Promise<Scan> =>
  readUnpackedScan(await unpackBzip2(bytes, MAX_UNPACKED_BYTES));
