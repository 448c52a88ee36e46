import { floorTo, MINUTE_MS } from '@tfm/core/time';

import { agenciesFor } from '../agencies';
import { isScanned, SCAN_EVERY_MS } from '../agencies/imagery/buckets';
import { himawariAgency } from '../agencies/imagery/himawari';
import type { Scenario } from '../agency';
import { LUZON_TYPHOON } from '../world';

export default {
  about: 'The typhoon, with only one satellite frame',
  agencies: (startMs) => {
    const world = { startMs, cyclones: [LUZON_TYPHOON] };
    const dueMs = floorTo(startMs - 13 * MINUTE_MS, SCAN_EVERY_MS);
    const onlyMs = isScanned(dueMs) ? dueMs : dueMs - SCAN_EVERY_MS;
    return [
      himawariAgency(world, ({ satellite, slotMs }) => satellite === 9 && slotMs === onlyMs),
      ...agenciesFor(world),
    ];
  },
} satisfies Scenario;
