import type { Position } from '@tfm/core/geo/position';
import type { Bounds } from '@tfm/core/geo/position';
import { LAND_BOUNDS, unpackRing } from '@tfm/core/map/land';
import type { Feature, FeatureCollection } from 'geojson';
import type {
  Coordinates,
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import { CASING, type MapColors } from '@/assets/map-theme';

import packedLand from './land-fine.generated.json';
import type { MapLine, MapPolygon } from './shapes';

/** The layers in which a tap looks for a shape. */
export const SHAPE_LAYERS = ['line-casing', 'polygon'];

const pairs = (points: Position[]): number[][] => points.map(({ lat, lon }) => [lon, lat]);

export const cornersOf = ({ north, south, east, west }: Bounds): Coordinates => [
  [west, north],
  [east, north],
  [east, south],
  [west, south],
];

const featureOf = (shape: MapPolygon | MapLine): Feature => {
  const { points, onPress, ...properties } = shape;
  return {
    type: 'Feature',
    properties,
    geometry:
      'fillOpacity' in shape
        ? { type: 'Polygon', coordinates: [pairs([...points, points[0]])] }
        : { type: 'LineString', coordinates: pairs(points) },
  };
};

export const featuresOf = (shapes: (MapPolygon | MapLine)[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features: shapes.map(featureOf),
});

const byZoom = (far: number, near: number): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['zoom'],
  3,
  far,
  8,
  near,
];

const OWN_COLOR: ExpressionSpecification = ['get', 'color'];
const OWN_WIDTH: ExpressionSpecification = ['get', 'width'];
const DASHED: ExpressionSpecification = ['to-boolean', ['get', 'dashed']];
const LINE = { type: 'line', layout: { 'line-join': 'round' } } as const;

/** The coast is most of the work of a redraw, and round joins would multiply its triangles. */
const COAST = { type: 'line', source: 'land', layout: { 'line-join': 'miter' } } as const;

/** From the bottom up: everything that gives bearings lies above the picture. */
export const layersIn = (colors: MapColors): LayerSpecification[] => {
  const casing = { 'line-color': colors.casing, 'line-opacity': CASING.opacity };
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': colors.sea } },
    {
      ...COAST,
      id: 'shallows',
      paint: {
        'line-color': colors.shallows ?? colors.sea,
        'line-opacity': colors.shallows ? 1 : 0,
        'line-width': byZoom(7, 40),
        'line-blur': byZoom(5, 30),
      },
    },
    { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': colors.land } },
    { id: 'picture', type: 'raster', source: 'picture', paint: { 'raster-fade-duration': 0 } },
    {
      ...COAST,
      id: 'coast-casing',
      paint: { ...casing, 'line-width': byZoom(2.2, 3.2) },
    },
    {
      ...COAST,
      id: 'coast',
      paint: { 'line-color': colors.coast, 'line-width': byZoom(0.9, 1.3) },
    },
    {
      id: 'polygon',
      type: 'fill',
      source: 'polygons',
      paint: { 'fill-color': OWN_COLOR, 'fill-opacity': ['get', 'fillOpacity'] },
    },
    {
      ...LINE,
      id: 'polygon-edge',
      source: 'polygons',
      paint: { 'line-color': OWN_COLOR, 'line-width': 1.2 },
    },
    {
      ...LINE,
      id: 'line-casing',
      source: 'lines',
      paint: { ...casing, 'line-width': ['+', OWN_WIDTH, CASING.extraWidth] },
    },
    {
      ...LINE,
      id: 'line',
      source: 'lines',
      filter: ['!', DASHED],
      paint: { 'line-color': OWN_COLOR, 'line-width': OWN_WIDTH },
    },
    {
      ...LINE,
      id: 'dashed-line',
      source: 'lines',
      filter: DASHED,
      paint: { 'line-color': OWN_COLOR, 'line-width': OWN_WIDTH, 'line-dasharray': [2.5, 2] },
    },
  ];
};

/** It names no tile server, font host or sprite: all of it is in the bundle. */
export const styleIn = (colors: MapColors): StyleSpecification => ({
  version: 8,
  transition: { duration: 0 },
  sources: {
    land: {
      type: 'geojson',
      maxzoom: 10,
      tolerance: 0.7,
      data: {
        type: 'MultiPolygon',
        coordinates: packedLand.map((ring) => [pairs(unpackRing(ring))]),
      },
    },
    picture: { type: 'image', coordinates: cornersOf(LAND_BOUNDS) },
    polygons: { type: 'geojson', data: featuresOf([]) },
    lines: { type: 'geojson', data: featuresOf([]) },
  },
  layers: layersIn(colors),
});
