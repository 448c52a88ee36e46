import { mercatorGrid } from '@tfm/core/geo/mercator';
import { type Bounds, boundsAround, distanceKm } from '@tfm/core/geo/position';
import { RADAR_SCALE } from '@tfm/core/raster/radar';

import { paintRaster } from '../../raster/paint';
import { echoAt, type Mosaic } from '../sources/radar/mosaic';
import type { RadarStation } from './stations';

/** Finer than the mosaic's 1.5 km, so that resampling drops none of its cells. */
const PIXEL_KM = 1;

export interface StationCut {
  id: string;
  bounds: Bounds;
  png: Uint8Array;
}

/** The part of the national mosaic that lies within a station's range ring. */
export const cutStation = (mosaic: Mosaic, { id, range }: RadarStation): StationCut => {
  const grid = mercatorGrid(boundsAround(range, range.radiusKm), (2 * range.radiusKm) / PIXEL_KM);
  const png = paintRaster(grid, RADAR_SCALE, (lat, lon) => {
    const level = echoAt(mosaic, lat, lon);
    return level !== null && distanceKm(range, { lat, lon }) <= range.radiusKm ? level : NaN;
  });
  return { id, bounds: grid.bounds, png };
};
