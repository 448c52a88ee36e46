/* eslint-disable @typescript-eslint/no-unused-vars */
import type { Services } from '../services';
import type { Area, FileReader, RainFinder, StationFinder, StormFinder } from './area';

export const sensorsArea = (services: Services): Area & StationFinder => ({
  sources: [],
  currentNear: () => null,
  stationsVersion: () => 0,
});

export const sensorReaders: Record<string, FileReader> = {};
