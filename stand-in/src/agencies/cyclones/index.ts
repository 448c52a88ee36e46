/* eslint-disable @typescript-eslint/no-unused-vars */
import type { Agency } from '../../agency';
import type { World } from '../../world';

export const cycloneAgencies = (world: World): Agency[] => [];
