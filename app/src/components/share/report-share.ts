import { i18next } from '@/assets/translations';
import { showSnack } from '@/components/common/Snack';
import type { ShareOutcome } from '@/platform/share.types';

/** Tells the user where a share did not end in the system's own sheet. */
export const reportShare = (outcome: Promise<ShareOutcome>): Promise<void> =>
  outcome.then(
    (how) => (how === 'copied' ? showSnack(i18next.t('copied', { ns: 'share' })) : undefined),
    () => showSnack(i18next.t('notShared', { ns: 'share' })),
  );
