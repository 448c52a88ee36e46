import type { Agency } from '../../agency';
import type { World } from '../../world';
import { himawariAgency } from './himawari';
import { radarAgencies } from './radar';

export const imageryAgencies = (world: World): Agency[] => [
  himawariAgency(world),
  ...radarAgencies(world),
];
