import type { City } from '../schemas/cities';
import type { HazardArea, HazardLevel } from '../schemas/hazards';
import { FLOOD_ADVISORIES } from '../warnings/products';
import { HAZARD_SOURCE_IDS, sourcesCovering } from './sources';

export const LEVEL_RANK: Record<HazardLevel, number> = { low: 1, moderate: 2, high: 3 };

/** What can be said at one time. Only both lists empty means all clear. */
export interface HazardStanding {
  inForce: HazardArea[];
  /** Sources that may have issued something that `inForce` lacks. */
  unknownSources: string[];
}

interface HeldCopy {
  areas: readonly HazardArea[];
  unreadSources: readonly string[];
  isFresh: boolean;
}

/** Judges a copy of the list by the clock. A warning that runs out on it may have been renewed. */
export const standingAt = (copy: HeldCopy, nowMs: number): HazardStanding => {
  const unknown = new Set(copy.isFresh ? copy.unreadSources : HAZARD_SOURCE_IDS);
  const inForce = copy.areas.filter(({ validTo, sourceId }) => {
    const holds = nowMs < Date.parse(validTo);
    if (!holds) unknown.add(sourceId);
    return holds;
  });
  return { inForce, unknownSources: HAZARD_SOURCE_IDS.filter((id) => unknown.has(id)) };
};

/** By id and province, never by outline: the outlines are rough and leave out islands. */
export const covers = (area: HazardArea, city: Pick<City, 'id' | 'province'>): boolean =>
  area.scope === 'province' ? area.province === city.province : area.townId === city.id;

/** A rainfall warning's name that fits no province could mean any town of its office. */
const isAdrift = ({ scope, province, sourceId }: HazardArea): boolean =>
  scope === 'unplaced' && province === null && sourceId !== FLOOD_ADVISORIES;

/** One town's part. It keeps unplaced names in the town's province, since one may mean the town. */
export const standingIn = (
  { inForce, unknownSources }: HazardStanding,
  city: Pick<City, 'id' | 'province'>,
): HazardStanding => ({
  inForce: inForce.filter(
    (area) => covers(area, city) || (area.scope === 'unplaced' && area.province === city.province),
  ),
  unknownSources: sourcesCovering(city.province).filter(
    (id) =>
      unknownSources.includes(id) || inForce.some((area) => area.sourceId === id && isAdrift(area)),
  ),
});

export const worstLevel = (areas: readonly HazardArea[]): HazardLevel | null =>
  areas.reduce<HazardLevel | null>(
    (worst, { level }) => (worst && LEVEL_RANK[worst] >= LEVEL_RANK[level] ? worst : level),
    null,
  );
