import { cutStation, type StationCut } from '../../products/radar/cut';
import { RADAR_STATIONS } from '../../products/radar/stations';
import { paintSlot, type SlotPictures } from '../../products/satellite/paint';
import { thermalImageOf } from '../../products/satellite/thermal-image';
import { readSegment, type SegmentFile } from '../../sources/himawari/segments';
import { readMosaic } from '../../sources/radar/mosaic';

export { cutCloseUps } from '../../products/satellite/paint';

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
