import {
  CYCLONE_SOURCE,
  type CycloneState,
  cycloneState,
  cycloneDating,
} from '@tfm/core/cyclones/state';
import { type Dating, judgeFreshness } from '@tfm/core/freshness';
import type { Cyclone } from '@tfm/core/schemas/cyclones';

import type { Resource } from '@/network/resource';
import { useTyphoons } from '@/network/typhoons';
import { useNowMs } from '@/store/clock';
import { useSetting } from '@/store/settings';

const NO_STORMS: Cyclone[] = [];

export interface Storms {
  resource: Resource<Cyclone[]>;
  state: CycloneState | 'loading';
  storms: Cyclone[];
  /** The page that lists storms inside the PAR is not being read. */
  bulletinsUnread: boolean;
  advisoriesUnread: boolean;
  /** A storm is dated by its own bulletin; with none given, the list's dating. */
  datingOf(storm?: Cyclone): Dating | null;
  isStale(storm?: Cyclone): boolean;
}

/** The active storms, and how far they can be trusted. */
export const useStorms = (): Storms => {
  const resource = useTyphoons();
  const nowMs = useNowMs();
  const refreshMin = useSetting('refreshMin');
  const { data, dating, unreadSources, loading, failure } = resource;
  const datingOf = (storm?: Cyclone): Dating | null =>
    dating && storm ? cycloneDating(storm, dating) : dating;
  return {
    resource,
    state: loading ? 'loading' : cycloneState(data, unreadSources),
    storms: data ?? NO_STORMS,
    bulletinsUnread:
      unreadSources.includes(CYCLONE_SOURCE.bulletins) || (!data && failure !== null),
    advisoriesUnread: unreadSources.includes(CYCLONE_SOURCE.advisories),
    datingOf,
    isStale: (storm) => {
      const dated = datingOf(storm);
      return dated !== null && judgeFreshness(dated, nowMs, refreshMin).state === 'stale';
    },
  };
};
