import type { Dating } from '@tfm/core/freshness';
import type { Bounds, Position } from '@tfm/core/geo/position';

/** What is drawn over the base map, in terms that the phone's map and the browser's both follow. */
interface Shape {
  /** Unique on the map. */
  id: string;
  /** `#RRGGBB` */
  color: string;
  onPress?(): void;
}

export interface MapLine extends Shape {
  points: Position[];
  width: number;
  dashed?: boolean;
}

export interface MapPolygon extends Shape {
  /** The outer ring. */
  points: Position[];
  /** 0 to 1. The outline is solid. */
  fillOpacity: number;
}

export interface MapMarker extends Shape, Position {
  /** What a screen reader says. */
  label: string;
  /** `badge` holds its text, as for a cluster's count; the others write it beside them. */
  form: 'dot' | 'badge' | 'cyclone';
  text?: string;
  /** Across, in points. */
  size?: number;
}

/** One vector layer's contribution to the map. A layer that is off gives `{}`. */
export interface MapShapes {
  lines?: MapLine[];
  polygons?: MapPolygon[];
  markers?: MapMarker[];
  /** Whole sentences on what is unavailable or unknown: "Layer unavailable: stream gauges". */
  problems?: string[];
  /** Whole sentences for the map's info sheet: coverage and meaning. */
  notes?: string[];
  /** For the shared picture: cyclone and bulletin number. */
  captions?: string[];
  credit?: string;
  dating?: Dating | null;
}

export interface MapViewport {
  bounds: Bounds;
  /** Web Mercator zoom, for 256-point tiles. */
  zoom: number;
}
