import { dataTimeOf, type Dating } from '@tfm/core/freshness';
import type { NationalStanding } from '@tfm/core/hazards/national';
import type { WarnedProvince } from '@tfm/core/hazards/provinces';
import { HAZARD_CREDIT } from '@tfm/core/hazards/sources';
import type { Warning } from '@tfm/core/schemas/warnings';
import { WARNING_SOURCE_IDS } from '@tfm/core/warnings/products';
import { timesOf } from '@tfm/core/warnings/words';
import { useTranslation } from 'react-i18next';

import { useCoreSpeaker } from '@/assets/format';
import { useCycloneWords } from '@/hooks/cyclones/use-cyclone-words';
import { useCyclones } from '@/hooks/cyclones/use-cyclones';
import type { ShareSubject } from '@/hooks/share/subject';

import { useHazardWords } from './use-hazard-words';

/** A red warning is named even where that makes more. */
const MOST_WARNINGS = 5;

/** Any cyclones and the worst warnings in words, and what is not known, for a shared picture or text. */
export const useHazardSubject = (
  standing: NationalStanding | null,
  provinces: readonly WarnedProvince[],
  dating: Dating | null,
): ShareSubject => {
  const { t } = useTranslation(['hazards', 'cyclones']);
  const speaker = useCoreSpeaker();
  const words = useHazardWords();
  const cycloneWords = useCycloneWords();
  const { state, cyclones } = useCyclones();
  const { entries = [], unknownSources = WARNING_SOURCE_IDS } = standing ?? {};

  const placesOf = (warning: Warning): string =>
    provinces
      .flatMap(({ province, warnings }) => {
        const part = warnings.find((each) => each.warning === warning);
        if (!part) return [];
        if (province === null) return part.strays.length > 0 ? part.strays : t('otherPlaces');
        return part.isWhole ? province : t('partOf', { province });
      })
      .join(', ') || t('otherPlaces');

  const named = entries.filter(
    ({ warning }, index) => index < MOST_WARNINGS || warning.severity === 'extreme',
  );
  const unknown = words.unknown(unknownSources);
  const lines = [
    ...cyclones.map((cyclone) => `${cycloneWords.title(cyclone)} · ${cycloneWords.issue(cyclone)}`),
    (state === 'unknown' || state === 'loading') && t('cyclones:unknown'),
    ...named.map(
      (entry) =>
        `${words.name(entry)}: ${placesOf(entry.warning)}. ${timesOf(entry.warning, entry.status, speaker)}.`,
    ),
    named.length < entries.length && t('more'),
    unknown ?? (entries.length === 0 && t('none')),
  ];
  return {
    title: t('title'),
    lines: lines.flatMap((line) => line || []),
    dataTimeMs: dating && dataTimeOf(dating),
    dating,
    credit: HAZARD_CREDIT,
  };
};
