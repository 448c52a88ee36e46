import { heatIndexC } from '@tfm/core/forecast/heat-index';
import { OVERDUE_AFTER_MS } from '@tfm/core/freshness';
import type { Position } from '@tfm/core/geo/position';
import { distanceKm, KM_PER_DEGREE } from '@tfm/core/geo/position';
import type { Current } from '@tfm/core/schemas/forecast';
import { sensorId } from '@tfm/core/sensors/kinds';
import { toIso } from '@tfm/core/time';
import { roundTo } from '@tfm/core/units';

import type { Clock } from '../clock';
import type { Document } from '../feeds/documents';
import type { Catalogue } from './catalogue';
import type { StationRow } from './sources/stations/read';

/** What forecasts need from sensors. */
export interface StationFinder {
  /** Conditions at the nearest fresh weather station within 15 km. */
  currentNear(position: Position): Current | null;
}

const WITHIN_KM = 15;

export const createStationFinder = (
  clock: Clock,
  table: Document<StationRow[]>,
  catalogue: Catalogue,
): StationFinder => ({
  currentNear: (position) => {
    const freshFromMs = clock.nowMs() - OVERDUE_AFTER_MS.gauge;
    const [nearest] = (table.get()?.value ?? [])
      .flatMap((row) => {
        const { code, timeMs, tempC } = row;
        // The temperature leads the forecast screen, so a station without one will not do.
        if (timeMs === null || timeMs < freshFromMs || tempC === null) return [];
        const station = catalogue.find(sensorId({ type: 'weather', code }));
        if (!station || Math.abs(station.position.lat - position.lat) * KM_PER_DEGREE > WITHIN_KM) {
          return [];
        }
        const km = distanceKm(position, station.position);
        return km <= WITHIN_KM ? { row, timeMs, tempC, station, km } : [];
      })
      .sort((a, b) => a.km - b.km || b.timeMs - a.timeMs);
    if (!nearest) return null;

    const { row, timeMs, tempC, station, km } = nearest;
    const { humidityPct, windKph, windFromDeg, hourRainMm } = row;
    const { id, name, approximate } = station;
    return {
      source: 'station',
      time: toIso(timeMs),
      station: { id, name, distanceKm: roundTo(km, 1), approximate },
      tempC,
      heatIndexC: humidityPct === null ? null : Math.round(heatIndexC(tempC, humidityPct)),
      humidityPct,
      windKph,
      windFromDeg,
      rainMmPerHour: hourRainMm,
    };
  },
});
