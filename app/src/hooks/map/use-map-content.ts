import { dataTimeOf, type Dating } from '@tfm/core/freshness';
import { ZOOM_LIMITS } from '@tfm/core/map/camera';
import { LAND_BOUNDS } from '@tfm/core/map/land';
import type { LayerDef } from '@tfm/core/schemas/layers';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/assets/format';
import { basisLabel, layerName } from '@/components/map/layer-words';
import { useCycloneLayer } from '@/hooks/cyclones/use-cyclone-layer';
import { useOutlookShapes } from '@/hooks/forecast/use-outlook-shapes';
import { useHazardShapes } from '@/hooks/hazards/use-hazard-shapes';
import { useSensorShapes } from '@/hooks/sensors/use-sensor-shapes';
import type { ShareSubject } from '@/hooks/share/subject';
import { useLayerDefs } from '@/network/layers';
import type { MapViewport } from '@/platform/map/shapes';
import { useActiveRaster } from '@/store/layers';

import { type MergedShapes, mergeShapes } from './merge-shapes';
import { useParShapes, usePlaceShapes, useReachShapes } from './use-guide-shapes';
import { type Player, usePlayer } from './use-player';

const BEFORE_LAYOUT: MapViewport = { bounds: LAND_BOUNDS, zoom: ZOOM_LIMITS.min };

export interface MapContent {
  /** Of the raster that is on, if any. */
  name: string | undefined;
  def: LayerDef | undefined;
  player: Player;
  shapes: MergedShapes;
  /** Of the picture, or with none, of the oldest vector layer. */
  dating: Dating | null;
  subject: ShareSubject;
}

/** Every layer that is on, gathered for the Map. */
export const useMapContent = (viewport: MapViewport | null): MapContent => {
  const { t } = useTranslation('map');
  const format = useFormat();
  const raster = useActiveRaster();
  const def = useLayerDefs().data?.find(({ id }) => id === raster?.layerId);
  const player = usePlayer(raster?.layerId ?? null, def, raster?.opacity);
  const { shown } = player;

  const shapes = mergeShapes([
    useReachShapes(def?.range, shown?.bounds),
    useHazardShapes(),
    useParShapes(),
    usePlaceShapes(),
    useOutlookShapes(viewport),
    useSensorShapes(viewport ?? BEFORE_LAYOUT),
    useCycloneLayer(shown?.timeMs ?? null),
  ]);

  const name = raster && layerName(t, def ?? { id: raster.layerId, group: raster.group });
  const drawn = shown && def;
  const dating = shown?.dating ?? shapes.datings.at(0) ?? null;
  return {
    name,
    def,
    player,
    shapes,
    dating: player.dating ?? dating,
    subject: {
      title: (shown && name) || t('label'),
      lines: [
        drawn && basisLabel(t, def),
        drawn && def.basis === 'model' && t('validAt', { time: format.full(shown.timeMs) }),
        name && player.frames.unavailable && `${t('unavailable')}: ${name}`,
        ...shapes.captions,
        ...shapes.problems,
      ].flatMap((line) => line || []),
      dataTimeMs: dating && dataTimeOf(dating),
      dating: player.dating ?? dating,
      credit: [...new Set([...(drawn ? [def.credit] : []), ...shapes.credits])].join('; '),
    },
  };
};
