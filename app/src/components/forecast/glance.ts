import { type Conditions, conditionsAt } from '@tfm/core/forecast/conditions';
import { summariseRain } from '@tfm/core/forecast/rain-summary';
import type { Sky } from '@tfm/core/forecast/sky';
import { isNight } from '@tfm/core/forecast/sun';
import type { Forecast } from '@tfm/core/schemas/forecast';

import { type RainSentence, rainSentence, type Speaker } from './rain-sentence';

/** What the header, a saved place's row and the Map's line all say of a forecast. */
interface Glance {
  conditions: Conditions | null;
  sky: Sky;
  sentence: RainSentence;
}

export const glanceAt = (forecast: Forecast, speaker: Speaker): Glance => {
  const { nowMs } = speaker;
  const conditions = conditionsAt(forecast, nowMs);
  const rainMeasured = conditions?.rainMeasured ?? false;
  return {
    conditions,
    sky: conditions?.sky ?? { kind: 'unknown', night: isNight(forecast.place, nowMs) },
    sentence: rainSentence(summariseRain(forecast.slots, nowMs), rainMeasured, speaker),
  };
};

export const inOneLine = ({ main, later }: RainSentence): string =>
  later ? `${main} ${later}` : main;
