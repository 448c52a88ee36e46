import EndedIcon from 'lucide-static/icons/info.svg';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MARGIN } from '@/assets/theme';
import { ChoicePills } from '@/components/common/ChoicePills';
import { LoadingRows } from '@/components/common/LoadingRows';
import { Page } from '@/components/common/Page';
import { PageScroll } from '@/components/common/PageScroll';
import { Strip } from '@/components/common/Strip';
import type { CloseUpHandle } from '@/components/map/StormCloseUp';
import { ShareButton } from '@/components/share/ShareButton';
import { AboutCyclones } from '@/components/typhoon/AboutCyclones';
import { NoStorm } from '@/components/typhoon/NoStorm';
import { StormDetail } from '@/components/typhoon/StormDetail';
import { StormDoubts } from '@/components/typhoon/StormDoubts';
import { useStormSubject } from '@/components/typhoon/use-storm-subject';
import { useStormWords } from '@/components/typhoon/use-storm-words';
import { useStorms } from '@/components/typhoon/use-storms';
import type { ScreenProps } from '@/navigators/routes';
import { refreshShown } from '@/network/query-client';

export const TyphoonScreen = ({ route, navigation }: ScreenProps<'Typhoon'>): ReactElement => {
  const { t } = useTranslation(['typhoon', 'common']);
  const words = useStormWords();
  const pictured = useRef<View>(null);
  const closeUpMap = useRef<CloseUpHandle>(null);
  const known = useStorms();
  const { state, storms } = known;
  const askedId = route.params?.id;
  const storm = storms.find(({ id }) => id === askedId) ?? storms.at(0);
  const subject = useStormSubject(known, storm);
  const names = Object.fromEntries(storms.map((one) => [one.id, words.name(one)]));

  return (
    <Page
      title={t('common:screen.Typhoon')}
      dating={known.datingOf(storm)}
      actions={
        <>
          <AboutCyclones />
          {state !== 'loading' && (
            <ShareButton
              subject={subject}
              view={pictured}
              snapshot={async () => closeUpMap.current?.snapshot()}
            />
          )}
        </>
      }
    >
      <PageScroll onRefresh={refreshShown}>
        <StormDoubts storms={known} storm={storm} />
        {storm && askedId && storm.id !== askedId && (
          <Strip tone="notice" icon={EndedIcon} text={t('ended')} />
        )}
        {storm && storms.length > 1 && (
          <View style={styles.choice}>
            <ChoicePills
              label={t('choose')}
              choices={Object.keys(names)}
              value={storm.id}
              labelOf={(id) => names[id]}
              onChange={(id) => navigation.setParams({ id })}
            />
          </View>
        )}
        {storm && (
          <StormDetail
            key={storm.id}
            storm={storm}
            dating={known.datingOf(storm)}
            pictured={pictured}
            closeUpMap={closeUpMap}
          />
        )}
        {state === 'loading' && <LoadingRows />}
        {(state === 'none' || state === 'unknown') && (
          <NoStorm storms={known} pictured={pictured} />
        )}
      </PageScroll>
    </Page>
  );
};

const styles = StyleSheet.create({
  choice: { paddingHorizontal: MARGIN.page, paddingTop: 8, marginBottom: -4 },
});
