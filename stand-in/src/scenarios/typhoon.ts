import { agenciesFor } from '../agencies';
import type { Scenario } from '../agency';
import { LUZON_TYPHOON } from '../world';

export default {
  about: 'A typhoon nears Luzon',
  agencies: (startMs) => agenciesFor({ startMs, cyclones: [LUZON_TYPHOON] }),
} satisfies Scenario;
