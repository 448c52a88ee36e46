import { cutStation, type StationCut } from '../../products/radar/cut';
import { RADAR_STATIONS } from '../../products/radar/stations';
import {
  cutCloseUps as cutDetail,
  paintSlot,
  type SlotPictures,
} from '../../products/satellite/paint';
import { thermalImageOf } from '../../products/satellite/thermal-image';
import { readSegment, type SegmentFile } from '../../sources/himawari/segments';
import { readMosaic } from '../../sources/radar/mosaic';
import { noteSpentBytes } from '../../spent-bytes';

/** Three unpacked segments, and the pictures made of them. */
const BYTES_SPENT_PER_SLOT = 50 * 2 ** 20;
/** An unpacked detail picture or radar mosaic, and its cuts. */
const BYTES_SPENT_PER_CUT = 16 * 2 ** 20;

export const cutCloseUps: typeof cutDetail = (job) => {
  noteSpentBytes(BYTES_SPENT_PER_CUT);
  return cutDetail(job);
};

export const paintSegments = async (files: SegmentFile[]): Promise<SlotPictures> => {
  noteSpentBytes(BYTES_SPENT_PER_SLOT);
  const scans = await Promise.all(files.map(readSegment));
  return paintSlot(thermalImageOf(scans));
};

export const checkSegment = async (file: SegmentFile): Promise<void> => {
  await readSegment(file);
};

export const cutMosaic = async (bytes: Uint8Array): Promise<StationCut[]> => {
  noteSpentBytes(BYTES_SPENT_PER_CUT);
  const mosaic = await readMosaic(bytes);
  return RADAR_STATIONS.map((station) => cutStation(mosaic, station));
};
