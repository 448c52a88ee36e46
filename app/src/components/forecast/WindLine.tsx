import { windSentence } from '@tfm/core/forecast/wind';
import type { Forecast } from '@tfm/core/schemas/forecast';
import WindIcon from 'lucide-static/icons/wind.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ON_BACKDROP } from '@/assets/sky-colors';
import { MARGIN, RADIUS } from '@/assets/theme';
import { Glyph } from '@/components/common/Glyph';
import { ThemedText } from '@/components/common/ThemedText';
import { useSignal } from '@/hooks/forecast/use-signal';
import { useSpeaker } from '@/hooks/forecast/use-speaker';

/** The header's second sentence, for strong wind only. */
export const WindLine = ({ forecast }: { forecast: Forecast }): ReactElement | null => {
  const sentence = windSentence(forecast.slots, useSignal(forecast.place), useSpeaker());
  if (sentence === null) return null;
  return (
    <View accessible style={styles.line}>
      <Glyph icon={WindIcon} size={22} color="white" />
      <ThemedText color="white" bold style={styles.words}>
        {sentence}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 10,
    marginHorizontal: MARGIN.page,
    marginBottom: 14,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    backgroundColor: ON_BACKDROP.band,
  },
  words: { flexShrink: 1 },
});
