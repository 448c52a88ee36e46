import { daySky } from '@tfm/core/forecast/sky';
import type { DayAhead } from '@tfm/core/forecast/timeline';
import type { Position } from '@tfm/core/geo/position';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MARGIN, useTheme } from '@/assets/theme';
import { Tappable } from '@/components/common/Tappable';
import { ThemedText } from '@/components/common/ThemedText';
import { useSpeaker } from '@/hooks/forecast/use-speaker';
import { useSetting } from '@/store/settings';

import { chartSeries } from './chart-series';
import { AXIS_WIDTH, ChartPanel } from './ChartPanel';
import { daySentence } from './row-words';
import { SkySymbol } from './SkySymbol';

const HEADING_HEIGHT = 56;
/** A stub of a day that is narrower than this has no room for its name. */
const NAMED_FROM_WIDTH = 22;

interface Props {
  days: DayAhead[];
  place: Position;
  onOpenDay(date: string): void;
}

/** All the days at once, with no scrolling: three series over one time axis, a column a day. */
export const ForecastChart = ({ days, place, onOpenDay }: Props): ReactElement => {
  const speaker = useSpeaker();
  const { t, format } = speaker;
  const theme = useTheme();
  const rainUnit = useSetting('rainUnit');
  const temperatureUnit = useSetting('temperatureUnit');
  const [width, setWidth] = useState(0);
  const slots = days.flatMap((day) => day.slots);
  const slotWidth = width / slots.length;

  return (
    <View style={styles.chart}>
      <View>
        <View
          style={styles.columns}
          // A screen that is behind another measures zero in a browser.
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        >
          {days.map((day, index) => (
            <Tappable
              key={day.date}
              aria-label={daySentence(day, place, speaker)}
              onPress={() => onOpenDay(day.date)}
              style={[
                styles.column,
                { flex: day.slots.length },
                index % 2 === 1 && { backgroundColor: theme.colors.tint },
              ]}
            >
              {day.slots.length * slotWidth >= NAMED_FROM_WIDTH && (
                <>
                  <ThemedText variant="small" color="ink" bold maxScale={1.1}>
                    {format.shortWeekday(day.midnightMs)}
                  </ThemedText>
                  <SkySymbol {...daySky(day.slots, place)} size={24} />
                </>
              )}
            </Tappable>
          ))}
        </View>
        <View style={styles.panels}>
          {width > 0 &&
            chartSeries(slots, { rainUnit, temperatureUnit, theme }, speaker).map((series) => (
              <ChartPanel key={series.title} {...series} slotWidth={slotWidth} />
            ))}
        </View>
      </View>
      <ThemedText variant="small">{t('days.chartHint')}</ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: 8, paddingHorizontal: MARGIN.page, paddingTop: 8 },
  columns: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: AXIS_WIDTH,
    right: 0,
    flexDirection: 'row',
  },
  column: {
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingTop: 6,
  },
  // Taps fall through to the day behind.
  panels: { paddingTop: HEADING_HEIGHT, pointerEvents: 'none' },
});
