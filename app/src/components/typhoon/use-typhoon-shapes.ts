import { CYCLONE_CREDIT } from '@tfm/core/cyclones/state';
import { VECTOR_LAYER } from '@tfm/core/layers';
import type { Cyclone } from '@tfm/core/schemas/cyclones';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapShapes } from '@/components/map/shapes';
import { useStack } from '@/navigators/navigation';
import { useTyphoons } from '@/network/typhoons';
import { useLayerOn } from '@/store/layers';

import { useStormShapes } from './use-storm-shapes';
import { useStormWords } from './use-storm-words';

const OFF: MapShapes = {};
const NO_STORMS: Cyclone[] = [];

/** The cyclone update layer. */
export const useTyphoonShapes = (frameTimeMs: number | null): MapShapes => {
  const { t } = useTranslation('typhoon');
  const words = useStormWords();
  const stack = useStack();
  const on = useLayerOn(VECTOR_LAYER.cycloneUpdate);
  const { data: storms = NO_STORMS, dating, failure } = useTyphoons(on);
  const open = useCallback(({ id }: Cyclone) => stack.navigate('Typhoon', { id }), [stack]);
  const shapesAt = useStormShapes(storms, open);
  if (!on) return OFF;
  return {
    ...shapesAt(frameTimeMs),
    problems: failure && failure !== 'offline' ? [t('layerUnavailable')] : [],
    notes: storms.length > 0 ? [t('mapNote')] : [],
    captions: storms.map((storm) => `${words.title(storm)}, ${words.issue(storm)}`),
    credit: CYCLONE_CREDIT,
    dating,
  };
};
