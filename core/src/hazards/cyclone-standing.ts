import type { Cyclone } from '../schemas/cyclones';
import {
  entriesOf,
  type HeldWarnings,
  signalIn,
  standingIn,
  type Town,
  type TownWarning,
} from '../warnings/standing';

export interface CycloneStanding {
  /** 1 to 5; 0 if the town is known to have none from this cyclone; null if that is not known. */
  signal: number | null;
  /** Its signal, any that may also be its own, and surge. */
  entries: TownWarning[];
}

/** What one cyclone's bulletin puts each town under. */
export const standingsUnder = (
  cyclone: Pick<Cyclone, 'id' | 'signals'>,
  held: HeldWarnings,
  nowMs: number,
): ((town: Town) => CycloneStanding) => {
  const own = { ...held, warnings: held.warnings.filter((w) => w.typhoonId === cyclone.id) };
  return (town) => {
    const standing = standingIn(own, town, nowMs);
    const signal = signalIn(standing);
    // The cyclone and the warnings are fetched apart, so "none" needs the word of both.
    const isSpared = cyclone.signals?.every(({ townIds }) => townIds?.includes(town.id) === false);
    return { signal: signal === 0 && !isSpared ? null : signal, entries: entriesOf(standing) };
  };
};
