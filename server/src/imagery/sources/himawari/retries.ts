import { MINUTE_MS } from '@tfm/core/time';

/** Until this age a missing slot is probably only late. */
const LATE_UNTIL_MS = 30 * MINUTE_MS;
const RETRY_MS = MINUTE_MS;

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
