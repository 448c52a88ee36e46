import type { FeedClient } from '../../../feeds/client';
import type { Workers } from '../../../workers/pool';
import { listingRequest, type Satellite, SATELLITES, segmentKey, SEGMENTS } from './requests';

/** Gives the satellite whose bucket has all of a slot's segments, or null if neither has. */
export type SlotFinder = (feed: FeedClient, slotMs: number) => Promise<Satellite | null>;

/**
 * The satellite that delivered last is asked first, and only its failure is an error: the spare's
 * bucket may be empty or gone for years.
 */
export const createSlotFinder = (workers: Workers): SlotFinder => {
  let serving: Satellite = SATELLITES[0];
  return async (feed, slotMs) => {
    let failure: unknown;
    for (const satellite of new Set([serving, ...SATELLITES])) {
      try {
        const listing = await feed.get(listingRequest(satellite, slotMs));
        const keys = await workers.run('imagery', 'readListing', listing);
        if (SEGMENTS.every((segment) => keys.includes(segmentKey(satellite, slotMs, segment)))) {
          serving = satellite;
          return satellite;
        }
      } catch (error) {
        if (satellite === serving) failure = error;
      }
    }
    if (failure) throw failure;
    return null;
  };
};
