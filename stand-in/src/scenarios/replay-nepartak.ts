import { himawariBuckets } from '../agencies/imagery/buckets';
import { NEPARTAK_SLOT_MS, nepartakSegment } from '../agencies/imagery/nepartak';
import type { Scenario } from '../agency';

export default {
  about: 'The real scan of Typhoon Nepartak on 6 July 2016, from the recorded feeds',
  clockStart: '2016-07-06T08:15:00Z',
  agencies: () => [
    himawariBuckets({
      has: ({ satellite, slotMs }) => satellite === 8 && slotMs === NEPARTAK_SLOT_MS,
      file: (id) => nepartakSegment(id),
    }),
  ],
} satisfies Scenario;
