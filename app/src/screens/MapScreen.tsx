import type { Padding } from '@tfm/core/map/camera';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useMapColors } from '@/assets/map-theme';
import { MARGIN, TOUCH_TARGET } from '@/assets/theme';
import { Page } from '@/components/common/Page';
import { HomeSummary } from '@/components/forecast/HomeSummary';
import { Floating } from '@/components/map/Floating';
import { Legend } from '@/components/map/Legend';
import { MAP_GAP, MapButtons } from '@/components/map/MapButtons';
import { MapInfo } from '@/components/map/MapInfo';
import { PlayerBar } from '@/components/map/PlayerBar';
import { ProblemChip } from '@/components/map/ProblemChip';
import type { MapViewport } from '@/components/map/shapes';
import { TimeChip } from '@/components/map/TimeChip';
import { useFocus } from '@/components/map/use-focus';
import { useMapContent } from '@/components/map/use-map-content';
import { ShareButton } from '@/components/share/ShareButton';
import { StormStrip } from '@/components/typhoon/StormStrip';
import { MapSurface } from '@/platform/MapSurface';
import type { MapHandle } from '@/platform/MapSurface.types';

/** Clear of the time chip above, and of the legend and the player below. */
const PADDING: Padding = { top: 48, right: MARGIN.map, bottom: 150, left: MARGIN.map };
const WIDEST_PLAYER = 560;
const WIDEST_LEGEND = 264;

export const MapScreen = (): ReactElement => {
  const { t } = useTranslation('map');
  const map = useRef<MapHandle>(null);
  const pictured = useRef<View>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [playerHeight, setPlayerHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const top = summaryHeight && summaryHeight + MAP_GAP;
  const padding = useMemo(() => ({ ...PADDING, top: PADDING.top + top }), [top]);
  const { name, def, player, shapes, dating, subject } = useMapContent(viewport);
  const { frames, shown } = player;
  const { focus, showAll } = useFocus(def, frames.resting, viewport);
  const hasPlayer = def?.animated === true && (shown !== null || !frames.unavailable);
  const bottom = hasPlayer ? playerHeight + MAP_GAP : 0;

  return (
    <Page dating={dating}>
      <StormStrip />
      <View style={styles.fill}>
        {/* What a shared picture shows: the map and its labels, with no buttons. */}
        <View
          ref={pictured}
          collapsable={false}
          style={[styles.fill, { backgroundColor: useMapColors().sea }]}
        >
          <MapSurface
            ref={map}
            label={t('label')}
            focus={focus}
            padding={padding}
            picture={player.picture}
            awaitingPicture={player.awaitingPicture}
            areas={shapes.areas}
            lines={shapes.lines}
            markers={shapes.markers}
            onPictureShown={player.onPictureShown}
            onViewport={setViewport}
          />
          <View style={[styles.labels, { marginTop: top, marginBottom: bottom }]}>
            {name && <TimeChip name={name} def={def} player={player} />}
            {frames.unavailable && <ProblemChip text={t('unavailable')} onRetry={frames.retry} />}
            {shapes.problems.length > 0 && (
              <ScrollView
                tabIndex={0}
                style={styles.problems}
                contentContainerStyle={styles.problemList}
              >
                {shapes.problems.map((text) => (
                  <ProblemChip key={text} text={text} />
                ))}
              </ScrollView>
            )}
            {def && shown && (
              <Floating style={styles.legend}>
                <Legend def={def} />
              </Floating>
            )}
          </View>
        </View>

        <View style={styles.controls}>
          <View
            style={[styles.summary, top === 0 && styles.empty]}
            onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}
          >
            <HomeSummary />
          </View>
          <MapButtons onZoom={(levels) => map.current?.zoomBy(levels)} onShowAll={showAll}>
            <ShareButton
              subject={subject}
              view={pictured}
              snapshot={async () => map.current?.snapshot() ?? null}
              look="floating"
            />
            <MapInfo def={def} shapes={shapes} credit={subject.credit} />
          </MapButtons>
          {hasPlayer && (
            <Floating
              style={styles.player}
              onLayout={({ nativeEvent }) => setPlayerHeight(nativeEvent.layout.height)}
            >
              <PlayerBar player={player} basis={def.basis ?? 'observed'} />
            </Floating>
          )}
        </View>
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  labels: {
    flex: 1,
    gap: MAP_GAP,
    padding: MARGIN.map,
    paddingRight: MARGIN.map + TOUCH_TARGET + MAP_GAP,
    pointerEvents: 'box-none',
  },
  problems: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  problemList: { gap: MAP_GAP / 2 },
  legend: { maxWidth: WIDEST_LEGEND, marginTop: 'auto', pointerEvents: 'none' },
  controls: { position: 'absolute', inset: MARGIN.map, gap: MAP_GAP, pointerEvents: 'box-none' },
  summary: { maxWidth: WIDEST_PLAYER },
  empty: { marginBottom: -MAP_GAP },
  player: { maxWidth: WIDEST_PLAYER },
});
