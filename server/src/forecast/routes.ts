import { OVERDUE_AFTER_MS } from '@tfm/core/freshness';
import type { Position } from '@tfm/core/geo/position';
import {
  cityOutlookSchema,
  type Forecast,
  forecastQuerySchema,
  forecastSchema,
  localOutlookSchema,
  type Synopsis,
} from '@tfm/core/schemas/forecast';
import { toIso } from '@tfm/core/time';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Document } from '../feeds/documents';
import { HttpProblem, neverRead } from '../http/problems';
import { type Product, productRoute } from '../http/product-route';
import { nearestTown } from '../places';
import type { StationFinder } from '../sensors';
import type { Services } from '../services';
import { forecastAt } from './forecast';
import { comingOutlook, type CoveringOutlook, type Official, outlookAt } from './outlook';
import type { ModelRuns } from './store';

/** Slots and days turn on the hour. This is for a station's reading, which ages at any moment. */
const MAX_AGE_S = 300;

interface ForecastStores {
  runs: ModelRuns;
  stations: StationFinder;
  outlooks: Document<CoveringOutlook[]>;
  synopsis: Document<Synopsis>;
}

const officialOf = ({ outlooks, synopsis }: ForecastStores): Official => ({
  outlooks: outlooks.get()?.value ?? [],
  synopsis: synopsis.get()?.value,
});

/** Throws a 503 while no model run reaches the present. */
export const datedForecast = (
  position: Position,
  stores: ForecastStores,
  nowMs: number,
): Product<Forecast> => {
  const { runs, stations } = stores;
  const run = runs.served();
  if (!run) throw neverRead('The forecast');
  if (run.reachMs <= nowMs) {
    throw new HttpProblem(503, `the newest model run ended at ${toIso(run.reachMs)}`);
  }
  const ingredients = { run, station: stations.currentNear(position), ...officialOf(stores) };
  return {
    body: forecastAt(position, ingredients, nowMs),
    dataTimeMs: run.runMs,
    staleAfterMs: run.runMs + OVERDUE_AFTER_MS.modelRun,
  };
};

export const forecastRoutes = (
  app: FastifyInstance,
  { clock, health }: Services,
  stores: ForecastStores,
): void => {
  const { outlooks } = stores;
  productRoute(app, {
    url: '/forecast',
    summary: 'Five days in 3-hour slots for a place, with the official outlook',
    query: forecastQuerySchema,
    response: forecastSchema,
    maxAgeS: MAX_AGE_S,
    tickS: MAX_AGE_S,
    load: ({ query }) => datedForecast(query, stores, clock.nowMs()),
  });

  productRoute(app, {
    url: '/outlook/local',
    summary: "A forecast's `outlook` by itself, which needs no model run",
    query: forecastQuerySchema,
    response: localOutlookSchema,
    load: ({ query }) => {
      const body = outlookAt(query, nearestTown(query), officialOf(stores), clock.nowMs());
      const { issuedAt } = body.synopsis ?? body.city ?? {};
      if (!issuedAt) throw new HttpProblem(503, 'no current outlook is held for this place');
      return {
        body,
        dataTimeMs: Date.parse(issuedAt),
        staleAfterMs: health.overdueAtMs(body.synopsis ? 'synopsis' : 'city-outlook'),
      };
    },
  });

  productRoute(app, {
    url: '/outlook',
    summary: "PAGASA's outlook for the places that it covers",
    response: z.array(cityOutlookSchema),
    load: () => {
      const held = outlooks.get();
      if (!held) throw neverRead("PAGASA's outlook");
      const body = held.value.flatMap(({ outlook }) => comingOutlook(outlook, clock.nowMs()) ?? []);
      if (body.length === 0) throw new HttpProblem(503, 'every day of the newest outlook is over');
      return {
        body,
        dataTimeMs: held.dataTimeMs,
        staleAfterMs: health.overdueAtMs('city-outlook'),
      };
    },
  });
};
