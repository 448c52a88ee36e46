import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS } from '@tfm/core/time';

export const SLOT_MS = 10 * MINUTE_MS;
/** From the start of a slot until its segments are usually in the bucket. */
const DELAY_MS = 12.5 * MINUTE_MS;
/** Until this age a missing slot is probably only late. */
const LATE_UNTIL_MS = 30 * MINUTE_MS;
export const LATE_RETRY_MS = MINUTE_MS;

/** The satellite does its housekeeping at 02:40 and 14:40 UTC. */
const isScanned = (slotMs: number): boolean =>
  slotMs % (DAY_MS / 2) !== 2 * HOUR_MS + 40 * MINUTE_MS;

/** The slots that should be published by now and are no older than `keptMs`, newest first. */
export const dueSlots = (nowMs: number, keptMs: number): number[] => {
  const slots: number[] = [];
  for (let ms = floorTo(nowMs - DELAY_MS, SLOT_MS); ms >= nowMs - keptMs; ms -= SLOT_MS) {
    if (isScanned(ms)) slots.push(ms);
  }
  return slots;
};

export const untilNextSlotMs = (nowMs: number): number => SLOT_MS - ((nowMs - DELAY_MS) % SLOT_MS);

/** When to look again for a missing slot: soon while it may be late, then at twice its age. */
export const nextLookMs = (slotMs: number, nowMs: number): number =>
  nowMs + (nowMs - slotMs < LATE_UNTIL_MS ? LATE_RETRY_MS : nowMs - slotMs);
