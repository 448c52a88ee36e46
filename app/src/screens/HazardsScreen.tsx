import { groupHazards } from '@tfm/core/hazards/groups';
import { HAZARD_SOURCE_IDS } from '@tfm/core/hazards/sources';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useTheme } from '@/assets/theme';
import { Page } from '@/components/common/Page';
import { usePullToRefresh } from '@/components/common/PageScroll';
import { CycloneCards } from '@/components/cyclones/CycloneCards';
import { HazardRow } from '@/components/hazards/HazardRow';
import { HazardSummary } from '@/components/hazards/HazardSummary';
import { BesideMap, useHasRoomForMap } from '@/components/map/BesideMap';
import { ShareButton } from '@/components/share/ShareButton';
import { useHazardStanding } from '@/hooks/hazards/use-hazard-standing';
import { useHazardSubject } from '@/hooks/hazards/use-hazard-subject';
import { useHazardWords } from '@/hooks/hazards/use-hazard-words';
import { useHazardAreas } from '@/network/hazards';
import { refreshShown } from '@/network/query-client';

export const HazardsScreen = (): ReactElement => {
  const { t } = useTranslation(['common', 'hazards']);
  const { colors } = useTheme();
  const words = useHazardWords();
  const view = useRef<View>(null);
  const resource = useHazardAreas();
  const standing = useHazardStanding(resource);
  const groups = useMemo(() => groupHazards(standing?.inForce ?? []), [standing]);
  const subject = useHazardSubject(
    groups,
    standing?.unknownSources ?? HAZARD_SOURCE_IDS,
    resource.dating?.dataTimeMs ?? null,
  );
  const refreshControl = usePullToRefresh(refreshShown);

  return (
    <Page
      title={t('screen.Hazards')}
      dating={resource.dating}
      fullWidth={useHasRoomForMap()}
      actions={<ShareButton subject={subject} view={view} />}
    >
      <BesideMap about="warnings">
        <View
          ref={view}
          collapsable={false}
          style={[styles.fill, { backgroundColor: colors.page }]}
        >
          <FlatList
            data={groups}
            keyExtractor={({ id }) => id}
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              <>
                <CycloneCards />
                <HazardSummary resource={resource} standing={standing} />
              </>
            }
            renderItem={({ item }) => (
              <HazardRow
                group={item}
                title={item.province ?? t('hazards:otherPlaces')}
                lines={[words.places(item), words.risk(item)]}
              />
            )}
          />
        </View>
      </BesideMap>
    </Page>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { paddingBottom: 24 } });
