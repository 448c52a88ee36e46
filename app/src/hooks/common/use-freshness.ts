import {
  type Dating,
  type Freshness,
  judgeFreshness,
  type OwnTime,
  ownTimeOf,
} from '@tfm/core/freshness';

import { useNowMs } from '@/store/clock';
import { useSetting } from '@/store/settings';

/** Null with no data. It turns stale by itself as the clock moves. */
export const useFreshness = (dating: Dating | null): Freshness | null => {
  const nowMs = useNowMs();
  const refreshMin = useSetting('refreshMin');
  return dating && judgeFreshness(dating, nowMs, refreshMin);
};

export const useOwnTime = (dating: Dating | null): OwnTime =>
  ownTimeOf(dating, useNowMs(), useSetting('refreshMin'));
