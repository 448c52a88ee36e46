import { floorTo, HOUR_MS } from '@tfm/core/time';

import { advisoryMessage, NO_WARNING, warningsAgency } from '../agencies/hazards/warnings-page';
import type { Scenario } from '../agency';
import calm from './calm';

const ADVISED = {
  ncrprsd: {
    kind: 'Thunderstorm',
    expected: 'Metro Manila(Marikina, Pasig, Quezon City) and Bulacan',
    occurring: 'Rizal(Antipolo, San Mateo, Rodriguez)',
  },
  visprsd: {
    kind: 'Rainfall',
    expected: '#Bohol',
    occurring: '#Cebu(CebuCity, MandaueCity and LapuLapuCity)',
  },
} as const;

export default {
  about: 'A thunderstorm advisory round Metro Manila, and a rainfall advisory for Cebu and Bohol',
  agencies: (startMs) => [
    warningsAgency((office, nowMs) => {
      if (office !== 'ncrprsd' && office !== 'visprsd') return [NO_WARNING];
      const issuedMs = floorTo(nowMs, HOUR_MS);
      return [NO_WARNING, advisoryMessage({ ...ADVISED[office], office, number: '1', issuedMs })];
    }),
    ...calm.agencies(startMs),
  ],
} satisfies Scenario;
