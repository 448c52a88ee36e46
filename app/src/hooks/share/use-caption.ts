import { judgeFreshness } from '@tfm/core/freshness';
import { type Caption, captionOf } from '@tfm/core/share/caption';

import { useFormat, useLanguage } from '@/assets/format';
import { useIsDemo, useNowMs } from '@/store/clock';
import { useSetting } from '@/store/settings';

import type { ShareSubject } from './subject';

export const useCaption = ({ dating, otherDatings = [], ...facts }: ShareSubject): Caption => {
  const nowMs = useNowMs();
  const refreshMin = useSetting('refreshMin');
  const stale = [dating, ...otherDatings].some(
    (each) => each && judgeFreshness(each, nowMs, refreshMin).state === 'stale',
  );
  return captionOf(
    facts,
    { demo: useIsDemo(), stale },
    { language: useLanguage(), format: useFormat() },
  );
};
