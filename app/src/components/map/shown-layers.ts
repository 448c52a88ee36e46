import { type LayerState, SATELLITE_TRANSPARENT, VECTOR_LAYER } from '@tfm/core/layers';

const { par, cycloneUpdate, windSignals, floodAreas, landslideAreas, otherWarnings } = VECTOR_LAYER;

const only = (...ids: string[]): LayerState[] =>
  ids.map((layerId) => ({ layerId, group: 'hazards', visible: true, opacity: 1 }));

export const WARNING_LAYER_IDS = [windSignals, floodAreas, landslideAreas, otherWarnings];

/** What a map shows where it is about one thing, whatever the user's own layers are. */
export const LAYERS_FOR = {
  spotlight: only(...WARNING_LAYER_IDS),
  warnings: only(windSignals, floodAreas, otherWarnings, cycloneUpdate),
  cyclone: only(SATELLITE_TRANSPARENT, windSignals, par, cycloneUpdate),
};
