/* eslint-disable @typescript-eslint/no-unused-vars */
import type { Services } from '../services';
import type { Area, FileReader, RainFinder, StationFinder, StormFinder } from './area';

export const imageryArea = (services: Services, storms: StormFinder): Area => ({ sources: [] });

export const imageryReaders: Record<string, FileReader> = {};
