import { readAskedScan } from '../../../formats/himawari/asked';
import type { Scan } from '../../../formats/himawari/scan';
import { BAND } from './requests';

export interface SegmentFile {
  slotMs: number;
  segment: number;
  bytes: Uint8Array;
}

export const readSegment = ({ slotMs, segment, bytes }: SegmentFile): Promise<Scan> =>
  readAskedScan(bytes, { area: 'FLDK', band: BAND, slotMs, segment, segments: 10 });
