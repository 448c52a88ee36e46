import type { Agency } from '../../agency';
import type { World } from '../../world';
import { himawariAgency } from './himawari';
import { radarAgencies } from './radar';
import { targetAgency } from './target';

export const imageryAgencies = (world: World): Agency[] => [
  himawariAgency(world),
  targetAgency(world),
  ...radarAgencies(world),
];
