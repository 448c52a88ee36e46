import type { Bounds, Position } from './position';

/** Web Mercator northing, scaled so that one unit equals one degree of longitude. */
export const mercatorY = (lat: number): number =>
  (Math.asinh(Math.tan((lat * Math.PI) / 180)) * 180) / Math.PI;

export const mercatorLat = (y: number): number =>
  (Math.atan(Math.sinh((y * Math.PI) / 180)) * 180) / Math.PI;

/** A Web Mercator picture with square pixels; its bounds are outer edges. */
export interface MercatorGrid {
  bounds: Bounds;
  width: number;
  height: number;
}

export const mercatorGrid = (bounds: Bounds, width: number): MercatorGrid => ({
  bounds,
  width,
  height: Math.round(
    (width * (mercatorY(bounds.north) - mercatorY(bounds.south))) / (bounds.east - bounds.west),
  ),
});

/** The longitude at the centre of a column. */
export const columnLon = ({ bounds, width }: MercatorGrid, x: number): number =>
  bounds.west + ((x + 0.5) * (bounds.east - bounds.west)) / width;

/** The latitude at the centre of a row. */
export const rowLat = ({ bounds, height }: MercatorGrid, y: number): number => {
  const top = mercatorY(bounds.north);
  return mercatorLat(top - ((y + 0.5) * (top - mercatorY(bounds.south))) / height);
};

/** The column and row that hold a position; either may fall outside the picture. */
export const pixelAt = (
  { bounds, width, height }: MercatorGrid,
  { lat, lon }: Position,
): { x: number; y: number } => {
  const top = mercatorY(bounds.north);
  return {
    x: Math.floor((width * (lon - bounds.west)) / (bounds.east - bounds.west)),
    y: Math.floor((height * (top - mercatorY(lat))) / (top - mercatorY(bounds.south))),
  };
};
