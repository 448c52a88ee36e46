import type { Cyclone } from '../schemas/cyclones';
import { isSignal } from '../warnings/products';
import {
  type HeldWarnings,
  leadingEntries,
  signalIn,
  standingIn,
  type Town,
  type TownWarning,
} from '../warnings/standing';

export interface CycloneStanding {
  /** 1 to 5; 0 if the town is known to have none from this cyclone; null if that is not known. */
  signal: number | null;
  /** One for each line: its signal, any that may also be its own, and then surge. */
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
    const entries = leadingEntries(standing).sort(
      (a, b) => Number(isSignal(b.warning)) - Number(isSignal(a.warning)),
    );
    return { signal: signal === 0 && !isSpared ? null : signal, entries };
  };
};

/** A signal that is not known may be any, so it comes before a place that is known to have none. */
const weightOf = (standing: CycloneStanding | null): number =>
  standing ? (standing.signal ?? 0.5) : -1;

export const highestSignalFirst = (a: CycloneStanding | null, b: CycloneStanding | null): number =>
  weightOf(b) - weightOf(a);
