import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import UnknownIcon from 'lucide-static/icons/circle-help.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AgeLabel } from '@/components/common/AgeLabel';
import { Card, CardGrid } from '@/components/common/Card';
import { Glyph } from '@/components/common/Glyph';
import { Tappable } from '@/components/common/Tappable';
import { ThemedText } from '@/components/common/ThemedText';
import { useStack } from '@/navigators/navigation';

import CycloneIcon from './cyclone.svg';
import { StormHeading } from './StormHeading';
import { useStormWords } from './use-storm-words';
import { useStorms } from './use-storms';

/** A card for each active storm, or one that says why there is none. All lead to Typhoon Detail. */
export const StormCards = (): ReactElement => {
  const { t } = useTranslation(['typhoon', 'common']);
  const words = useStormWords();
  const stack = useStack();
  const { state, storms, bulletinsUnread, advisoriesUnread, datingOf } = useStorms();
  const chevron = <Glyph icon={ChevronIcon} size={20} />;
  const noneInsideKnown = bulletinsUnread && !storms.some(({ insidePar }) => insidePar);
  const standing = noneInsideKnown ? 'unknown' : state;

  return (
    <CardGrid>
      {storms.map((storm) => (
        <Tappable key={storm.id} onPress={() => stack.navigate('Typhoon', { id: storm.id })}>
          <Card>
            <StormHeading storm={storm} trailing={chevron} />
            <ThemedText>
              {[words.winds(storm), storm.location].filter(Boolean).join('\n')}
            </ThemedText>
            <View style={styles.dated}>
              <ThemedText variant="caption">{`${words.issue(storm)} ·`}</ThemedText>
              <AgeLabel dating={datingOf(storm)} />
            </View>
          </Card>
        </Tappable>
      ))}
      {standing !== 'active' && (
        <Tappable onPress={() => stack.navigate('Typhoon')}>
          <Card style={styles.row}>
            <Glyph icon={standing === 'unknown' ? UnknownIcon : CycloneIcon} size={28} />
            <View style={styles.text}>
              <ThemedText bold>
                {t(standing === 'loading' ? 'common:screen.Typhoon' : standing)}
              </ThemedText>
              {standing === 'none' ? (
                <AgeLabel dating={datingOf()} />
              ) : (
                <ThemedText variant="caption">
                  {t(standing === 'loading' ? 'common:loading' : 'unknownWhy')}
                </ThemedText>
              )}
              {standing === 'none' && advisoriesUnread && (
                <ThemedText variant="caption">{t('advisoriesUnread')}</ThemedText>
              )}
            </View>
            {chevron}
          </Card>
        </Tappable>
      )}
    </CardGrid>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
  dated: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
});
