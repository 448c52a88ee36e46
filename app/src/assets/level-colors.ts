import type { HazardLevel } from '@tfm/core/schemas/hazards';

import type { ColorName } from './theme';

/** PAGASA's warning colours, with the ink that can be read on each. */
export const LEVEL_COLORS: Record<HazardLevel, { fill: ColorName; ink: ColorName }> = {
  low: { fill: 'yellow', ink: 'black' },
  moderate: { fill: 'orange', ink: 'black' },
  high: { fill: 'red', ink: 'white' },
};
