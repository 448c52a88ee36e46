import { floorTo, HOUR_MS } from '@tfm/core/time';

import { agenciesFor } from '../agencies';
import { modelAgencies } from '../agencies/forecast/models';
import { gridOf, SLOT_MS, weatherOf } from '../agencies/forecast/weather';
import type { Scenario } from '../agency';

/** Of 31: 71%, the nearest that the ensemble can come, and shown as 70%. */
const WET_MEMBERS = 22;

export default {
  about: 'A 70% chance of rain everywhere in three hours, and dry before and after',
  agencies: (startMs) => {
    const world = { startMs, cyclones: [] };
    const wetSlotMs = floorTo(startMs + 3 * HOUR_MS, SLOT_MS);
    const [wet, dry] = [gridOf(() => 12), gridOf(() => 0)];
    return [
      ...modelAgencies({
        ...weatherOf(world),
        rainMm: (slotMs, member) => (slotMs === wetSlotMs && member < WET_MEMBERS ? wet : dry),
      }),
      ...agenciesFor(world),
    ];
  },
} satisfies Scenario;
