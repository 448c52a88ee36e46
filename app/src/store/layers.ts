import {
  DEFAULT_LAYER_STATES,
  isLayerState,
  isRasterId,
  type LayerGroup,
  type LayerState,
  withLayer,
} from '@tfm/core/layers';

import { defineRecord, salvageList } from './record';

export const layersRecord = defineRecord<LayerState[]>({
  name: 'layers',
  initial: DEFAULT_LAYER_STATES,
  salvage: salvageList(isLayerState),
});

export const useLayerOn = (id: string): boolean =>
  layersRecord.use((states) => states.some(({ layerId, visible }) => visible && layerId === id));

export const useActiveRaster = (): LayerState | undefined =>
  layersRecord.use((states) =>
    states.find(({ layerId, visible }) => visible && isRasterId(layerId)),
  );

export const switchLayer = (
  layer: { id: string; group: LayerGroup },
  visible: boolean,
): Promise<boolean> => layersRecord.update((states) => withLayer(states, layer, visible));

export const setLayerOpacity = (id: string, opacity: number): Promise<boolean> =>
  layersRecord.update((states) =>
    states.map((state) => (state.layerId === id ? { ...state, opacity } : state)),
  );
