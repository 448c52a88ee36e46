import { placeLabel, type SavedPlace } from '@tfm/core/places/saved-place';
import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MARGIN, useTheme } from '@/assets/theme';
import { Glyph } from '@/components/common/Glyph';
import { Tappable } from '@/components/common/Tappable';
import { ThemedText } from '@/components/common/ThemedText';
import { showForecast } from '@/navigators/navigation';
import { useSavedPlaces } from '@/store/places';

import { SkySymbol } from './SkySymbol';
import { useNextRain } from './use-next-rain';

const PlaceLine = ({ place }: { place: SavedPlace }): ReactElement => {
  const { colors } = useTheme();
  const { sky, text } = useNextRain(place);
  return (
    <Tappable
      onPress={() => showForecast(place)}
      style={[styles.strip, { backgroundColor: colors.raised, borderColor: colors.hairline }]}
    >
      {sky && <SkySymbol {...sky} size={32} />}
      <ThemedText variant="caption" color="text" maxScale={1.3} style={styles.text}>
        <ThemedText variant="caption" color="ink" bold maxScale={1.3}>
          {placeLabel(place)}:
        </ThemedText>{' '}
        {text}
      </ThemedText>
      <Glyph icon={ChevronIcon} size={16} />
    </Tappable>
  );
};

/** The first saved place's next rain, so that the home screen answers the question too. */
export const HomeSummary = (): ReactElement | null => {
  const [first] = useSavedPlaces();
  return first ? <PlaceLine place={first} /> : null;
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: MARGIN.map,
    paddingVertical: 6,
    borderBottomWidth: 1,
  },
  text: { flex: 1 },
});
