import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tfm/core/time';

import { dueTimes, type Timetable } from './timetable';

export const SCAN_EVERY_MS = 10 * MINUTE_MS;

export const FULL_DISK: Timetable = { everyMs: SCAN_EVERY_MS, delayMs: 12.5 * MINUTE_MS };

/** The satellite does its housekeeping at 02:40 and 14:40 UTC. */
const isScanned = (slotMs: number): boolean =>
  slotMs % (DAY_MS / 2) !== 2 * HOUR_MS + 40 * MINUTE_MS;

export const dueSlots = (nowMs: number, withinMs: number): number[] =>
  dueTimes(FULL_DISK, nowMs, withinMs).filter(isScanned);
