import type { Failure } from '@/network/request';

/** Being offline with something to show is the normal path and no error. Any other failure is said. */
export const isLayerUnavailable = (failure: Failure | null, hasFallback: boolean): boolean =>
  failure !== null && !(failure === 'offline' && hasFallback);
