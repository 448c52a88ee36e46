import { MINUTE_MS } from '@tfm/core/time';

import type { Source } from '../../../feeds/source';
import type { GefsSource } from './gefs';
import { modelSource, type ModelSourceOptions } from './model-source';

/** The fallback. While a GEFS run is of use it only looks that its own files are there. */
export const gfsSource = (
  urlTemplate: string,
  gefs: GefsSource,
  options: Omit<ModelSourceOptions, 'model'>,
): Source => {
  const source = modelSource({
    ...options,
    model: { name: 'GFS', urlTemplate, rainMembers: ['gfs'], meanMember: 'gfs', fewestMembers: 1 },
  });
  return {
    ...source,
    id: 'gfs',
    name: 'NOAA GFS (fallback)',
    everyMs: 30 * MINUTE_MS,
    poll: async (feed, signal) => {
      // At start-up neither has a run, and GEFS gets its turn first.
      await gefs.idle();
      return source.poll(feed, signal);
    },
  };
};
