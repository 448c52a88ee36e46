import type { Position } from '@tfm/core/geo/position';
import { RADAR_COLORS } from '@tfm/core/raster/radar';

import { echoAt, type Mosaic } from './mosaic';

export interface MosaicDescription {
  echoPixels: number;
  levels: { level: number; color: string; pixels: number }[];
  at?: Position & { level: number | null; color: string | null };
}

/** What `read radar` prints: the pixels of each echo level, and the level at a place. */
export const describeMosaic = (mosaic: Mosaic, at?: Position): MosaicDescription => {
  const levels = RADAR_COLORS.map((color, i) => ({ level: i + 1, color, pixels: 0 }));
  for (const level of mosaic) if (level > 0) levels[level - 1].pixels += 1;
  const level = at ? echoAt(mosaic, at.lat, at.lon) : null;
  return {
    echoPixels: levels.reduce((sum, { pixels }) => sum + pixels, 0),
    levels,
    ...(at && { at: { ...at, level, color: level === null ? null : RADAR_COLORS[level - 1] } }),
  };
};
