import { CYCLONE_CREDIT } from '@tfm/core/cyclones/state';
import { closeUpLayerId } from '@tfm/core/layers';
import type { Cyclone } from '@tfm/core/schemas/cyclones';
import { useTranslation } from 'react-i18next';

import type { ShareSubject } from '@/components/share/subject';
import { useLayerDefs } from '@/network/layers';

import { useStormWords } from './use-storm-words';
import type { Storms } from './use-storms';

/** What a share of Typhoon Detail says about itself. */
export const useStormSubject = (storms: Storms, storm?: Cyclone): ShareSubject => {
  const { t } = useTranslation('typhoon');
  const words = useStormWords();
  const layers = useLayerDefs().data;
  if (!storm) {
    const none = storms.state === 'none';
    return {
      title: t(none ? 'none' : 'unknown'),
      lines: none && storms.advisoriesUnread ? [t('advisoriesUnread')] : [],
      dataTimeMs: none ? (storms.datingOf()?.dataTimeMs ?? null) : null,
      dating: none ? storms.datingOf() : null,
      credit: CYCLONE_CREDIT,
    };
  }
  const picture = layers?.find(({ id }) => id === closeUpLayerId(storm.id));
  return {
    title: `${words.title(storm)}, ${words.issue(storm)}`,
    lines: [words.winds(storm), storm.location, words.signals(storm)].flatMap((line) => line || []),
    dataTimeMs: Date.parse(storm.issuedAt),
    dating: storms.datingOf(storm),
    credit: [CYCLONE_CREDIT, picture?.credit].filter(Boolean).join('; '),
  };
};
