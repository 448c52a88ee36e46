import { HOUR_MS, MINUTE_MS } from '../time';
import { roundTo } from '../units';
import type { Sample } from './kinds';

const MOST_MISSING_SHARE = 0.25;

/**
 * A station gives the past hour's rain every few minutes. Counting back from the newest, this
 * keeps only values whose steps do not overlap, so that no rain is added twice. Oldest first.
 */
export const withoutOverlaps = (samples: readonly Sample[], stepMin: number): Sample[] => {
  const kept: Sample[] = [];
  let limitMs = Infinity;
  for (const sample of [...samples].sort((a, b) => b.timeMs - a.timeMs)) {
    if (sample.timeMs > limitMs) continue;
    kept.push(sample);
    limitMs = sample.timeMs - stepMin * MINUTE_MS;
  }
  return kept.reverse();
};

/** The rain in the hours up to a time; null, for "incomplete", if over a quarter is missing. */
export const rainTotalMm = (
  samples: readonly Sample[],
  { stepMin, hours, endMs }: { stepMin: number; hours: number; endMs: number },
): number | null => {
  const within = withoutOverlaps(
    samples.filter(({ timeMs }) => timeMs > endMs - hours * HOUR_MS && timeMs <= endMs),
    stepMin,
  );
  if (within.length * stepMin < hours * 60 * (1 - MOST_MISSING_SHARE)) return null;
  return roundTo(
    within.reduce((sum, { value }) => sum + value, 0),
    1,
  );
};
