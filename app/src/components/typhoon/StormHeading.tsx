import type { Cyclone } from '@tfm/core/schemas/cyclones';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/assets/format';
import { ThemedText } from '@/components/common/ThemedText';

import { CategoryBadge, Tag } from './Badges';
import { useStormWords } from './use-storm-words';

/** A storm's names and category, where it is, and its highest signal. */
export const StormHeading = ({
  storm,
  trailing,
  withWind,
}: {
  storm: Cyclone;
  trailing?: ReactNode;
  withWind?: boolean;
}): ReactElement => {
  const format = useFormat();
  const words = useStormWords();
  const signals = words.signals(storm);
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <CategoryBadge category={storm.category} large />
        <View style={styles.names}>
          <ThemedText variant="title" maxScale={1.6}>
            {words.title(storm)}
          </ThemedText>
          <ThemedText variant="caption" maxScale={1.6}>
            {words.otherName(storm)}
          </ThemedText>
        </View>
        {trailing}
      </View>
      <View style={styles.tags}>
        {withWind && storm.maxWindKph !== null && <Tag text={format.wind(storm.maxWindKph)} />}
        <Tag text={words.side(storm)} urgent={storm.insidePar} />
        {signals && <Tag text={signals} urgent />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  names: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
