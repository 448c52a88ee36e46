import { glanceAt } from '@tfm/core/forecast/glance';
import { inOneLine } from '@tfm/core/forecast/rain-sentence';
import type { Sky } from '@tfm/core/forecast/sky';
import { FORECAST_BOUNDS, isWithin, type Position } from '@tfm/core/geo/position';

import { useFreshness } from '@/hooks/common/use-freshness';
import { useForecast } from '@/network/forecast';

import { useSpeaker } from './use-speaker';

interface NextRain {
  /** Null while there is no forecast. */
  sky: Sky | null;
  tempC: number | null;
  /** The rain sentence, marked when stale, or why there is none. */
  text: string;
}

/** A place's forecast in one line. */
export const useNextRain = (place: Position): NextRain => {
  const speaker = useSpeaker();
  const { t, format } = speaker;
  const covered = isWithin(FORECAST_BOUNDS, place);
  const { data, dating, loading } = useForecast(covered ? place : null);
  const freshness = useFreshness(dating);
  if (!data) {
    const reason = loading ? 'loading' : covered ? 'unavailable' : 'outside.title';
    return { sky: null, tempC: null, text: t(reason) };
  }
  const { sky, conditions, sentence } = glanceAt(data, speaker);
  const line = inOneLine(sentence);
  return {
    sky,
    tempC: conditions?.tempC ?? null,
    text:
      freshness?.state === 'stale'
        ? t('staleLine', { line, age: format.age(freshness.ageMs) })
        : line,
  };
};
