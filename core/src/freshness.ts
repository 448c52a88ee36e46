import { HOUR_MS, MINUTE_MS } from './time';

/** How long after its data time a product counts as overdue. */
export const OVERDUE_AFTER_MS = {
  satellite: 60 * MINUTE_MS,
  radar: 45 * MINUTE_MS,
  gauge: 2 * HOUR_MS,
  /** Counted from the time at which the bulletin promised its successor. */
  bulletin: HOUR_MS,
  /** Counted from the last time that a warnings or cyclone page was read. */
  page: HOUR_MS,
  modelRun: 15 * HOUR_MS,
  /** Issued once a day. */
  cityOutlook: 30 * HOUR_MS,
  /** Issued twice a day. */
  synopsis: 15 * HOUR_MS,
} as const;

/** Clocks drift, so only data further ahead than this counts as coming from the future. */
export const CLOCK_SLACK_MS = 10 * MINUTE_MS;

export interface Dating {
  fetchedAtMs: number;
  dataTimeMs: number | null;
  staleAfterMs: number | null;
}

/** The time that a copy is shown as of: its data's own, or failing that, its fetch. */
export const dataTimeOf = ({ dataTimeMs, fetchedAtMs }: Dating): number =>
  dataTimeMs ?? fetchedAtMs;

export type Freshness =
  { state: 'fresh' | 'stale'; ageMs: number } | { state: 'age-unknown'; ageMs: null };

export const judgeFreshness = (dating: Dating, nowMs: number, refreshMin: number): Freshness => {
  const dataTimeMs = dataTimeOf(dating);
  if (Math.max(dataTimeMs, dating.fetchedAtMs) > nowMs + CLOCK_SLACK_MS) {
    return { state: 'age-unknown', ageMs: null };
  }
  const notFetched = nowMs - dating.fetchedAtMs > 2 * refreshMin * MINUTE_MS;
  const overdue = dating.staleAfterMs !== null && nowMs > dating.staleAfterMs;
  return {
    state: notFetched || overdue ? 'stale' : 'fresh',
    ageMs: Math.max(0, nowMs - dataTimeMs),
  };
};

/**
 * Whether a product may take the place of the one held. An older one may not, unless the one held
 * is dated in the future: a single misdated product must not shut out all that follow.
 */
export const mayReplace = (
  heldTimeMs: number | null,
  offeredTimeMs: number | null,
  nowMs: number,
): boolean =>
  heldTimeMs === null ||
  offeredTimeMs === null ||
  offeredTimeMs >= heldTimeMs ||
  heldTimeMs > nowMs + CLOCK_SLACK_MS;
