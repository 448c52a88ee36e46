import { legendOf } from '@tfm/core/map/legend';
import type { LayerDef } from '@tfm/core/schemas/layers';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/assets/theme';
import { ThemedText } from '@/components/common/ThemedText';
import { device } from '@/platform/device';
import { useSetting } from '@/store/settings';

import { MAP_TEXT_SCALE } from './Floating';
import { scaleOf } from './layer-words';

const MARK_WIDTH = 60;
const SMALL = { variant: 'small', maxScale: MAP_TEXT_SCALE } as const;

const figure = (value: number): string => String(value).replace('-', '−');

interface Props {
  def: LayerDef;
  /** Only the colours and their figures. */
  bare?: boolean;
}

/** A raster's colour scale in the user's units, with what it measures and whose data it is. */
export const Legend = memo(({ def, bare }: Props): ReactElement => {
  const { t } = useTranslation('map');
  const { colors: theme } = useTheme();
  const units = {
    temperatureUnit: useSetting('temperatureUnit'),
    rainUnit: useSetting('rainUnit'),
  };
  const textScale = Math.min(device.useTextScale(), MAP_TEXT_SCALE);
  const { unit, colors, marks } = legendOf(def, units, textScale > 1.1 ? 4 : 6);
  const scale = scaleOf(def);
  const title = scale ? t(`scale.${scale}.title`, { unit }) : unit;
  const ends =
    marks.length > 0
      ? [marks[0], marks[marks.length - 1]].map(({ value }) => figure(value))
      : [t('legend.light'), t('legend.heavy')];
  return (
    <View
      accessible
      role="img"
      aria-label={t('legend.spoken', { title, from: ends[0], to: ends[1], credit: def.credit })}
      testID="legend"
      style={styles.legend}
    >
      {!bare && (
        <ThemedText {...SMALL} color="text">
          {title}
        </ThemedText>
      )}
      <View style={[styles.bar, { borderColor: theme.hairline }]}>
        {colors.map((backgroundColor, index) => (
          <View key={index} style={[styles.swatch, { backgroundColor }]} />
        ))}
      </View>
      <View style={[styles.marks, { height: 16 * textScale }]}>
        {marks.length === 0 &&
          ends.map((word) => (
            <ThemedText key={word} {...SMALL}>
              {word}
            </ThemedText>
          ))}
        {marks.map(({ at, value }) => (
          <ThemedText key={at} {...SMALL} center style={[styles.mark, { left: `${100 * at}%` }]}>
            {figure(value)}
          </ThemedText>
        ))}
      </View>
      {!bare && (
        <ThemedText {...SMALL} maxScale={1} numberOfLines={1}>
          {def.credit.split(';')[0]}
        </ThemedText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { paddingHorizontal: 8, paddingVertical: 4 },
  bar: {
    flexDirection: 'row',
    height: 10,
    marginTop: 2,
    borderRadius: 3,
    borderWidth: 1,
    overflow: 'hidden',
  },
  swatch: { flex: 1 },
  marks: { flexDirection: 'row', justifyContent: 'space-between' },
  mark: { position: 'absolute', width: MARK_WIDTH, marginLeft: -MARK_WIDTH / 2 },
});
