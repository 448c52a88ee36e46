import { agenciesFor } from '../agencies';
import { SCAN_EVERY_MS } from '../agencies/imagery/buckets';
import { himawariAgency } from '../agencies/imagery/himawari';
import type { Scenario } from '../agency';
import { LUZON_TYPHOON } from '../world';

export default {
  about: 'The typhoon, with two satellite frames missing 40 to 60 minutes ago',
  agencies: (startMs) => {
    const world = { startMs, cyclones: [LUZON_TYPHOON] };
    return [
      himawariAgency(world, ({ satellite, slotMs, segment }) => {
        const slotsAgo = Math.floor((startMs - slotMs) / SCAN_EVERY_MS);
        // One scan was never made, and the next lacks a segment.
        return satellite === 9 && slotsAgo !== 5 && !(slotsAgo === 4 && segment === 4);
      }),
      ...agenciesFor(world),
    ];
  },
} satisfies Scenario;
