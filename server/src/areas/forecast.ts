import { FORECAST_BOUNDS, isWithin } from '@tfm/core/geo/position';
import { VECTOR_LAYER } from '@tfm/core/layers';
import type { Synopsis } from '@tfm/core/schemas/forecast';

import { readGrib } from '../formats/grib2/read';
import { forecastRoutes } from '../http/routes/forecast';
import { cellAt } from '../products/forecast/model-grid';
import type { CoveringOutlook } from '../products/forecast/outlook';
import { rainAt, slotStarts } from '../products/forecast/slots';
import { vectorLayer } from '../products/layers/layer';
import { modelLayers } from '../products/model-layers';
import type { Services } from '../services';
import { cityOutlookSource } from '../sources/city-outlook';
import { readCityOutlook } from '../sources/city-outlook/read';
import { gefsSource } from '../sources/gefs';
import { gfsSource } from '../sources/gfs';
import { synopsisSource } from '../sources/synopsis';
import { readSynopsis } from '../sources/synopsis/read';
import { openDocument } from '../store/documents';
import { openModelRuns } from '../store/model-runs';
import type { Area, FileReader, RainFinder, StationFinder } from './area';

const OUTLOOK_LAYER = vectorLayer({
  id: VECTOR_LAYER.weatherOutlook,
  group: 'outlook',
  name: 'Weather outlook',
  credit: 'DOST-PAGASA',
});

export const forecastArea = (services: Services, stations: StationFinder): Area & RainFinder => {
  const { settings, clock, workers } = services;
  const runs = openModelRuns(services.db);
  const outlooks = openDocument<CoveringOutlook[]>(services, 'city-outlook');
  const synopsis = openDocument<Synopsis>(services, 'synopsis');
  const layers = modelLayers(services, runs);
  const intake = { runs, clock, workers, onServed: layers.paintFirstDay, onSettled: layers.paint };
  const gefs = gefsSource(settings.GEFS_URL, intake);

  return {
    sources: [
      gefs,
      gfsSource(settings.GFS_URL, gefs, intake),
      cityOutlookSource(outlooks, workers),
      synopsisSource(synopsis, workers),
    ],
    routes: (app) => forecastRoutes(app, services, { runs, stations, outlooks, synopsis }),
    layers: () => [...layers.list(), OUTLOOK_LAYER],
    rainOutlook: () => {
      const run = runs.served();
      return (
        run && {
          issuedAtMs: run.runMs,
          cellOf: (position) => (isWithin(FORECAST_BOUNDS, position) ? cellAt(position) : null),
          slotsOf: (cell) =>
            slotStarts(run, clock.nowMs()).map((startMs) => rainAt(run, cell, startMs)),
        }
      );
    },
  };
};

export const forecastReaders: Record<string, FileReader> = {
  grib: (bytes, { at }) =>
    readGrib(bytes).map(({ sample, runMs, ...description }) => {
      if (!at) return { run: new Date(runMs).toISOString(), ...description };
      const [value] = sample([at.lat], [at.lon]);
      return { value: Number.isNaN(value) ? null : value };
    }),
  'city-outlook': readCityOutlook,
  synopsis: readSynopsis,
};
