import { placeLabel, type SavedPlace } from '@tfm/core/places/saved-place';
import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MARGIN, useTheme } from '@/assets/theme';
import { Glyph } from '@/components/common/Glyph';
import { Tappable } from '@/components/common/Tappable';
import { ThemedText } from '@/components/common/ThemedText';
import { useNextRain } from '@/hooks/forecast/use-next-rain';
import { showForecast } from '@/navigators/navigation';
import { device } from '@/platform/device';
import { useSavedPlaces } from '@/store/places';

import { SkySymbol } from './SkySymbol';

const LARGEST_TEXT = 1.3;
/** In a window shorter than this, in the user's size of text, the line would crowd out the map. */
const NEEDS_HEIGHT = 500;

const PlaceLine = ({ place }: { place: SavedPlace }): ReactElement => {
  const { colors } = useTheme();
  const { sky, text } = useNextRain(place);
  return (
    <Tappable
      onPress={() => showForecast(place)}
      style={[styles.strip, { backgroundColor: colors.raised, borderColor: colors.hairline }]}
    >
      {sky && <SkySymbol {...sky} size={32} />}
      <ThemedText variant="caption" color="text" maxScale={LARGEST_TEXT} style={styles.text}>
        <ThemedText variant="caption" color="ink" bold maxScale={LARGEST_TEXT}>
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
  const height = useWindowDimensions().height / Math.min(device.useTextScale(), LARGEST_TEXT);
  return first && height >= NEEDS_HEIGHT ? <PlaceLine place={first} /> : null;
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
