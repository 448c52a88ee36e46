import { DAY_MS, HOUR_MS, phDayStartMs } from '@tfm/core/time';

import { readClockMs } from '../../../pagasa/printed-times';

const USUAL_CENTRE_AGE_MS = HOUR_MS;
const OLDEST_CENTRE_MS = 6 * HOUR_MS;

/** The centre's time has no date. Where it is missing or misprinted, it is the usual hour before. */
export const centreTimeBefore = (issuedMs: number, text: string): number => {
  const clockMs = readClockMs(text);
  const ageMs =
    clockMs === null ? NaN : (issuedMs - phDayStartMs(issuedMs) - clockMs + DAY_MS) % DAY_MS;
  return issuedMs - (ageMs <= OLDEST_CENTRE_MS ? ageMs : USUAL_CENTRE_AGE_MS);
};

/** Leads count from this long before issue. */
export const LEAD_START_MS = 3 * HOUR_MS;
const SLACK_MS = 6 * HOUR_MS;
const HALF_DAY_MS = DAY_MS / 2;

export interface PrintedLead {
  leadH: number;
  /** Null where the row's date cannot be read. */
  timeMs: number | null;
}

const startOf = ({ leadH, timeMs }: PrintedLead): number => (timeMs ?? NaN) - leadH * HOUR_MS;

/** The time that most rows count their leads from, and how many do. */
const commonStart = (rows: readonly PrintedLead[]): { startMs: number; votes: number } =>
  rows
    .map((row) => ({
      startMs: startOf(row),
      votes: rows.filter((other) => startOf(other) === startOf(row)).length,
    }))
    .reduce((best, next) => (next.votes > best.votes ? next : best), { startMs: NaN, votes: 0 });

/**
 * The issue date can be misprinted; mostly an early issue keeps the day before's. The forecast rows
 * and the file's own creation time are witnesses, and one row alone proves only that usual slip.
 */
export const trueIssueMs = (
  printedMs: number,
  rows: readonly PrintedLead[],
  createdMs: number | null,
): number => {
  const madeAround = (ms: number): boolean =>
    createdMs !== null && Math.abs(createdMs - ms) <= SLACK_MS;
  if (madeAround(printedMs)) return printedMs;

  const { startMs, votes } = commonStart(rows);
  if (votes === 0) return madeAround(printedMs + DAY_MS) ? printedMs + DAY_MS : printedMs;
  // In half days, since AM and PM can be mixed up too.
  const slipMs = HALF_DAY_MS * Math.round((startMs + LEAD_START_MS - printedMs) / HALF_DAY_MS);
  const proven =
    madeAround(printedMs + slipMs) || slipMs === DAY_MS || (votes > 1 && slipMs % DAY_MS === 0);
  return proven ? printedMs + slipMs : printedMs;
};

/**
 * Each row's printed time stands, unless it is far from what its lead says: rows are misdated by a
 * day or a month. Where the lead itself is out of order, it is the lead that is mended.
 */
export const mendLeads = (
  issuedMs: number,
  rows: readonly PrintedLead[],
): { leadH: number; timeMs: number }[] => {
  const usualMs = issuedMs - LEAD_START_MS;
  const common = commonStart(rows);
  const allowedMs = common.votes > 1 ? HALF_DAY_MS : SLACK_MS;
  const startMs = Math.abs(common.startMs - usualMs) <= allowedMs ? common.startMs : usualMs;
  return rows.map(({ leadH, timeMs }, index) => {
    const dueMs = startMs + leadH * HOUR_MS;
    if (timeMs === null) return { leadH, timeMs: dueMs };
    if (Math.abs(timeMs - dueMs) <= SLACK_MS) return { leadH, timeMs };
    const [before, after] = [rows[index - 1], rows[index + 1]];
    const leadInOrder = leadH > (before?.leadH ?? 0) && leadH < (after?.leadH ?? Infinity);
    const timeInOrder =
      timeMs > (before?.timeMs ?? issuedMs) && timeMs < (after?.timeMs ?? Infinity);
    return timeInOrder && !leadInOrder
      ? { leadH: Math.round((timeMs - startMs) / HOUR_MS), timeMs }
      : { leadH, timeMs: dueMs };
  });
};
