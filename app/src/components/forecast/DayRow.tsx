import { dayRainClass } from '@tfm/core/forecast/rain-class';
import { daySky } from '@tfm/core/forecast/sky';
import { type DayAhead, slotsByPlace } from '@tfm/core/forecast/timeline';
import type { Position } from '@tfm/core/geo/position';
import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MARGIN, useTheme } from '@/assets/theme';
import { Glyph } from '@/components/common/Glyph';
import { Tappable } from '@/components/common/Tappable';
import { ThemedText } from '@/components/common/ThemedText';

import { RainStrip } from './RainStrip';
import { chanceText, daySentence, shortDayName } from './row-words';
import { SkySymbol } from './SkySymbol';
import { useIsCramped } from './use-is-cramped';
import { useSpeaker } from './use-speaker';

interface Props {
  day: DayAhead;
  place: Position;
  onPress(): void;
}

export const DayRow = ({ day, place, onPress }: Props): ReactElement => {
  const speaker = useSpeaker();
  const { t, format } = speaker;
  const { colors } = useTheme();
  const cramped = useIsCramped();
  const rainClass = dayRainClass(day.rainMm);
  return (
    <Tappable
      aria-label={daySentence(day, place, speaker)}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.hairline }]}
    >
      <View style={styles.line}>
        <View style={cramped ? styles.wideDay : styles.day}>
          <ThemedText bold color="ink">
            {shortDayName(day.midnightMs, speaker)}
          </ThemedText>
          <ThemedText variant="caption">{format.date(day.midnightMs)}</ThemedText>
        </View>
        <SkySymbol {...daySky(day.slots, place)} size={40} />
        <View style={!cramped && styles.temperatures}>
          <ThemedText color="secondary" center maxScale={1.5}>
            {format.temperature(day.minTempC)}{' '}
            <ThemedText bold maxScale={1.5}>
              {format.temperature(day.maxTempC)}
            </ThemedText>
          </ThemedText>
        </View>
        <View style={cramped ? styles.wideRain : styles.rain}>
          <View style={styles.figures}>
            <ThemedText variant="caption">{chanceText(day.chancePct, speaker)}</ThemedText>
            <ThemedText variant="caption" color="text" bold>
              {format.rain(day.rainMm)}
            </ThemedText>
          </View>
          <RainStrip slots={slotsByPlace(day)} />
        </View>
        {!cramped && <Glyph icon={ChevronIcon} size={16} />}
      </View>
      {(rainClass || day.partial) && (
        <View style={styles.notes}>
          <ThemedText variant="small">{day.partial && t('days.partial')}</ThemedText>
          <ThemedText variant="small" color="error" bold style={styles.warning}>
            {rainClass && t(`dayRain.${rainClass}`)}
          </ThemedText>
        </View>
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 70, marginHorizontal: MARGIN.page, paddingVertical: 10, borderBottomWidth: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  day: { flex: 6 },
  temperatures: { flex: 7 },
  rain: { flex: 11 },
  wideDay: { flexGrow: 1 },
  wideRain: { width: '100%' },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    marginTop: 2,
    paddingRight: 22,
  },
  warning: { flexShrink: 1 },
});
