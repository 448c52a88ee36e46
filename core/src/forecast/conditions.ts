import { OVERDUE_AFTER_MS } from '../freshness';
import type { Current, Forecast } from '../schemas/forecast';
import { rateClass } from './rain-class';
import { type Sky, skyKindOf } from './sky';
import { isNight } from './sun';
import { slotsAhead, startMsOf } from './timeline';

type Figures = Pick<Current, 'tempC' | 'heatIndexC' | 'humidityPct' | 'windKph' | 'windFromDeg'>;

export interface Conditions extends Figures {
  sky: Sky;
  /** Null when the figures are the model's. */
  station: Current['station'];
  /** Of the reading, or the start of the slot. */
  timeMs: number;
  rainMeasured: boolean;
}

const figuresOf = ({ tempC, heatIndexC, humidityPct, windKph, windFromDeg }: Figures): Figures => ({
  tempC,
  heatIndexC,
  humidityPct,
  windKph,
  windFromDeg,
});

/**
 * The weather at a moment: a station's reading while it is fresh, and after that the slot in
 * progress, so that an old copy never passes a morning's reading off as the afternoon's.
 */
export const conditionsAt = (
  { current, slots, place }: Pick<Forecast, 'current' | 'slots' | 'place'>,
  nowMs: number,
): Conditions | null => {
  const slot = slotsAhead(slots, nowMs).find((ahead) => startMsOf(ahead) <= nowMs);
  const sky: Sky = { kind: slot ? skyKindOf(slot) : 'unknown', night: isNight(place, nowMs) };

  if (current?.station && Math.abs(nowMs - Date.parse(current.time)) <= OVERDUE_AFTER_MS.gauge) {
    const mmPerHour = current.rainMmPerHour ?? 0;
    return {
      ...figuresOf(current),
      sky: mmPerHour > 0 ? { ...sky, kind: rateClass(mmPerHour) } : sky,
      station: current.station,
      timeMs: Date.parse(current.time),
      rainMeasured: mmPerHour > 0,
    };
  }
  if (!slot) return null;
  return { ...figuresOf(slot), sky, station: null, timeMs: startMsOf(slot), rainMeasured: false };
};
