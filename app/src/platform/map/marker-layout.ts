import { captionOffset, type CaptionSide, placeCaptions } from '@tfm/core/map/captions';
import { useMemo } from 'react';

import { device } from '../device';
import type { MapMarker, MapViewport } from './shapes';

export const MARKER_TEXT_SCALE = 1.3;

const SIZES = { dot: 14, badge: 32, cyclone: 36 } as const;
const LETTER_WIDTH = 7;
const LINE_HEIGHT = 16;
const TEXT_MARGIN = 8;

export interface PlacedMarker extends MapMarker {
  size: number;
  /** Measured from the marker's middle to the caption's. Null where it has none, or no room. */
  caption: { side: CaptionSide; x: number; y: number; width: number; height: number } | null;
}

const NONE: MapMarker[] = [];

/**
 * Lays markers out so that no caption covers another, the cyclones' first. Each of
 * `optional` is left out unless its caption fits. They come back in drawing order, cyclones on top.
 */
export const usePlacedMarkers = (
  markers: MapMarker[],
  viewport: MapViewport | null,
  optional: MapMarker[] = NONE,
): PlacedMarker[] => {
  const scale = Math.min(device.useTextScale(), MARKER_TEXT_SCALE);
  return useMemo(() => {
    const cyclones = markers.filter(({ form }) => form === 'cyclone');
    const others = markers.filter(({ form }) => form !== 'cyclone');
    const wanted = [...cyclones, ...others, ...optional].map((marker, index) => ({
      ...marker,
      optional: index >= markers.length,
      size: marker.size ?? SIZES[marker.form],
      caption:
        marker.text && marker.form !== 'badge'
          ? {
              width: Math.ceil(marker.text.length * LETTER_WIDTH * scale) + TEXT_MARGIN,
              height: Math.ceil(LINE_HEIGHT * scale),
            }
          : null,
    }));
    const sides = viewport ? placeCaptions(wanted, viewport) : [];
    const placed = wanted.flatMap(({ optional, caption, ...marker }, index): PlacedMarker[] => {
      const side = sides[index];
      if (!side || !caption) return optional ? [] : [{ ...marker, caption: null }];
      const offset = captionOffset(side, marker.size, caption);
      return [{ ...marker, caption: { side, ...offset, ...caption } }];
    });
    return [...placed.slice(cyclones.length), ...placed.slice(0, cyclones.length)];
  }, [markers, optional, viewport, scale]);
};
