import { OVERDUE_AFTER_MS } from '@tfm/core/freshness';
import { HOUR_MS } from '@tfm/core/time';

import { causeOf } from '../../../cause';
import type { FeedClient } from '../../../feeds/client';
import { asksToWait } from '../../../feeds/feed-error';
import type { PollResult, Source } from '../../../feeds/source';
import type { Services } from '../../../services';
import { SATELLITE_KEPT_MS, satelliteStore } from '../../satellite/store';
import { createSlotFinder } from './buckets';
import { hostOf, type Satellite, SATELLITES, segmentRequest, SEGMENTS } from './requests';
import type { SegmentFile } from './segments';
import {
  dueSlots,
  type Retry,
  retryFailed,
  retryMissing,
  SCAN_EVERY_MS,
  untilNextSlotMs,
} from './slots';

/** A poll ends at whichever comes first, so that a new slot never waits behind old ones. */
const PER_POLL = { made: 3, failed: 2, asked: 24 };
/** The longest loop at 10-minute steps is filled at once, and the rest of the day at leisure. */
const URGENT_MS = 4.5 * HOUR_MS;
const URGENT_PAUSE_MS = 50;
const BACKFILL_PAUSE_MS = 5000;

interface Attempt {
  slotMs: number;
  outcome: 'made' | 'held' | 'missing' | 'failed';
  error?: unknown;
}

const download = async (
  feed: FeedClient,
  satellite: Satellite,
  slotMs: number,
  segment: number,
): Promise<SegmentFile> => ({
  slotMs,
  segment,
  bytes: await feed.get(segmentRequest(satellite, slotMs, segment)),
});

export const himawariSource = (services: Services, onSlots: () => Promise<void>): Source => {
  const { clock, workers } = services;
  const store = satelliteStore(services);
  const findSlot = createSlotFinder(workers);
  const retries = new Map<number, Retry>();

  const unfilledSlots = (nowMs: number): number[] => {
    const held = new Set(store.slotsMs());
    return dueSlots(nowMs, SATELLITE_KEPT_MS).filter((slotMs) => !held.has(slotMs));
  };

  const wantedSlots = (nowMs: number): number[] =>
    unfilledSlots(nowMs).filter((slotMs) => (retries.get(slotMs)?.atMs ?? 0) <= nowMs);

  const take = async (feed: FeedClient, slotMs: number): Promise<Attempt['outcome']> => {
    const satellite = await findSlot(feed, slotMs);
    if (store.slotsMs().includes(slotMs)) return 'held';
    if (!satellite) return 'missing';
    const files = await Promise.all(
      SEGMENTS.map((segment) => download(feed, satellite, slotMs, segment)),
    );
    const handOver = files.map(({ bytes }) => bytes);
    store.put(slotMs, await workers.run('imagery', 'paintSegments', files, handOver));
    return 'made';
  };

  /** The newest slot is always looked up, so that every poll shows whether the feed answers. */
  const takeNewest = async (feed: FeedClient, signal: AbortSignal): Promise<Attempt[]> => {
    const nowMs = clock.nowMs();
    const slots = new Set([dueSlots(nowMs, HOUR_MS)[0], ...wantedSlots(nowMs)]);
    const attempts: Attempt[] = [];
    const count = (outcome: Attempt['outcome']): number =>
      attempts.filter((attempt) => attempt.outcome === outcome).length;
    for (const slotMs of [...slots].slice(0, PER_POLL.asked)) {
      try {
        attempts.push({ slotMs, outcome: await take(feed, slotMs) });
      } catch (error) {
        if (signal.aborted || asksToWait(error)) throw error;
        attempts.push({ slotMs, outcome: 'failed', error });
      }
      if (count('made') === PER_POLL.made || count('failed') === PER_POLL.failed) break;
    }
    return attempts;
  };

  const planRetries = (attempts: Attempt[], nowMs: number): void => {
    for (const { slotMs, outcome } of attempts) {
      if (outcome === 'missing') retries.set(slotMs, retryMissing(slotMs, nowMs));
      if (outcome === 'failed') retries.set(slotMs, retryFailed(nowMs, retries.get(slotMs)));
    }
    const unfilled = new Set(unfilledSlots(nowMs));
    for (const slotMs of retries.keys()) if (!unfilled.has(slotMs)) retries.delete(slotMs);
  };

  const pauseMs = (nowMs: number): number => {
    const [wanted] = wantedSlots(nowMs);
    if (wanted) return nowMs - wanted < URGENT_MS ? URGENT_PAUSE_MS : BACKFILL_PAUSE_MS;
    return Math.min(
      untilNextSlotMs(nowMs),
      ...[...retries.values()].map(({ atMs }) => atMs - nowMs),
    );
  };

  const poll = async (feed: FeedClient, signal: AbortSignal): Promise<PollResult> => {
    const attempts = await takeNewest(feed, signal);
    const newestMs = store.slotsMs().at(-1) ?? null;
    const failed = attempts.find(({ outcome }) => outcome === 'failed');
    // A fault behind the newest frame leaves a gap in the loop; one at its head stops the feed.
    const madeAny = attempts.some(({ outcome }) => outcome === 'made');
    if (failed && !madeAny && failed.slotMs >= Math.min(newestMs ?? 0, attempts[0].slotMs))
      throw failed.error;

    const nowMs = clock.nowMs();
    planRetries(attempts, nowMs);
    if (newestMs === null && wantedSlots(nowMs).length === 0) {
      throw new Error('neither satellite has a scan from the last 24 hours');
    }
    store.prune();
    await onSlots();
    return {
      dataTimeMs: newestMs,
      problem: failed ? causeOf(failed.error) : newestMs ? undefined : 'no scan found so far',
      againInMs: pauseMs(clock.nowMs()),
    };
  };

  const probe = async (feed: FeedClient): Promise<PollResult> => {
    for (const slotMs of dueSlots(clock.nowMs(), 2 * HOUR_MS)) {
      const satellite = await findSlot(feed, slotMs);
      if (!satellite) continue;
      await workers.run(
        'imagery',
        'checkSegment',
        await download(feed, satellite, slotMs, SEGMENTS[0]),
      );
      return { dataTimeMs: slotMs };
    }
    throw new Error('neither satellite has a scan from the last 2 hours');
  };

  return {
    id: 'himawari',
    name: 'JMA Himawari infrared, through NOAA',
    hosts: SATELLITES.map(hostOf),
    everyMs: SCAN_EVERY_MS,
    overdue: { afterMs: OVERDUE_AFTER_MS.satellite, since: 'data' },
    poll,
    probe,
  };
};
