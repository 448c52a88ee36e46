import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { useMapColors } from '@/assets/map-theme';
import { TOUCH_TARGET } from '@/assets/theme';

import { MARKER_STACKING, type PlacedMarker } from './marker-layout';
import { MarkerFace } from './MarkerFace';

const CENTRE = { x: 0.5, y: 0.5 };
const REDRAW_MS = 500;

export const PhoneMarker = ({ marker }: { marker: PlacedMarker }): ReactElement => {
  const { lat, lon, label, form, color, text, size, caption, onPress } = marker;
  // Android copies a marker's view to a bitmap many times a second for as long as it is tracked.
  const look = JSON.stringify([form, color, text, size, caption, useMapColors().text]);
  const [drawnLook, setDrawnLook] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDrawnLook(look), REDRAW_MS);
    return () => clearTimeout(timer);
  }, [look]);

  // The map cuts off whatever leaves the view, and places the view by its middle.
  const least = Math.max(size, onPress ? TOUCH_TARGET : 0);
  const room = {
    width: Math.max(least, caption ? 2 * Math.abs(caption.x) + 1.3 * caption.width : 0),
    height: Math.max(least, caption ? 2 * Math.abs(caption.y) + caption.height : 0),
  };
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTRE}
      zIndex={MARKER_STACKING[form]}
      tracksViewChanges={drawnLook !== look}
      accessibilityLabel={label}
      stopPropagation
      onPress={onPress && (() => onPress())}
    >
      <View collapsable={false} style={[styles.room, room]}>
        <MarkerFace marker={marker} />
      </View>
    </Marker>
  );
};

const styles = StyleSheet.create({ room: { alignItems: 'center', justifyContent: 'center' } });
