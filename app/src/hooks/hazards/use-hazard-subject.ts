import type { HazardGroup } from '@tfm/core/hazards/groups';
import { HAZARD_CREDIT } from '@tfm/core/hazards/sources';
import { useTranslation } from 'react-i18next';

import { useCycloneWords } from '@/hooks/cyclones/use-cyclone-words';
import { useCyclones } from '@/hooks/cyclones/use-cyclones';
import type { ShareSubject } from '@/hooks/share/subject';

import { useHazardWords } from './use-hazard-words';

const MOST_LINES = 5;

/** Any cyclones and the worst warnings in words, and what is not known, for a shared picture or text. */
export const useHazardSubject = (
  groups: readonly HazardGroup[],
  unknownSources: readonly string[],
  dataTimeMs: number | null,
): ShareSubject => {
  const { t } = useTranslation(['hazards', 'cyclones']);
  const words = useHazardWords();
  const cycloneWords = useCycloneWords();
  const { state, cyclones } = useCyclones();
  const cycloneLines = cyclones.map((cyclone) =>
    [cycloneWords.title(cyclone), cycloneWords.issue(cyclone), cycloneWords.signals(cyclone)]
      .filter(Boolean)
      .join(' · '),
  );
  if (state === 'unknown' || state === 'loading') cycloneLines.push(t('cyclones:unknown'));
  const lines = groups.slice(0, MOST_LINES).map((group) => {
    const place = `${group.province ?? t('otherPlaces')} (${words.places(group)})`;
    return `${place}: ${words.risk(group)}, ${words.window(group)}`;
  });
  if (groups.length > MOST_LINES) lines.push(t('more'));
  const unknown = words.unknown(unknownSources);
  if (unknown || groups.length === 0) lines.push(unknown ?? t('none'));
  return {
    title: t('title'),
    lines: [...cycloneLines, ...lines],
    dataTimeMs,
    credit: HAZARD_CREDIT,
  };
};
