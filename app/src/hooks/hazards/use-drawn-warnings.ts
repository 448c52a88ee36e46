import { CYCLONE_SOURCE, highestSignal } from '@tfm/core/cyclones/state';
import type { Dating } from '@tfm/core/freshness';
import { VECTOR_LAYER } from '@tfm/core/layers';
import { layersOf } from '@tfm/core/map/warning-levels';
import type { Warning } from '@tfm/core/schemas/warnings';
import { statusOf, stillHolds } from '@tfm/core/warnings/status';

import { useFreshness } from '@/hooks/common/use-freshness';
import { useUnchangedList } from '@/hooks/common/use-unchanged-list';
import { useCyclones } from '@/hooks/cyclones/use-cyclones';
import { isLayerUnavailable } from '@/hooks/map/layer-unavailable';
import { useWarnings } from '@/network/warnings';
import { useNowMs } from '@/store/clock';
import { useLayerOn } from '@/store/layers';
import type { Spotlight } from '@/store/map-focus';

interface DrawnWarnings {
  /** The same array from frame to frame, since merging their towns is slow. */
  warnings: Warning[];
  /** False where the map has nothing to say of warnings: only signals are on, and none is up. */
  isSought: boolean;
  unavailable: boolean;
  unreadSources: string[];
  dating: Dating | null;
  isFresh: boolean;
}

/** The warnings of the layers that are on.  */
export const useDrawnWarnings = (spotlight: Spotlight | null): DrawnWarnings => {
  const { windSignals, floodAreas, landslideAreas, otherWarnings } = VECTOR_LAYER;
  const on: Record<string, boolean> = {
    [windSignals]: useLayerOn(windSignals),
    [floodAreas]: useLayerOn(floodAreas),
    [landslideAreas]: useLayerOn(landslideAreas),
    [otherWarnings]: useLayerOn(otherWarnings),
  };
  const othersOn = on[floodAreas] || on[landslideAreas] || on[otherWarnings];
  const { data = [], dating, failure, unreadSources } = useWarnings(othersOn || on[windSignals]);
  const isFresh = useFreshness(dating)?.state === 'fresh';
  const nowMs = useNowMs();
  const signalled = useCyclones().cyclones.some((cyclone) => highestSignal(cyclone) > 0);

  const holdsNow = (warning: Warning): boolean =>
    stillHolds(statusOf(warning, isFresh, nowMs), isFresh);
  const named = data.filter(({ id }) => id === spotlight?.warningId);
  const warnings = useUnchangedList(
    named.length > 0
      ? named
      : data.filter((warning) => layersOf(warning).some((id) => on[id]) && holdsNow(warning)),
  );
  return {
    warnings,
    isSought: othersOn || warnings.length > 0 || (on[windSignals] && signalled),
    unavailable: isLayerUnavailable(failure, dating !== null),
    unreadSources: unreadSources.filter((id) => othersOn || id === CYCLONE_SOURCE.bulletins),
    dating,
    isFresh,
  };
};
