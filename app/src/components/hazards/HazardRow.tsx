import { boundsOfAreas } from '@tfm/core/hazards/geometry';
import type { HazardGroup } from '@tfm/core/hazards/groups';
import { VECTOR_LAYER } from '@tfm/core/layers';
import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LEVEL_COLORS } from '@/assets/level-colors';
import { MARGIN, useTheme } from '@/assets/theme';
import { Glyph } from '@/components/common/Glyph';
import { Tappable } from '@/components/common/Tappable';
import { ThemedText } from '@/components/common/ThemedText';
import { useHazardWords } from '@/hooks/hazards/use-hazard-words';
import { showOnMap } from '@/navigators/navigation';
import { switchLayer } from '@/store/layers';

const LAYER_OF = { flood: VECTOR_LAYER.floodAreas, landslide: VECTOR_LAYER.landslideAreas };

interface Props {
  group: HazardGroup;
  title: string;
  /** Under the title, above the kind of message and its window. */
  lines: string[];
}

/** A warning with its severity bar. Tapping it shows the area on the map, if it could be placed. */
export const HazardRow = ({ group, title, lines }: Props): ReactElement => {
  const { t } = useTranslation('hazards');
  const { colors } = useTheme();
  const words = useHazardWords();
  const [kind, window] = [words.kind(group), words.window(group)];
  const bounds = boundsOfAreas(group.places);
  const shared = {
    'aria-label': `${[title, ...lines, `${kind}, ${window}`].join('. ')}.`,
    style: [styles.row, { borderColor: colors.hairline }],
  };
  const content = (
    <>
      <View style={[styles.bar, { backgroundColor: colors[LEVEL_COLORS[group.level].fill] }]} />
      <View style={styles.text}>
        <ThemedText bold>{title}</ThemedText>
        {lines.map((line) => (
          <ThemedText key={line} variant="caption" color="text">
            {line}
          </ThemedText>
        ))}
        <View style={styles.terms}>
          <ThemedText variant="caption" style={styles.term}>{`${kind},`}</ThemedText>
          <ThemedText variant="caption" style={styles.term}>
            {window}
          </ThemedText>
        </View>
      </View>
    </>
  );
  if (!bounds) {
    return (
      <View accessible role="group" {...shared}>
        {content}
      </View>
    );
  }

  const show = (): void => {
    for (const hazard of group.hazards)
      void switchLayer({ id: LAYER_OF[hazard], group: 'hazards' }, true);
    showOnMap(bounds);
  };
  return (
    <Tappable {...shared} accessibilityHint={t('showOnMap')} onPress={show}>
      {content}
      <Glyph icon={ChevronIcon} size={20} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: MARGIN.page,
    paddingVertical: 10,
    borderBottomWidth: 1,
  },
  bar: { alignSelf: 'stretch', width: 8, borderRadius: 4 },
  terms: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  term: { flexShrink: 1 },
  text: { flex: 1, gap: 1 },
});
