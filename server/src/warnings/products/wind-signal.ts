import type { Cyclone } from '@tfm/core/schemas/cyclones';
import { signalLevel } from '@tfm/core/warnings/levels';

import type { Issued } from '../lifetime';
import { issuedIn } from './bulletin';

/** One for each level that a storm has raised, highest first. */
export const windSignalWarnings = (cyclone: Cyclone): Issued['warning'][] =>
  (cyclone.signals ?? []).map(({ level, areas, townIds = [], unmatched = [], ...others }) => ({
    id: `${cyclone.newsId}-signal-${level}`,
    product: 'wind-signal',
    ...signalLevel(level),
    ...issuedIn(cyclone, cyclone.signalsIssuedAt),
    townIds,
    unmatched,
    ...others,
    text: areas
      .map(({ islandGroup, text }) => (islandGroup ? `${islandGroup}: ${text}` : text))
      .join('\n'),
    signal: level,
  }));
