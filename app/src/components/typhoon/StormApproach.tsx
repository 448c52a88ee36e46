import type { Position } from '@tfm/core/geo/position';
import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import UnknownIcon from 'lucide-static/icons/circle-help.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AgeLabel } from '@/components/common/AgeLabel';
import { Card, CardGrid } from '@/components/common/Card';
import { Glyph } from '@/components/common/Glyph';
import { Strip } from '@/components/common/Strip';
import { Tappable } from '@/components/common/Tappable';
import { ThemedText } from '@/components/common/ThemedText';
import { useStack } from '@/navigators/navigation';
import { useNowMs } from '@/store/clock';

import { CategoryBadge, Tag } from './Badges';
import { useStormWords } from './use-storm-words';
import { useStorms } from './use-storms';

/** On a town's forecast: how near each active storm is, and how near it comes. */
export const StormApproach = ({ place }: { place: Position }): ReactElement | null => {
  const { t } = useTranslation('typhoon');
  const words = useStormWords();
  const stack = useStack();
  const nowMs = useNowMs();
  const { state, storms, datingOf, isStale } = useStorms();

  if (state === 'unknown') {
    const open = (): void => stack.navigate('Typhoon');
    return <Strip tone="notice" icon={UnknownIcon} text={t('unknownStrip')} onPress={open} />;
  }
  if (state !== 'active') return null;
  return (
    <CardGrid>
      {storms.map((storm) => {
        const { now, closest } = words.approach(storm, place, nowMs, isStale(storm));
        const signals = words.signals(storm);
        return (
          <Tappable key={storm.id} onPress={() => stack.navigate('Typhoon', { id: storm.id })}>
            <Card>
              <View style={styles.row}>
                <CategoryBadge category={storm.category} />
                <ThemedText bold color="ink" style={styles.title}>
                  {words.title(storm)}
                </ThemedText>
                <Glyph icon={ChevronIcon} size={20} />
              </View>
              {signals && <Tag urgent text={t('places.checkSignal', { signals })} />}
              <ThemedText>
                {now} <ThemedText bold>{closest}</ThemedText>
              </ThemedText>
              <ThemedText variant="caption">{t('places.caution')}</ThemedText>
              {isStale(storm) && <AgeLabel dating={datingOf(storm)} />}
            </Card>
          </Tappable>
        );
      })}
    </CardGrid>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
