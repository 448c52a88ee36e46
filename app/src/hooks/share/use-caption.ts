import { type Caption, captionOf } from '@tfm/core/share/caption';

import { useFormat, useLanguage } from '@/assets/format';
import { useFreshness } from '@/hooks/common/use-freshness';
import { useIsDemo } from '@/store/clock';

import type { ShareSubject } from './subject';

export const useCaption = (subject: ShareSubject): Caption =>
  captionOf(
    subject,
    { demo: useIsDemo(), stale: useFreshness(subject.dating ?? null)?.state === 'stale' },
    { language: useLanguage(), format: useFormat() },
  );
