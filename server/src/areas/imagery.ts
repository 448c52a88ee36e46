import { describeScan } from '../formats/himawari/describe';
import { readScan } from '../formats/himawari/scan';
import { RADAR_LAYERS } from '../products/radar/layers';
import { createCloseUps } from '../products/satellite/close-ups';
import { closeUpLayer, SATELLITE_LAYERS } from '../products/satellite/layers';
import type { Services } from '../services';
import { himawariSource } from '../sources/himawari/source';
import { describeMosaic } from '../sources/radar/describe';
import { readMosaic } from '../sources/radar/mosaic';
import { radarSource } from '../sources/radar/source';
import type { Area, FileReader, CycloneFinder } from './area';

export const imageryArea = (services: Services, cyclones: CycloneFinder): Area => {
  const closeUps = createCloseUps(services, cyclones);
  return {
    sources: [himawariSource(services, closeUps.catchUp), radarSource(services)],
    layers: () => [...SATELLITE_LAYERS, ...closeUps.cyclones().map(closeUpLayer), ...RADAR_LAYERS],
    start: closeUps.start,
    stop: closeUps.stop,
  };
};

export const imageryReaders: Record<string, FileReader> = {
  himawari: async (bytes, { at }) => describeScan(await readScan(bytes), at),
  radar: async (bytes, { at }) => describeMosaic(await readMosaic(bytes), at),
};
