import { HAZARD_CREDIT } from '@tfm/core/hazards/sources';
import type { HazardStanding } from '@tfm/core/hazards/standing';
import type { HazardArea } from '@tfm/core/schemas/hazards';
import ClearIcon from 'lucide-static/icons/circle-check.svg';
import UnknownIcon from 'lucide-static/icons/circle-help.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MARGIN } from '@/assets/theme';
import { AgeLabel } from '@/components/common/AgeLabel';
import { ExplainButton } from '@/components/common/ExplainButton';
import { Loaded } from '@/components/common/Loaded';
import { Notice } from '@/components/common/Notice';
import { SectionBand } from '@/components/common/SectionBand';
import { Strip } from '@/components/common/Strip';
import { ThemedText } from '@/components/common/ThemedText';
import { useHazardWords } from '@/hooks/hazards/use-hazard-words';
import type { Resource } from '@/network/resource';

interface Props {
  resource: Resource<HazardArea[]>;
  standing: HazardStanding | null;
}

/** What stands above the rows: the list's age and source, what is not known, or the all-clear. */
export const HazardSummary = ({ resource, standing }: Props): ReactElement => {
  const { t } = useTranslation('hazards');
  const unknown = useHazardWords().unknown(standing?.unknownSources ?? []);
  const inForce = standing?.inForce ?? [];
  return (
    <>
      <SectionBand title={t('title')}>
        <ExplainButton title={t('about.title')}>
          <ThemedText>{t('about.levels')}</ThemedText>
          <ThemedText>{t('about.landslides')}</ThemedText>
          <ThemedText>{t('about.outlines')}</ThemedText>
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
              {inForce.some(({ hazard }) => hazard === 'landslide') && (
                <ThemedText variant="caption">{t('about.landslides')}</ThemedText>
              )}
            </View>
            {!unknown && inForce.length === 0 && (
              <Notice icon={ClearIcon} title={t('none')} detail={t('noneDetail')} />
            )}
          </>
        )}
      </Loaded>
    </>
  );
};

const styles = StyleSheet.create({
  dated: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  notes: { gap: 4, paddingHorizontal: MARGIN.page, paddingTop: 10, paddingBottom: 4 },
});
