import { mayReplace } from '@tfm/core/freshness';
import { toIso } from '@tfm/core/time';

export const wentBack = (offeredMs: number): Error =>
  new Error(`the feed went back to older data, of ${toIso(offeredMs)}`);

/** Throws if what a feed offers is older than what is held. */
export const refuseOlder = (
  heldMs: number | null,
  offeredMs: number | null,
  nowMs: number,
): void => {
  if (offeredMs !== null && !mayReplace(heldMs, offeredMs, nowMs)) throw wentBack(offeredMs);
};
