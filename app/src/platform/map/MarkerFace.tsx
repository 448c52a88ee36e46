import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { inkOn, translucent, useMapColors } from '@/assets/map-theme';
import { textStyleOf } from '@/assets/text-styles';
import { useTheme } from '@/assets/theme';

import { MARKER_TEXT_SCALE, type PlacedMarker } from './marker-layout';

/** The cyclone symbol of the northern hemisphere, open in the middle so that the eye shows. */
const CYCLONE =
  'M27 2C15 2 8 9 8 18a10 10 0 0 0 7.500 9.700C14 30.500 12 32.500 9 34c12 0 19-7 19-16a10 10 0 0 0-7.500-9.700C22 5.500 24 3.500 27 2ZM18 12a6 6 0 1 1 0 12 6 6 0 0 1 0-12Z';
const ALIGN = ['right', 'center', 'left'] as const;
const YOU_DOT = 16;

/** A marker's symbol and caption, centred in whatever holds it. */
export const MarkerFace = ({ marker }: { marker: PlacedMarker }): ReactElement => {
  const { form, color, size, text, caption } = marker;
  const { colors } = useTheme();
  const map = useMapColors();
  const edge = colors[inkOn(color)];
  return (
    <View aria-hidden style={[styles.face, { width: size, height: size }]}>
      {form === 'cyclone' && (
        <Svg width={size} height={size} viewBox="0 0 36 36">
          <Path
            d={CYCLONE}
            fill={color}
            fillRule="evenodd"
            stroke={edge}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Circle cx={18} cy={18} r={1} fill={edge} />
        </Svg>
      )}
      {form === 'you' && (
        <View
          style={[
            styles.face,
            styles.disc,
            styles.round,
            { backgroundColor: translucent(color, 0.3) },
          ]}
        >
          <View
            style={[
              styles.you,
              styles.round,
              { backgroundColor: color, borderColor: colors.white },
            ]}
          />
        </View>
      )}
      {(form === 'dot' || form === 'badge') && (
        <View
          style={[
            styles.disc,
            {
              backgroundColor: color,
              borderColor: edge,
              borderRadius: size,
              borderWidth: size < 12 ? 1 : 1.5,
            },
          ]}
        />
      )}
      {form === 'badge' && (
        <Text
          testID="marker-count"
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          style={[
            textStyleOf('small', 1),
            styles.bold,
            styles.count,
            { color: edge, width: 2 * size },
          ]}
        >
          {text}
        </Text>
      )}
      {caption && (
        <Text
          maxFontSizeMultiplier={MARKER_TEXT_SCALE}
          style={[
            textStyleOf('small', MARKER_TEXT_SCALE),
            form === 'cyclone' && styles.bold,
            styles.caption,
            {
              // The width is an estimate, so the text has twice that, away from the marker.
              width: 2 * caption.width,
              left:
                size / 2 + caption.x - caption.width + (Math.sign(caption.x) * caption.width) / 2,
              top: (size - caption.height) / 2 + caption.y,
              textAlign: ALIGN[Math.sign(caption.x) + 1],
              color: form === 'name' ? color : map.text,
              textShadowColor: map.textHalo,
            },
          ]}
        >
          {text}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  disc: { width: '100%', height: '100%' },
  round: { borderRadius: 100 },
  you: { width: YOU_DOT, height: YOU_DOT, borderWidth: 2.5 },
  bold: { fontWeight: '700' },
  count: { position: 'absolute', maxWidth: 200, textAlign: 'center' },
  caption: {
    position: 'absolute',
    paddingHorizontal: 3,
    textShadowRadius: 3,
    textShadowOffset: { width: 0, height: 0 },
  },
});
