import type { City } from '@tfm/core/schemas/cities';
import { DAY_MS } from '@tfm/core/time';

import type { Endpoint } from './resource';

export const citiesEndpoint: Endpoint<City[]> = {
  path: '/cities',
  essential: true,
  freshForMs: DAY_MS,
};
