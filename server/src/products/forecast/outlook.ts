import type { CityOutlook, Synopsis } from '@tfm/core/schemas/forecast';
import { DAY_MS, HOUR_MS, phDate } from '@tfm/core/time';

/** PAGASA's outlook day runs from 8 AM to the next 8 AM. */
const DAY_STARTS_MS = 8 * HOUR_MS;
const SYNOPSIS_SHOWN_FOR_MS = 2 * DAY_MS;

export interface CoveringOutlook {
  outlook: CityOutlook;
  /** The towns that it speaks for. */
  townIds: string[];
}

/** An outlook without its days that are over; null when all are. */
export const comingOutlook = (outlook: CityOutlook, nowMs: number): CityOutlook | null => {
  const today = phDate(nowMs - DAY_STARTS_MS);
  const days = outlook.days.filter(({ date }) => date >= today);
  return days.length > 0 ? { ...outlook, days } : null;
};

export const recentSynopsis = (synopsis: Synopsis | undefined, nowMs: number): Synopsis | null =>
  synopsis && nowMs - Date.parse(synopsis.issuedAt) < SYNOPSIS_SHOWN_FOR_MS ? synopsis : null;
