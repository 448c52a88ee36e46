import type { Padding } from '@tfm/core/map/camera';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMapColors } from '@/assets/map-theme';
import { MARGIN } from '@/assets/theme';
import { Page } from '@/components/common/Page';
import { CycloneStrip } from '@/components/cyclones/CycloneStrip';
import { HomeSummary } from '@/components/forecast/HomeSummary';
import { Floating, MAP_TEXT_SCALE } from '@/components/map/Floating';
import { MAP_GAP, MapButtons } from '@/components/map/MapButtons';
import { MapInfo } from '@/components/map/MapInfo';
import { MapLabels } from '@/components/map/MapLabels';
import { PlayerBar } from '@/components/map/PlayerBar';
import { ShareButton } from '@/components/share/ShareButton';
import { useFocus } from '@/hooks/map/use-focus';
import { useMapContent } from '@/hooks/map/use-map-content';
import type { MapSnapshot } from '@/hooks/share/subject';
import { device } from '@/platform/device';
import type { MapViewport } from '@/platform/map/shapes';
import { MapSurface } from '@/platform/MapSurface';
import type { MapHandle } from '@/platform/MapSurface.types';

/** Clear of the time chip above, and of the legend and the player below. */
const PADDING: Padding = { top: 48, right: MARGIN.map, bottom: 168, left: MARGIN.map };
const CRAMPED_PADDING: Padding = { ...PADDING, top: MARGIN.map, bottom: 110 };
const ROOMY_HEIGHT = 360;
const WIDEST_PLAYER = 560;

export const MapScreen = (): ReactElement => {
  const { t } = useTranslation('map');
  const map = useRef<MapHandle>(null);
  const pictured = useRef<View>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [playerHeight, setPlayerHeight] = useState(0);
  const [height, setHeight] = useState(Infinity);
  const cramped = height < ROOMY_HEIGHT * Math.min(device.useTextScale(), MAP_TEXT_SCALE);
  const content = useMapContent(viewport);
  const { def, player, shapes, dating, subject } = content;
  const { frames, shown } = player;
  const { focus, showAll } = useFocus(def, frames.resting, viewport);
  const hasPlayer = def?.animated === true && (shown !== null || !frames.unavailable);

  const snapshot = async (): Promise<MapSnapshot> => {
    const uri = (await map.current?.snapshot()) ?? null;
    // A cramped map's legend has no words, and whoever gets the picture has no info button.
    return { uri, legend: shown && (uri || cramped) ? def : undefined };
  };

  return (
    <Page fullWidth dating={dating}>
      <CycloneStrip />
      <HomeSummary />
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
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
            padding={cramped ? CRAMPED_PADDING : PADDING}
            picture={player.picture}
            awaitingPicture={player.awaitingPicture}
            polygons={shapes.polygons}
            lines={shapes.lines}
            markers={shapes.markers}
            onPictureShown={player.onPictureShown}
            onPictureFailed={frames.skip}
            onViewport={setViewport}
          />
          <MapLabels
            content={content}
            bottom={hasPlayer ? playerHeight + MAP_GAP : 0}
            cramped={cramped}
          />
        </View>

        <View style={styles.controls}>
          <MapButtons onZoom={(levels) => map.current?.zoomBy(levels)} onShowAll={showAll}>
            <ShareButton subject={subject} view={pictured} snapshot={snapshot} look="floating" />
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
  controls: { position: 'absolute', inset: MARGIN.map, gap: MAP_GAP, pointerEvents: 'box-none' },

  player: { maxWidth: WIDEST_PLAYER },
});
