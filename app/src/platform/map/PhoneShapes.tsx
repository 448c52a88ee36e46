import type { Bounds, Position } from '@tfm/core/geo/position';
import { stretchesWithin } from '@tfm/core/map/land';
import { memo, type ReactElement, useMemo } from 'react';
import { type LatLng, Polygon, Polyline } from 'react-native-maps';

import { CASING, translucent, useMapColors } from '@/assets/map-theme';

import { COARSE_LAND } from './coast';
import { EDGE_WIDTH, type MapLine, type MapPolygon } from './shapes';

/** As far as any picture reaches. */
const COAST_BOUNDS: Bounds = { north: 30, south: 0, east: 147, west: 108 };
const DASHES = [8, 7];

/** On Android, above the picture's 0. */
const STACKING = { coast: 1, polygon: 2, casing: 3, line: 4 } as const;

/**
 * Apple's map stacks overlays in the order in which they last changed, so each new picture covers
 * the lines. A change of `miterLimit`, which round joins ignore, lifts a line again.
 */
interface Lifted {
  miterLimit: number;
}

const toLatLngs = (points: Position[]): LatLng[] =>
  points.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }));

const COASTS = COARSE_LAND.flatMap((ring) => stretchesWithin(COAST_BOUNDS, ring)).map(toLatLngs);

/** A picture hides the base map's own coast. */
export const PhoneCoast = memo(({ miterLimit }: Lifted): ReactElement[] => {
  const { coast } = useMapColors();
  return COASTS.map((coordinates, index) => (
    <Polyline
      key={index}
      coordinates={coordinates}
      strokeColor={coast}
      strokeWidth={1}
      lineJoin="round"
      miterLimit={miterLimit}
      zIndex={STACKING.coast}
    />
  ));
});

export const PhonePolygon = ({
  polygon,
  miterLimit,
}: Lifted & { polygon: MapPolygon }): ReactElement => {
  const { points, holes, color, fillOpacity, onPress } = polygon;
  const { edgeColor = color, edgeWidth = EDGE_WIDTH } = polygon;
  return (
    <Polygon
      coordinates={useMemo(() => toLatLngs(points), [points])}
      holes={useMemo(() => holes?.map(toLatLngs), [holes])}
      strokeColor={edgeColor}
      strokeWidth={edgeWidth}
      fillColor={translucent(color, fillOpacity)}
      lineJoin="round"
      miterLimit={miterLimit}
      zIndex={STACKING.polygon}
      tappable={Boolean(onPress)}
      onPress={onPress && (() => onPress())}
    />
  );
};

export const PhoneLine = ({ line, miterLimit }: Lifted & { line: MapLine }): ReactElement => {
  const { points, color, width, dashed, onPress } = line;
  const { casing } = useMapColors();
  const coordinates = useMemo(() => toLatLngs(points), [points]);
  const both = { coordinates, miterLimit, lineJoin: 'round' } as const;
  return (
    <>
      <Polyline
        {...both}
        strokeColor={translucent(casing, CASING.opacity)}
        strokeWidth={width + CASING.extraWidth}
        zIndex={STACKING.casing}
      />
      <Polyline
        {...both}
        strokeColor={color}
        strokeWidth={width}
        lineCap="butt"
        lineDashPattern={dashed ? DASHES : undefined}
        zIndex={STACKING.line}
        tappable={Boolean(onPress)}
        onPress={onPress && (() => onPress())}
      />
    </>
  );
};
