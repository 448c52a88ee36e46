import { toIso } from '@tfm/core/time';

import { causeOf } from '../../../cause';
import { readScan, type Scan } from '../../../formats/himawari/scan';
import { BAND } from './requests';

export interface SegmentFile {
  slotMs: number;
  segment: number;
  bytes: Uint8Array;
}

/** Reads a full-disk segment, and refuses a file that is not the one that was asked for. */
export const readSegment = async ({ slotMs, segment, bytes }: SegmentFile): Promise<Scan> => {
  const scan = await readScan(bytes).catch((error: unknown) => {
    throw new Error(`segment ${segment} of ${toIso(slotMs)}: ${causeOf(error)}`, { cause: error });
  });
  const checks = [
    ['area', scan.area, 'FLDK'],
    ['band', scan.band, BAND],
    ['slot', toIso(scan.slotMs), toIso(slotMs)],
    ['segment', `${scan.segment}/${scan.segments}`, `${segment}/10`],
  ];
  for (const [what, held, asked] of checks) {
    if (held !== asked) throw new Error(`asked for ${what} ${asked}, but the file holds ${held}`);
  }
  return scan;
};
