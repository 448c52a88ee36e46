import { VECTOR_LAYER } from '@tfm/core/layers';
import { townAt } from '@tfm/core/places/outlines';
import type { Sample } from '@tfm/core/sensors/kinds';
import { STATION_SITES } from '@tfm/core/sensors/station-sites';
import { isoOrNull, toIso } from '@tfm/core/time';

import { openDocument } from '../feeds/documents';
import { vectorLayer } from '../raster/layer';
import type { Services } from '../services';
import type { FileReader, Subject } from '../subject';
import { createCatalogue, CREDITS } from './catalogue';
import { RAINFALL_LAYERS, rainfallPainter } from './rainfall';
import { sensorRoutes } from './routes';
import { rainGaugesSource } from './sources/flood-system/rain-gauges';
import {
  readRainHistory,
  readRainList,
  readStreamHistory,
  readStreamList,
} from './sources/flood-system/read';
import { streamGaugesSource } from './sources/flood-system/stream-gauges';
import { loadPositions, readPositions } from './sources/stations/positions';
import { readStationTable, type StationRow } from './sources/stations/read';
import { stationsSource } from './sources/stations/source';
import { readTideRecord } from './sources/tides/read';
import { tidesSource } from './sources/tides/source';
import { createStationFinder, type StationFinder } from './station-finder';
import { createStationRecords, type StationRecords } from './station-records';
import { openSensorStore } from './store';
import { createStreamGaugeFinder, type StreamGaugeFinder } from './stream-gauge-finder';

export type { StationFinder, StationRecords, StreamGaugeFinder };
export type { StreamGauge } from './stream-gauge-finder';

const SENSOR_LAYERS = [
  { id: VECTOR_LAYER.weatherStations, name: 'Weather stations', credit: CREDITS.stations },
  { id: VECTOR_LAYER.streamGauges, name: 'Stream gauges', credit: CREDITS['stream-gauges'] },
  { id: VECTOR_LAYER.rainGauges, name: 'Rain gauges', credit: CREDITS['rain-gauges'] },
  { id: VECTOR_LAYER.tideLevels, name: 'Tide levels', credit: CREDITS.tides },
].map((def) => vectorLayer({ ...def, group: 'sensors' }));

export const sensorsSubject = (
  services: Services,
): Subject & StationFinder & StationRecords & StreamGaugeFinder => {
  const store = openSensorStore(services);
  const table = openDocument<StationRow[]>(services, 'stations');
  const catalogue = createCatalogue(store, loadPositions(services.settings.STATION_POSITIONS));
  const paintRainfall = rainfallPainter(services, store, catalogue);
  return {
    sources: [
      streamGaugesSource(services, store),
      rainGaugesSource(services, store, paintRainfall),
      stationsSource(services, { store, table }, paintRainfall),
      tidesSource(services, store),
    ],
    routes: (app) => sensorRoutes(app, services, store, catalogue),
    layers: () => [...RAINFALL_LAYERS, ...SENSOR_LAYERS],
    ...createStreamGaugeFinder(store, catalogue),
    ...createStationRecords(store, catalogue),
    ...createStationFinder(services.clock, table, catalogue),
  };
};

const printed = (samples: Sample[]): { time: string; value: number }[] =>
  samples.map(({ timeMs, value }) => ({ time: toIso(timeMs), value }));

export const sensorReaders: Record<string, FileReader> = {
  'stream-gauges': (bytes) =>
    readStreamList(bytes).map(({ stampMs, levels, ...gauge }) => ({
      ...gauge,
      time: toIso(stampMs),
      levels: printed(levels),
    })),
  'stream-history': (bytes) => printed(readStreamHistory(bytes)),
  'rain-gauges': readRainList,
  'rain-history': (bytes) => printed(readRainHistory(bytes)),
  stations: (bytes) =>
    readStationTable(bytes).map(({ timeMs, ...row }) => {
      const position = STATION_SITES.get(row.code) ?? null;
      const town = position && townAt(position);
      return {
        ...row,
        time: isoOrNull(timeMs),
        position,
        town: town && `${town.name}, ${town.province}`,
      };
    }),
  tides: (bytes) => {
    const { instrument, levels } = readTideRecord(bytes);
    return { instrument, levels: printed(levels) };
  },
  'station-positions': (bytes) =>
    [...readPositions(bytes)].map(([id, position]) => ({ id, ...position })),
};
