import WindIcon from 'lucide-static/icons/wind.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/common/Glyph';
import { ThemedText } from '@/components/common/ThemedText';

export const GustFlag = ({ text }: { text: string }): ReactElement => (
  <View style={styles.flag}>
    <Glyph icon={WindIcon} size={16} color="error" />
    <ThemedText variant="caption" color="error" bold style={styles.words}>
      {text}
    </ThemedText>
  </View>
);

const styles = StyleSheet.create({
  flag: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
  words: { flexShrink: 1 },
});
