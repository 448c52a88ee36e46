import { type HazardStanding, standingAt } from '@tfm/core/hazards/standing';
import type { HazardArea } from '@tfm/core/schemas/hazards';
import { useMemo } from 'react';

import { useFreshness } from '@/hooks/common/use-freshness';
import type { Resource } from '@/network/resource';
import { useNowMs } from '@/store/clock';

const NO_AREAS: HazardArea[] = [];

/** What is in force by the app's own clock; null while the first copy is on its way. */
export const useHazardStanding = (resource: Resource<HazardArea[]>): HazardStanding | null => {
  const { data: areas = NO_AREAS, dating, unreadSources, loading } = resource;
  const isFresh = useFreshness(dating)?.state === 'fresh';
  const nowMs = useNowMs();
  // The clock as of the last expiry, so that hundreds of map shapes are not rebuilt at each tick.
  const endsMs = useMemo(
    () => [...new Set(areas.map(({ validTo }) => validTo))].map(Date.parse),
    [areas],
  );
  const asOfMs = Math.max(0, ...endsMs.filter((endMs) => endMs <= nowMs));
  return useMemo(
    () => (loading ? null : standingAt({ areas, unreadSources, isFresh }, asOfMs)),
    [loading, areas, unreadSources, isFresh, asOfMs],
  );
};
