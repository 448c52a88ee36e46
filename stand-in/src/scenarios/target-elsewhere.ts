import { agenciesFor } from '../agencies';
import { targetAgency, VOLCANO } from '../agencies/imagery/target';
import type { Scenario } from '../agency';
import { LUZON_TYPHOON } from '../world';

export default {
  about: "The typhoon, with the satellite's rapid scan aimed at Japan",
  agencies: (startMs) => {
    const world = { startMs, cyclones: [LUZON_TYPHOON] };
    return [targetAgency(world, { aimAt: () => VOLCANO }), ...agenciesFor(world)];
  },
} satisfies Scenario;
