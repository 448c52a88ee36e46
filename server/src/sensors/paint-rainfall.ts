import { mercatorGrid } from '@tfm/core/geo/mercator';
import { KM_PER_DEGREE, type Position } from '@tfm/core/geo/position';
import { type RainfallHours, rainfallScale } from '@tfm/core/sensors/rainfall-scale';

import { paintRaster } from '../raster/paint';

export const RAINFALL_GRID = mercatorGrid({ north: 21.5, south: 4, east: 127.5, west: 116 }, 690);

/** A gauge says nothing of rain further off than this. */
const REACH_DEG = 40 / KM_PER_DEGREE;

export interface GaugeTotal extends Position {
  rainMm: number;
}

/**
 * The mean of the gauges in reach, by inverse distance; NaN with none. The weights are Franke and
 * Little's, which fade to nothing at the edge of reach and so leave no rings in the picture.
 */
export const rainfallField = (
  gauges: readonly GaugeTotal[],
): ((lat: number, lon: number) => number) => {
  let row = { lat: NaN, lonScale: 1, gauges };
  return (lat, lon) => {
    if (lat !== row.lat) {
      row = {
        lat,
        lonScale: Math.cos((lat * Math.PI) / 180),
        gauges: gauges.filter((gauge) => Math.abs(gauge.lat - lat) < REACH_DEG),
      };
    }
    let weights = 0;
    let sum = 0;
    for (const gauge of row.gauges) {
      const squared = (gauge.lat - lat) ** 2 + ((gauge.lon - lon) * row.lonScale) ** 2;
      if (squared >= REACH_DEG ** 2) continue;
      const weight = (REACH_DEG / Math.max(Math.sqrt(squared), 1e-6) - 1) ** 2;
      weights += weight;
      sum += weight * gauge.rainMm;
    }
    // Rounded, or a lone gauge that sits on a class's edge would speckle between two colours.
    return Math.round((sum / weights) * 100) / 100;
  };
};

export const paintRainfall = (input: { hours: RainfallHours; gauges: GaugeTotal[] }): Uint8Array =>
  paintRaster(RAINFALL_GRID, rainfallScale(input.hours), rainfallField(input.gauges));
