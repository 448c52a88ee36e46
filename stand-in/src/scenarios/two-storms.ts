import { agenciesFor } from '../agencies';
import type { Scenario } from '../agency';
import { LUZON_TYPHOON, PACIFIC_STORM } from '../world';

export default {
  about: 'The typhoon, and a second storm far out at sea',
  agencies: (startMs) => agenciesFor({ startMs, cyclones: [LUZON_TYPHOON, PACIFIC_STORM] }),
} satisfies Scenario;
