import { outlookDaysAhead } from '@tfm/core/forecast/timeline';
import type { CityOutlook, Synopsis } from '@tfm/core/schemas/forecast';
import { DAY_MS } from '@tfm/core/time';

const SYNOPSIS_SHOWN_FOR_MS = 2 * DAY_MS;

export interface CoveringOutlook {
  outlook: CityOutlook;
  /** The towns that it speaks for. */
  townIds: string[];
}

/** An outlook without its days that are over; null when all are. */
export const comingOutlook = (outlook: CityOutlook, nowMs: number): CityOutlook | null => {
  const days = outlookDaysAhead(outlook, nowMs);
  return days.length > 0 ? { ...outlook, days } : null;
};

export const recentSynopsis = (synopsis: Synopsis | undefined, nowMs: number): Synopsis | null =>
  synopsis && nowMs - Date.parse(synopsis.issuedAt) < SYNOPSIS_SHOWN_FOR_MS ? synopsis : null;
