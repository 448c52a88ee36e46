import { cutStation, type StationCut } from './radar/cut';
import { RADAR_STATIONS } from './radar/stations';
import { paintSlot, type SlotPictures } from './satellite/paint';
import { thermalImageOf } from './satellite/thermal-image';
import { readSegment, type SegmentFile } from './sources/himawari/segments';
import { readMosaic } from './sources/radar/mosaic';

export { cutCloseUps } from './satellite/paint';
export { readListing } from './sources/himawari/listing';

export const paintSegments = async (files: SegmentFile[]): Promise<SlotPictures> => {
  const scans = await Promise.all(files.map(readSegment));
  return paintSlot(thermalImageOf(scans));
};

export const checkSegment = async (file: SegmentFile): Promise<void> => {
  await readSegment(file);
};

export const cutMosaic = async (bytes: Uint8Array): Promise<StationCut[]> => {
  const mosaic = await readMosaic(bytes);
  return RADAR_STATIONS.map((station) => cutStation(mosaic, station));
};

declare module '../workers/pool' {
  interface TaskGroups {
    imagery: typeof import('./tasks');
  }
}
