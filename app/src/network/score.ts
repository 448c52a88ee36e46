import type { Score } from '@tfm/core/schemas/score';
import { HOUR_MS } from '@tfm/core/time';

import { type Resource, useResource } from './resource';

export const useScore = (): Resource<Score> => useResource({ path: '/score', freshForMs: HOUR_MS });
