import type { DayAhead } from '@tfm/core/forecast/days-ahead';
import type { Position } from '@tfm/core/geo/position';
import PreviousIcon from 'lucide-static/icons/chevron-left.svg';
import NextIcon from 'lucide-static/icons/chevron-right.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/common/GlyphButton';
import { Sheet } from '@/components/common/Sheet';
import { ThemedText } from '@/components/common/ThemedText';
import { useSpeaker } from '@/hooks/forecast/use-speaker';

import { dayName } from './row-words';
import { SlotRow } from './SlotRow';

interface Props {
  days: DayAhead[];
  index: number;
  place: Position;
  /** With null, closes the sheet. */
  onOpen(date: string | null): void;
}

/** One day's slots, with arrows to its neighbours. */
export const DaySheet = ({ days, index, place, onOpen }: Props): ReactElement => {
  const speaker = useSpeaker();
  const { t } = speaker;
  const day = days[index];
  return (
    <Sheet title={t('days.sheet')} share={0.88} onClose={() => onOpen(null)}>
      <View style={styles.pager}>
        <GlyphButton
          icon={PreviousIcon}
          label={t('days.previous')}
          disabled={index === 0}
          onPress={() => onOpen(days[index - 1].date)}
        />
        <View accessible aria-live="polite" style={styles.name}>
          <ThemedText bold center maxScale={1.5}>
            {dayName(day.midnightMs, speaker)}
          </ThemedText>
          {day.partial && (
            <ThemedText variant="small" center>
              {t('days.partial')}
            </ThemedText>
          )}
        </View>
        <GlyphButton
          icon={NextIcon}
          label={t('days.next')}
          disabled={index === days.length - 1}
          onPress={() => onOpen(days[index + 1].date)}
        />
      </View>
      <View role="list">
        {day.parts.map((part) => (
          <SlotRow key={part.fromMs} part={part} place={place} />
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4, paddingBottom: 4 },
  name: { flex: 1 },
});
