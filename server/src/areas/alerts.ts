/* eslint-disable @typescript-eslint/no-unused-vars */
import type { Services } from '../services';
import type { Area, FileReader, RainFinder, StationFinder, StormFinder } from './area';

export const alertsArea = (services: Services, rain: RainFinder): Area => ({ sources: [] });
