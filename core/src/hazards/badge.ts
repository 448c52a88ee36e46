import { highestSignal, isThreat } from '../cyclones/state';
import type { Cyclone } from '../schemas/cyclones';
import type { HazardLevel } from '../schemas/hazards';
import { type HazardStanding, LEVEL_RANK, worstLevel } from './standing';

type WorstInForce =
  | { kind: 'areas' | 'cyclone'; level: HazardLevel }
  | { kind: 'signal'; level: HazardLevel; signal: number }
  | { kind: 'unknown' };

/** Only to choose a colour: PAGASA's signals have numbers, not levels. */
const levelOfSignal = (signal: number): HazardLevel =>
  signal >= 4 ? 'high' : signal === 3 ? 'moderate' : 'low';

/** The one thing that the Hazards tab's badge says; null if all is known to be clear. */
export const worstInForce = (
  areas: HazardStanding,
  cyclones: { cyclones: readonly Cyclone[]; isUnknown: boolean },
): WorstInForce | null => {
  const level = worstLevel(areas.inForce);
  const signal = Math.max(0, ...cyclones.cyclones.map(highestSignal));
  if (signal > 0 && (!level || LEVEL_RANK[levelOfSignal(signal)] > LEVEL_RANK[level])) {
    return { kind: 'signal', level: levelOfSignal(signal), signal };
  }
  if (level) return { kind: 'areas', level };
  if (cyclones.cyclones.some(isThreat)) return { kind: 'cyclone', level: 'low' };
  return cyclones.isUnknown || areas.unknownSources.length > 0 ? { kind: 'unknown' } : null;
};
