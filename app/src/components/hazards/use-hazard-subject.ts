import type { HazardGroup } from '@tfm/core/hazards/groups';
import { HAZARD_CREDIT } from '@tfm/core/hazards/sources';
import { useTranslation } from 'react-i18next';

import type { ShareSubject } from '@/components/share/subject';
import { useStormWords } from '@/components/typhoon/use-storm-words';
import { useStorms } from '@/components/typhoon/use-storms';

import { useHazardWords } from './use-hazard-words';

const MOST_LINES = 5;

/** Any cyclones and the worst warnings in words, and what is not known, for a shared picture or text. */
export const useHazardSubject = (
  groups: readonly HazardGroup[],
  unknownSources: readonly string[],
  dataTimeMs: number | null,
): ShareSubject => {
  const { t } = useTranslation(['hazards', 'typhoon']);
  const words = useHazardWords();
  const stormWords = useStormWords();
  const { state, storms } = useStorms();
  const stormLines = storms.map((storm) =>
    [stormWords.title(storm), stormWords.issue(storm), stormWords.signals(storm)]
      .filter(Boolean)
      .join(' · '),
  );
  if (state === 'unknown' || state === 'loading') stormLines.push(t('typhoon:unknown'));
  const lines = groups.slice(0, MOST_LINES).map((group) => {
    const place = `${group.province ?? t('otherPlaces')} (${words.places(group)})`;
    return `${place}: ${words.risk(group)}, ${words.window(group)}`;
  });
  if (groups.length > MOST_LINES) lines.push(t('more'));
  const unknown = words.unknown(unknownSources);
  if (unknown || groups.length === 0) lines.push(unknown ?? t('none'));
  return { title: t('title'), lines: [...stormLines, ...lines], dataTimeMs, credit: HAZARD_CREDIT };
};
