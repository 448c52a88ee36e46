import type { MercatorGrid } from '@tfm/core/geo/mercator';
import { RAIN_RATE_SCALE } from '@tfm/core/raster/rain-rate';
import { CLOUD_TOP_SCALE } from '@tfm/core/raster/satellite';
import { NO_DATA_INDEX, paletteIndex } from '@tfm/core/raster/scale';

import { decodePalettePng, encodePalettePng } from '../../formats/palette-png';
import { type Cutout, DETAIL_GRID, OVERVIEW_GRID } from './grids';
import { estimateRainRates } from './rain-rate';
import {
  CENTI,
  NO_READING,
  reproject,
  reprojectAveraged,
  type ThermalImage,
} from './thermal-image';

const FREEZING_CENTI_KELVIN = 27_315;

export interface SlotPictures {
  overview: Uint8Array;
  rainRate: Uint8Array;
  /** Never served whole: close-ups are cut from it. */
  detail: Uint8Array;
}

let classOfReading: Uint8Array | undefined;

export const paintCloudTops = (grid: MercatorGrid, readings: Uint16Array): Buffer => {
  const table = (classOfReading ??= new Uint8Array(2 ** 16).map((_, reading) =>
    reading === NO_READING
      ? NO_DATA_INDEX
      : paletteIndex(CLOUD_TOP_SCALE, (reading - FREEZING_CENTI_KELVIN) / CENTI),
  ));
  const indices = new Uint8Array(readings.length);
  for (let i = 0; i < readings.length; i += 1) indices[i] = table[readings[i]];
  return encodePalettePng(grid, indices, CLOUD_TOP_SCALE, 'textured');
};

export const paintSlot = (image: ThermalImage): SlotPictures => {
  const readings = reprojectAveraged(image, OVERVIEW_GRID);
  if (readings.every((reading) => reading === NO_READING)) {
    throw new Error('the scan is blank over the whole area');
  }
  const rates = estimateRainRates(readings, OVERVIEW_GRID.width);
  const rain = new Uint8Array(rates.length).map((_, i) => paletteIndex(RAIN_RATE_SCALE, rates[i]));
  return {
    overview: paintCloudTops(OVERVIEW_GRID, readings),
    rainRate: encodePalettePng(OVERVIEW_GRID, rain, RAIN_RATE_SCALE),
    detail: paintCloudTops(DETAIL_GRID, reproject(image, DETAIL_GRID)),
  };
};

/** One close-up for each cutout of a slot's detail picture. */
export const cutCloseUps = ({
  detail,
  cutouts,
}: {
  detail: Uint8Array;
  cutouts: Cutout[];
}): Uint8Array[] => {
  const whole = decodePalettePng(detail);
  return cutouts.map((cutout) => {
    const { left, top, width, height } = cutout;
    const indices = new Uint8Array(width * height);
    for (let y = 0; y < height; y += 1) {
      const start = (top + y) * whole.width + left;
      indices.set(whole.indices.subarray(start, start + width), y * width);
    }
    return encodePalettePng(cutout, indices, CLOUD_TOP_SCALE, 'textured');
  });
};
