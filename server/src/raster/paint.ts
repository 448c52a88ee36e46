import { columnLon, type MercatorGrid, rowLat } from '@tfm/core/geo/mercator';
import { type ColorScale, paletteIndex } from '@tfm/core/raster/scale';

import { encodePalettePng } from '../formats/palette-png';

/** Draws a field as a Web Mercator palette PNG. `valueAt` gives NaN where it knows nothing. */
export const paintRaster = (
  grid: MercatorGrid,
  scale: ColorScale,
  valueAt: (lat: number, lon: number) => number,
): Buffer => {
  const lons = Float64Array.from({ length: grid.width }, (_, x) => columnLon(grid, x));
  const indices = new Uint8Array(grid.width * grid.height);
  for (let y = 0; y < grid.height; y += 1) {
    const lat = rowLat(grid, y);
    for (let x = 0; x < grid.width; x += 1) {
      indices[y * grid.width + x] = paletteIndex(scale, valueAt(lat, lons[x]));
    }
  }
  return encodePalettePng(grid, indices, scale);
};
