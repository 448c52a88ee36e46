/* eslint-disable @typescript-eslint/no-unused-vars */
import type { Services } from '../services';
import type { Area, FileReader, RainFinder, StationFinder, StormFinder } from './area';

export const hazardsArea = (services: Services): Area => ({ sources: [] });

export const hazardReaders: Record<string, FileReader> = {};
