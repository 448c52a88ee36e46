import { VECTOR_LAYER } from '@tfm/core/layers';
import { PAR_OUTLINE, ringAround } from '@tfm/core/map/outlines';
import type { LayerDef } from '@tfm/core/schemas/layers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMapColors } from '@/assets/map-theme';
import { useLayerOn } from '@/store/layers';
import { useSavedPlaces } from '@/store/places';

import type { MapShapes } from './shapes';

/** What gives a picture its bearings: the PAR, a radar's range, and the user's own towns. */
export const useGuideShapes = (range?: LayerDef['range']): MapShapes => {
  const { t } = useTranslation('map');
  const { boundary: color } = useMapColors();
  const parOn = useLayerOn(VECTOR_LAYER.par);
  const places = useSavedPlaces();
  return useMemo(
    () => ({
      lines: [
        ...(parOn ? [{ id: 'par', points: PAR_OUTLINE, color, width: 1.5 }] : []),
        ...(range
          ? [
              {
                id: 'range',
                points: ringAround(range, range.radiusKm),
                color,
                width: 1.5,
                dashed: true,
              },
            ]
          : []),
      ],
      markers: places
        .filter(({ kind }) => kind === 'city')
        .map(({ id, lat, lon, name, customLabel }) => {
          const text = customLabel ?? name;
          return {
            id: `place-${id}`,
            form: 'dot',
            size: 10,
            label: t('savedPlace', { name: text }),
            text,
            lat,
            lon,
            color,
          };
        }),
      notes: [
        ...(parOn ? [t('info.par')] : []),
        ...(range ? [t('info.range', { km: range.radiusKm })] : []),
      ],
    }),
    [t, color, parOn, places, range],
  );
};
