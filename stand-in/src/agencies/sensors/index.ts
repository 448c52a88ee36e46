/* eslint-disable @typescript-eslint/no-unused-vars */
import type { Agency } from '../../agency';
import type { World } from '../../world';

export const sensorAgencies = (world: World): Agency[] => [];
