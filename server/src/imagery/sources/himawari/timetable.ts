import { floorTo } from '@tfm/core/time';

/** When one kind of scan is made. */
export interface Timetable {
  everyMs: number;
  /** From a scan's time until it is usually in the bucket. */
  delayMs: number;
}

/** The scans that should be published by now and are no older than `withinMs`, newest first. */
export const dueTimes = (
  { everyMs, delayMs }: Timetable,
  nowMs: number,
  withinMs: number,
): number[] => {
  const newestMs = floorTo(nowMs - delayMs, everyMs);
  const length = Math.floor((newestMs - nowMs + withinMs) / everyMs) + 1;
  return Array.from({ length }, (_, back) => newestMs - back * everyMs);
};

export const untilNextMs = ({ everyMs, delayMs }: Timetable, nowMs: number): number =>
  everyMs - ((nowMs - delayMs) % everyMs);
