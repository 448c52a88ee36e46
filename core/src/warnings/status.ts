import type { Warning } from '../schemas/warnings';
import type { WarningProduct } from './products';

/** The server's word for a warning, carried on by the reader's own clock. */
export type WarningStatus = Warning['state'] | 'upcoming' | 'expired';

/** These end by a later message. The others simply run out. */
const RENEWED: readonly string[] = [
  'wind-signal',
  'storm-surge',
  'rainfall-warning',
  'flood-advisory',
  'river',
] satisfies WarningProduct[];

/** `isFresh` says that the copy is recent enough for a later message to have been in it. */
export const statusOf = (warning: Warning, isFresh: boolean, nowMs: number): WarningStatus => {
  const { state, product, timeInDoubt } = warning;
  // A message that is posted before the hour that it prints holds from the moment it is posted.
  const beginsLater = Date.parse(warning.validFrom) > Math.max(nowMs, Date.parse(warning.issuedAt));
  if (beginsLater && !timeInDoubt) return 'upcoming';
  if (nowMs < Date.parse(warning.validTo)) return state;
  if (!isFresh) return 'expired';
  if (state !== 'in-force' || timeInDoubt) return state;
  return RENEWED.includes(product) ? 'renewal-awaited' : 'expired';
};

/** An old copy's expired warning still holds, since it may have been renewed. */
export const stillHolds = (status: WarningStatus, isFresh: boolean): boolean =>
  status !== 'upcoming' && (status !== 'expired' || !isFresh);
