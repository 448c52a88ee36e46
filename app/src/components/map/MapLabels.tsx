import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MARGIN, TOUCH_TARGET } from '@/assets/theme';
import type { MapContent } from '@/hooks/map/use-map-content';

import { Floating } from './Floating';
import { Legend } from './Legend';
import { MAP_GAP } from './MapButtons';
import { ProblemChip } from './ProblemChip';
import { ShapesTimeChip, TimeChip } from './TimeChip';

const WIDEST_LEGEND = 264;

interface Props {
  content: MapContent;
  /** The room that the player takes at the foot. */
  bottom: number;
  /** The legend gives its words back to the map. They stay in the info sheet. */
  cramped: boolean;
}

/** What the map says about itself, down its left side: times, troubles and the legend. */
export const MapLabels = ({
  content: { name, def, player, shapes },
  bottom,
  cramped,
}: Props): ReactElement => {
  const { t } = useTranslation('map');
  const { frames, shown } = player;
  return (
    <View style={[styles.labels, { marginBottom: bottom }]}>
      {name && <TimeChip name={name} def={def} player={player} />}
      <ScrollView
        tabIndex={cramped ? 0 : -1}
        style={styles.troubles}
        contentContainerStyle={styles.list}
      >
        {frames.unavailable && <ProblemChip text={t('unavailable')} onRetry={frames.retry} />}
        <ShapesTimeChip datings={shapes.datings} onlyIfDoubtful={name !== undefined} />
        {shapes.problems.map((text) => (
          <ProblemChip key={text} text={text} />
        ))}
      </ScrollView>
      {def && shown && (
        <Floating style={styles.legend}>
          <Legend def={def} bare={cramped} />
        </Floating>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  labels: {
    flex: 1,
    gap: MAP_GAP / 2,
    padding: MARGIN.map,
    paddingRight: MARGIN.map + TOUCH_TARGET + MAP_GAP,
    pointerEvents: 'box-none',
  },
  troubles: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  list: { gap: MAP_GAP / 2 },
  legend: { maxWidth: WIDEST_LEGEND, marginTop: 'auto', pointerEvents: 'none' },
});
