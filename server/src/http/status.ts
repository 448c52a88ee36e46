import { statusSchema } from '@tfm/core/schemas/status';
import { toIso } from '@tfm/core/time';
import type { FastifyInstance } from 'fastify';

import type { Clock } from '../clock';
import type { Health } from '../feeds/health';
import { isDemo, type Settings } from '../settings';
import { productRoute } from './product-route';

export interface StatusParts {
  settings: Settings;
  clock: Clock;
  health: Health;
}

export const statusRoutes = (
  app: FastifyInstance,
  { health, clock, settings }: StatusParts,
): void => {
  productRoute(app, {
    url: '/status',
    summary: 'How each source is doing',
    response: statusSchema,
    maxAgeS: 5,
    load: () => ({
      body: { time: toIso(clock.nowMs()), demo: isDemo(settings), sources: health.statuses() },
      dataTimeMs: clock.nowMs(),
      staleAfterMs: null,
    }),
  });

  app.get('/ping', { schema: { summary: 'Answers 204, for reachability checks' } }, (_, reply) => {
    reply.code(204).header('cache-control', 'public, max-age=5').send();
  });
};
