import { LIKELY_FROM_PCT, POSSIBLE_FROM_PCT } from '@tfm/core/forecast/rain-class';
import { outlookDaysAhead } from '@tfm/core/forecast/timeline';
import { VECTOR_LAYER } from '@tfm/core/layers';
import { RAIN_COLORS } from '@tfm/core/raster/scale';
import { floorTo, HOUR_MS } from '@tfm/core/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/assets/format';
import { useTheme } from '@/assets/theme';
import type { MapMarker, MapShapes } from '@/components/map/shapes';
import { showForecast } from '@/navigators/navigation';
import { useCityOutlooks } from '@/network/outlook';
import { useNowMs } from '@/store/clock';
import { useLayerOn } from '@/store/layers';

import { aloud } from './row-words';

const NONE: MapShapes = {};
const BADGE_SIZE = 36;

const chanceColor = (chancePct: number): string =>
  RAIN_COLORS[chancePct >= LIKELY_FROM_PCT ? 3 : chancePct >= POSSIBLE_FROM_PCT ? 1 : 0];

/** PAGASA's cities, each with its chance of rain for the day. A marker opens that forecast. */
export const useOutlookShapes = (): MapShapes => {
  const { t } = useTranslation('forecast');
  const format = useFormat();
  const { colors } = useTheme();
  const on = useLayerOn(VECTOR_LAYER.weatherOutlook);
  const { data, dating, failure } = useCityOutlooks(on);
  const hourMs = useNowMs((nowMs) => floorTo(nowMs, HOUR_MS));

  return useMemo(() => {
    if (!on) return NONE;
    const markers = (data ?? []).flatMap((city): MapMarker[] =>
      outlookDaysAhead(city, hourMs)
        .slice(0, 1)
        .map(({ wording, chancePct }) => ({
          id: `outlook-${city.name}`,
          lat: city.lat,
          lon: city.lon,
          form: 'badge',
          size: BADGE_SIZE,
          color: chancePct === null ? colors.unknown : chanceColor(chancePct),
          text: format.percent(chancePct),
          label: t('map.marker', {
            name: city.name,
            wording,
            chance: aloud(format.percent(chancePct)),
          }),
          onPress: () => showForecast(city),
        })),
    );
    const unavailable = failure !== null && (failure !== 'offline' || !data);
    return {
      markers,
      dating,
      credit: t('map.credit'),
      notes: [t('map.note')],
      problems: [
        ...(unavailable ? [t('map.unavailable')] : []),
        ...(data && markers.length === 0 ? [t('map.runOut')] : []),
      ],
    };
  }, [on, data, dating, failure, hourMs, colors, format, t]);
};
