import { agenciesFor } from '../agencies';
import { radarAgencies } from '../agencies/imagery/radar';
import type { Scenario } from '../agency';
import { LUZON_TYPHOON } from '../world';

const SITE_HEADERS = ['x-requested-with', 'origin', 'referer'];

export default {
  about: "The typhoon, with a radar index that is empty without the headers of PAGASA's own site",
  agencies: (startMs) => {
    const world = { startMs, cyclones: [LUZON_TYPHOON] };
    return [
      ...radarAgencies(world, ({ headers }) => SITE_HEADERS.every((name) => headers[name])),
      ...agenciesFor(world),
    ];
  },
} satisfies Scenario;
