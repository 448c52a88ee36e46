import { cycloneBounds } from '@tfm/core/cyclones/track';
import { PAR_CORNERS } from '@tfm/core/geo/par';
import { boundsOf } from '@tfm/core/geo/position';
import { SATELLITE_OPAQUE, SATELLITE_TRANSPARENT, VECTOR_LAYER } from '@tfm/core/layers';
import type { Cyclone } from '@tfm/core/schemas/cyclones';

import { showOnMap } from '@/navigators/navigation';
import { nowMs } from '@/store/clock';
import { layersRecord, switchLayer } from '@/store/layers';

/** Frames cyclones on the Map, with their tracks and a satellite layer on. */
export const showCyclones = (cyclones: readonly Cyclone[]): void => {
  const opaque = layersRecord
    .get()
    .some(({ layerId, visible }) => visible && layerId === SATELLITE_OPAQUE);
  if (!opaque) void switchLayer({ id: SATELLITE_TRANSPARENT, group: 'overview' }, true);
  void switchLayer({ id: VECTOR_LAYER.cycloneUpdate, group: 'outlook' }, true);
  showOnMap(cycloneBounds(cyclones, nowMs()) ?? boundsOf(PAR_CORNERS));
};
