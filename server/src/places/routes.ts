import { createPlaceSearch } from '@tfm/core/places/search';
import { type City, citySchema } from '@tfm/core/schemas/cities';
import { queryNumber } from '@tfm/core/schemas/common';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { productRoute } from '../http/product-route';
import { TOWNS } from './towns';

const CITIES = TOWNS.map(({ id, name, province, lat, lon, otherNames }): City => ({
  id,
  name,
  province,
  lat,
  lon,
  otherNames,
}));

const query = z.object({
  q: z.string().max(200).optional().describe('A town, with or without its province'),
  limit: queryNumber(z.int().min(1).max(200))
    .optional()
    .describe('The most matches; 20 by default'),
});

export const cityRoutes = (app: FastifyInstance): void => {
  const search = createPlaceSearch(CITIES);
  productRoute(app, {
    url: '/cities',
    summary: 'Every city and municipality, larger places first; with q, the best matches first',
    query,
    response: z.array(citySchema),
    maxAgeS: 86_400,
    load: ({ query: { q = '', limit } }) => ({
      body: q.trim() ? search(q, limit) : CITIES,
      dataTimeMs: null,
      staleAfterMs: null,
    }),
  });
};
