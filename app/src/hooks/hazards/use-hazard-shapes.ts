import { outlinesOf, pointOf } from '@tfm/core/hazards/geometry';
import { groupHazards, worstOver } from '@tfm/core/hazards/groups';
import { HAZARD_CREDIT } from '@tfm/core/hazards/sources';
import { LEVEL_RANK } from '@tfm/core/hazards/standing';
import { VECTOR_LAYER } from '@tfm/core/layers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { LEVEL_COLORS } from '@/assets/level-colors';
import { useTheme } from '@/assets/theme';
import { isLayerUnavailable } from '@/hooks/map/layer-unavailable';
import { useHazardAreas } from '@/network/hazards';
import type { MapMarker, MapPolygon, MapShapes } from '@/platform/map/shapes';
import { useLayerOn } from '@/store/layers';

import { useHazardStanding } from './use-hazard-standing';
import { useHazardWords } from './use-hazard-words';

const NONE: MapShapes = {};

export const useHazardShapes = (): MapShapes => {
  const { t } = useTranslation('hazards');
  const { colors } = useTheme();
  const words = useHazardWords();
  const floodOn = useLayerOn(VECTOR_LAYER.floodAreas);
  const landslideOn = useLayerOn(VECTOR_LAYER.landslideAreas);
  const resource = useHazardAreas(floodOn || landslideOn);
  const standing = useHazardStanding(resource);
  const { dating, failure } = resource;

  return useMemo(() => {
    if (!standing || !(floodOn || landslideOn)) return NONE;
    const shown = standing.inForce.filter(({ hazard }) =>
      hazard === 'flood' ? floodOn : landslideOn,
    );
    const polygons: MapPolygon[] = [];
    const markers: MapMarker[] = [];
    const groups = groupHazards(shown);
    // The worst is drawn last, on top. Size and shade tell the level as well as colour does.
    for (const group of [...groups].reverse()) {
      const color = colors[LEVEL_COLORS[group.level].fill];
      const rank = LEVEL_RANK[group.level];
      const worst = worstOver(group, groups);
      for (const { id, name, scope, geometry } of group.places) {
        outlinesOf(geometry).forEach((points, index) =>
          polygons.push({ id: `${id}-${index}`, color, points, fillOpacity: 0.15 + 0.08 * rank }),
        );
        const point = pointOf(geometry);
        if (!point) continue;
        const place = scope === 'province' ? t('allOf', { province: name }) : name;
        markers.push({
          id,
          color: colors[LEVEL_COLORS[worst.level].fill],
          ...point,
          form: 'dot',
          text: place,
          size: (scope === 'province' ? 16 : 8) + 3 * LEVEL_RANK[worst.level],
          label: `${place}. ${words.risk(worst)}.`,
        });
      }
    }
    const failed = isLayerUnavailable(failure, dating !== null);
    const problem = failed ? t('layerUnavailable') : words.unknown(standing.unknownSources);
    const isClear = !problem && standing.inForce.length === 0;
    return {
      polygons,
      markers,
      problems: problem ? [problem] : [],
      notes: [
        ...(isClear ? [t('noneDetail')] : []),
        t('about.levels'),
        t('about.outlines'),
        ...(landslideOn ? [t('about.landslides')] : []),
      ],
      credit: HAZARD_CREDIT,
      dating,
    };
  }, [standing, floodOn, landslideOn, failure, dating, colors, words, t]);
};
