/* eslint-disable @typescript-eslint/no-unused-vars */
import type { Services } from '../services';
import type { Area, FileReader, RainFinder, StationFinder, StormFinder } from './area';

export const cyclonesArea = (services: Services): Area & StormFinder => ({
  sources: [],
  activeStorms: () => [],
});

export const cycloneReaders: Record<string, FileReader> = {};
