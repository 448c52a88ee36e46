import { VECTOR_LAYER } from '@tfm/core/layers';

import { openDocument } from '../feeds/documents';
import { vectorLayer } from '../raster/layer';
import type { Services } from '../services';
import type { Subject } from '../subject';
import { createCatalogue, CREDITS } from './catalogue';
import { RAINFALL_LAYERS, rainfallPainter } from './rainfall';
import { sensorRoutes } from './routes';
import { rainGaugesSource } from './sources/flood-system/rain-gauges';
import { streamGaugesSource } from './sources/flood-system/stream-gauges';
import { loadPositions } from './sources/stations/positions';
import type { StationRow } from './sources/stations/read';
import { stationsSource } from './sources/stations/source';
import { tidesSource } from './sources/tides/source';
import { createStationFinder, type StationFinder } from './station-finder';
import { createStationRecords, type StationRecords } from './station-records';
import { openSensorStore } from './store';
import { createStreamGaugeFinder, type StreamGaugeFinder } from './stream-gauge-finder';

export { sensorReaders } from './read-files';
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
