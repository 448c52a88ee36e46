import { type Dating, type Freshness, judgeFreshness } from '@tfm/core/freshness';

import { useNowMs } from '@/store/clock';
import { useSetting } from '@/store/settings';

/** Null with no data. It turns stale by itself as the clock moves. */
export const useFreshness = (dating: Dating | null): Freshness | null => {
  const nowMs = useNowMs();
  const refreshMin = useSetting('refreshMin');
  return dating && judgeFreshness(dating, nowMs, refreshMin);
};
