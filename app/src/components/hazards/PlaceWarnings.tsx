import { groupHazards, type HazardGroup } from '@tfm/core/hazards/groups';
import { standingIn } from '@tfm/core/hazards/standing';
import type { City } from '@tfm/core/schemas/cities';
import UnknownIcon from 'lucide-static/icons/circle-help.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionBand } from '@/components/common/SectionBand';
import { Strip } from '@/components/common/Strip';
import { useHazardStanding } from '@/hooks/hazards/use-hazard-standing';
import { useHazardWords } from '@/hooks/hazards/use-hazard-words';
import { useHazardAreas } from '@/network/hazards';

import { HazardRow } from './HazardRow';

/** What is in force in one town. It draws nothing only when the town is known to be clear. */
export const PlaceWarnings = ({ city }: { city: City }): ReactElement | null => {
  const { t } = useTranslation('hazards');
  const words = useHazardWords();
  const standing = useHazardStanding(useHazardAreas());
  if (!standing) return null;

  const { inForce, unknownSources } = standingIn(standing, city);
  const linesOf = (group: HazardGroup): string[] => {
    if (group.scope === 'town') return [];
    return [
      group.scope === 'province' ? t('allOf', { province: city.province }) : words.places(group),
    ];
  };
  return (
    <View>
      {inForce.length > 0 && <SectionBand title={t('here', { name: city.name })} />}
      {groupHazards(inForce).map((group) => (
        <HazardRow key={group.id} group={group} title={words.risk(group)} lines={linesOf(group)} />
      ))}
      {unknownSources.length > 0 && (
        <Strip tone="notice" icon={UnknownIcon} text={t('unknown.here', { name: city.name })} />
      )}
    </View>
  );
};
