import type { NationalStanding } from '@tfm/core/hazards/national';
import { HAZARD_CREDIT } from '@tfm/core/hazards/sources';
import ClearIcon from 'lucide-static/icons/circle-check.svg';
import UnknownIcon from 'lucide-static/icons/circle-help.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MARGIN } from '@/assets/theme';
import { AgeLabel } from '@/components/common/AgeLabel';
import { ExplainButton } from '@/components/common/ExplainButton';
import { Loaded } from '@/components/common/Loaded';
import { LoadingRows } from '@/components/common/LoadingRows';
import { Notice } from '@/components/common/Notice';
import { SearchField } from '@/components/common/SearchField';
import { SectionBand } from '@/components/common/SectionBand';
import { Strip } from '@/components/common/Strip';
import { ThemedText } from '@/components/common/ThemedText';
import { useHazardWords } from '@/hooks/hazards/use-hazard-words';
import type { ProvinceList } from '@/hooks/hazards/use-province-list';
import { useWarnings } from '@/network/warnings';

interface Props {
  standing: NationalStanding | null;
  list: ProvinceList;
  filter: string;
  onFilter(filter: string): void;
}

/** What stands above the provinces: the list's age, what is not known, and the filter or the all-clear. */
export const HazardSummary = ({ standing, list, filter, onFilter }: Props): ReactElement => {
  const { t } = useTranslation('hazards');
  const resource = useWarnings();
  const unknown = useHazardWords().unknown(standing?.unknownSources ?? []);
  const { all, shown, sought, canFilter } = list;
  const whyNone = sought?.length === 0 ? 'noSuchPlace' : unknown ? 'noneListed' : 'noneInForce';
  return (
    <>
      <SectionBand title={t('title')}>
        <ExplainButton title={t('about.title')}>
          <ThemedText>{t('about.order')}</ThemedText>
          <ThemedText>{t('about.levels')}</ThemedText>
          <ThemedText>{t('about.landslides')}</ThemedText>
          <ThemedText variant="caption">{HAZARD_CREDIT}</ThemedText>
        </ExplainButton>
      </SectionBand>
      {unknown && <Strip tone="notice" icon={UnknownIcon} text={unknown} />}
      <Loaded resource={resource} unavailable={t('unavailable')}>
        {() => (
          <>
            <View style={styles.notes}>
              <View style={styles.dated}>
                <AgeLabel dating={resource.dating} />
                <ThemedText variant="caption">{t('from')}</ThemedText>
              </View>
              {canFilter && (
                <SearchField
                  label={t('filter.label')}
                  value={filter}
                  onChangeText={onFilter}
                  clearLabel={t('filter.clear')}
                  onClear={() => onFilter('')}
                />
              )}
            </View>
            {all === null && <LoadingRows />}
            {!unknown && all?.length === 0 && (
              <Notice icon={ClearIcon} title={t('none')} detail={t('noneDetail')} />
            )}
            {canFilter && shown.length === 0 && (
              <Notice title={t(`filter.${whyNone}`, { filter: filter.trim() })} />
            )}
          </>
        )}
      </Loaded>
    </>
  );
};

const styles = StyleSheet.create({
  dated: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  notes: { gap: 8, paddingHorizontal: MARGIN.page, paddingTop: 10 },
});
