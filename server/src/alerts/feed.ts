import { isWorthAlert } from '@tfm/core/alerts/kinds';
import { type AlertFeed, alertFeedSchema } from '@tfm/core/schemas/alerts';
import type { Warning } from '@tfm/core/schemas/warnings';
import { toIso } from '@tfm/core/time';
import type { FastifyInstance } from 'fastify';

import type { RainFinder } from '../forecast';
import { HttpProblem } from '../http/problems';
import { type Product, productRoute } from '../http/product-route';
import type { WarningList } from '../warnings';

/** Null until a source has been read: rain alerts do not wait for that. */
export const knownWarnings = (list: Pick<WarningList, 'current'>): Product<Warning[]> | null => {
  try {
    return list.current();
  } catch (error) {
    if (error instanceof HttpProblem) return null;
    throw error;
  }
};

/** One address for all who check for themselves, so that a cache serves it and it tells no place. */
export const alertFeedRoute = (
  app: FastifyInstance,
  { rain, warnings }: { rain: RainFinder; warnings: Pick<WarningList, 'current'> },
): void =>
  productRoute(app, {
    url: '/alerts',
    summary: "All that a device's own alert check needs to know has changed",
    response: alertFeedSchema,
    maxAgeS: 30,
    load: (): Product<AlertFeed> => {
      const known = knownWarnings(warnings);
      const run = rain.rainOutlook();
      return {
        dataTimeMs: null,
        staleAfterMs: null,
        ...known,
        body: {
          warnings: known && known.body.filter(isWorthAlert),
          forecastIssuedAt: run && toIso(run.issuedAtMs),
        },
      };
    },
  });
