import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS } from '@tfm/core/time';

export const SCAN_EVERY_MS = 10 * MINUTE_MS;
/** From the start of a slot until its segments are usually in the bucket. */
const DELAY_MS = 12.5 * MINUTE_MS;
/** Until this age a missing slot is probably only late. */
const LATE_UNTIL_MS = 30 * MINUTE_MS;
const RETRY_MS = MINUTE_MS;

/** The satellite does its housekeeping at 02:40 and 14:40 UTC. */
const isScanned = (slotMs: number): boolean =>
  slotMs % (DAY_MS / 2) !== 2 * HOUR_MS + 40 * MINUTE_MS;

/** The slots that should be published by now and are no older than `keptMs`, newest first. */
export const dueSlots = (nowMs: number, keptMs: number): number[] => {
  const slots: number[] = [];
  for (
    let ms = floorTo(nowMs - DELAY_MS, SCAN_EVERY_MS);
    ms >= nowMs - keptMs;
    ms -= SCAN_EVERY_MS
  ) {
    if (isScanned(ms)) slots.push(ms);
  }
  return slots;
};

export const untilNextSlotMs = (nowMs: number): number =>
  SCAN_EVERY_MS - ((nowMs - DELAY_MS) % SCAN_EVERY_MS);

/** When to look again for a slot that was not taken, and how often taking it has failed. */
export interface Retry {
  atMs: number;
  failures: number;
}

/** Soon while the slot may be late, then each time its age has doubled. */
export const retryMissing = (slotMs: number, nowMs: number): Retry => ({
  atMs: nowMs + (nowMs - slotMs < LATE_UNTIL_MS ? RETRY_MS : nowMs - slotMs),
  failures: 0,
});

/** Soon after a broken download, and ever more rarely for a file that stays unreadable. */
export const retryFailed = (nowMs: number, { failures = 0 }: Partial<Retry> = {}): Retry => ({
  atMs: nowMs + RETRY_MS * 2 ** failures,
  failures: failures + 1,
});
