import { floorTo, MINUTE_MS } from '@tfm/core/time';

import { agenciesFor } from '../agencies';
import { isScanned, SLOT_MS } from '../agencies/imagery/buckets';
import { himawariAgency } from '../agencies/imagery/himawari';
import type { Scenario } from '../agency';
import { LUZON_TYPHOON } from '../world';

export default {
  about: 'The typhoon, with only one satellite frame',
  agencies: (startMs) => {
    const world = { startMs, storms: [LUZON_TYPHOON] };
    const dueMs = floorTo(startMs - 13 * MINUTE_MS, SLOT_MS);
    const onlyMs = isScanned(dueMs) ? dueMs : dueMs - SLOT_MS;
    return [
      himawariAgency(world, ({ satellite, slotMs }) => satellite === 9 && slotMs === onlyMs),
      ...agenciesFor(world),
    ];
  },
} satisfies Scenario;
