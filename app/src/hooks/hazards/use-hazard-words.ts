import type { HazardGroup } from '@tfm/core/hazards/groups';
import { HAZARD_SOURCE_IDS } from '@tfm/core/hazards/sources';
import { phDate } from '@tfm/core/time';
import { OFFICES, warningsSourceId } from '@tfm/core/warnings/offices';
import { FLOOD_ADVISORIES } from '@tfm/core/warnings/products';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/assets/format';

interface HazardWords {
  /** `High risk of floods and landslides` */
  risk(group: HazardGroup): string;
  /** `Oton, Pavia`, or `Whole province` */
  places(group: HazardGroup): string;
  /** `Red rainfall warning` */
  kind(group: HazardGroup): string;
  /** `Sun 2:00 PM to 5:00 PM` */
  window(group: HazardGroup): string;
  /** Null if every source is known. */
  unknown(sourceIds: readonly string[]): string | null;
}

export const useHazardWords = (): HazardWords => {
  const { t } = useTranslation('hazards');
  const format = useFormat();
  return useMemo(
    () => ({
      risk: ({ hazards, level }) =>
        t(`risk.${hazards.length > 1 ? 'both' : hazards[0]}`, { level: t(`level.${level}`) }),
      places: ({ scope, places }) => {
        const names = places.map(({ name }) => name).join(', ');
        if (scope === 'town') return names;
        return scope === 'province' ? t('wholeProvince') : t('unplaced', { names });
      },
      kind: ({ sourceId, level }) =>
        sourceId === FLOOD_ADVISORIES ? t('advisory') : t(`warning.${level}`),
      window: ({ validFrom, validTo }) => {
        const [fromMs, toMs] = [Date.parse(validFrom), Date.parse(validTo)];
        const to = phDate(fromMs) === phDate(toMs) ? format.time(toMs) : format.dayTime(toMs);
        return t('window', { from: format.dayTime(fromMs), to });
      },
      unknown: (sourceIds) => {
        if (sourceIds.length === 0) return null;
        if (sourceIds.length === HAZARD_SOURCE_IDS.length) return t('unknown.all');
        const names = sourceIds.map((id) =>
          t(`source.${OFFICES.find((office) => warningsSourceId(office) === id) ?? 'advisories'}`),
        );
        return t('unknown.some', { sources: names.join('; ') });
      },
    }),
    [t, format],
  );
};
