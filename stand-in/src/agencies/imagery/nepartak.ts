import { recordedFile } from '../../recorded';
import type { SegmentId } from './buckets';
import { packJoined, unpackFirstStream } from './bzip2';
import { ERROR_COUNT, FULL_DISK, writeSegment } from './hsd';

export const NEPARTAK_FILE = 'imagery/himawari-hsd/HS_H08_20160706_0800_B13_R302_R20_S0101.DAT.bz2';
export const NEPARTAK_SLOT_MS = Date.parse('2016-07-06T08:00:00Z');

/** Gives the scan's column or row to show at an offset from its corner; outside it for none. */
export type Spread = (offset: number, size: number) => number;

const blockOf = (file: Buffer, number: number): Buffer => {
  let at = 0;
  while (file[at] !== number) at += file.readUInt16LE(at + 1);
  return file.subarray(at, at + file.readUInt16LE(at + 1));
};

/** A real-size full-disk segment, not yet packed, with the recorded scan at its true place. */
export const unpackedNepartakSegment = async (
  id: SegmentId,
  spread: Spread = (offset) => offset,
): Promise<Buffer> => {
  const scan = await unpackFirstStream(recordedFile(NEPARTAK_FILE));
  const [width, height] = [5, 7].map((at) => blockOf(scan, 2).readUInt16LE(at));
  const dataStart = blockOf(scan, 1).readUInt32LE(70);
  const { view, columns, segmentLines } = FULL_DISK;
  const left = view.nadirColumn - blockOf(scan, 3).readFloatLE(19);
  const top = view.nadirLine - blockOf(scan, 3).readFloatLE(23) - (id.segment - 1) * segmentLines;

  const counts = new Uint16Array(columns * segmentLines).fill(ERROR_COUNT);
  for (let row = 0; row < segmentLines; row += 1) {
    const y = spread(row - top, height);
    if (y < 0 || y >= height) continue;
    for (let column = 0; column < columns; column += 1) {
      const x = spread(column - left, width);
      if (x < 0 || x >= width) continue;
      counts[row * columns + column] = scan.readUInt16LE(dataStart + 2 * (y * width + x));
    }
  }
  return writeSegment({ ...id, instrument: FULL_DISK, counts, calibrationBlock: blockOf(scan, 5) });
};

export const nepartakSegment = async (id: SegmentId): Promise<Buffer> =>
  packJoined(await unpackedNepartakSegment(id));
