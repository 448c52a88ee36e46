import type { Cyclone } from '@tfm/core/schemas/cyclones';

import type { Issued } from '../lifetime';
import { issuedIn } from './bulletin';

/** One for each sentence of a storm's bulletin that names coasts at risk. */
export const stormSurgeWarnings = (cyclone: Cyclone): Issued['warning'][] =>
  (cyclone.stormSurge ?? []).map((surge, index) => ({
    id: `${cyclone.newsId}-surge-${index + 1}`,
    product: 'storm-surge',
    label: 'Storm surge warning',
    ...issuedIn(cyclone),
    ...surge,
  }));
