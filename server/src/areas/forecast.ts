/* eslint-disable @typescript-eslint/no-unused-vars */
import type { Services } from '../services';
import type { Area, FileReader, RainFinder, StationFinder, StormFinder } from './area';

export const forecastArea = (services: Services, stations: StationFinder): Area & RainFinder => ({
  sources: [],
  rainOutlook: () => null,
});

export const forecastReaders: Record<string, FileReader> = {};
