import type { Position } from '@tfm/core/geo/position';
import { type Sample, sensorId } from '@tfm/core/sensors/kinds';

import type { Catalogue } from './catalogue';
import type { SensorStore } from './store';

/** What the forecast's score needs from sensors. */
export interface StationRecords {
  /** Those whose positions are known, by the agency's id. */
  weatherStations(): { code: string; position: Position }[];
  /** Every reading held. Each total is the past hour's rain, so they overlap. */
  recordOf(code: string, afterMs: number): { hourTotals: Sample[]; temperatures: Sample[] };
}

export const createStationRecords = (store: SensorStore, catalogue: Catalogue): StationRecords => ({
  weatherStations: () => catalogue.list('weather'),
  recordOf: (code, afterMs) => ({
    hourTotals: store.samples(sensorId({ type: 'rain', code }), 'rain', afterMs),
    temperatures: store.samples(sensorId({ type: 'weather', code }), 'temperature', afterMs),
  }),
});
