import { type ColorScale, RAIN_COLORS } from '../raster/scale';

/** The lower edge of each rain colour, in mm, by the length of the window in hours. */
const EDGES_MM = {
  1: [0.1, 1, 2.5, 7.5, 15, 30, 50, 75],
  3: [0.1, 2.5, 7.5, 20, 45, 90, 130, 180],
  6: [0.1, 5, 15, 30, 60, 100, 150, 250],
  12: [0.1, 5, 20, 40, 75, 150, 225, 350],
  24: [0.1, 10, 25, 50, 100, 200, 300, 450],
} as const;

export type RainfallHours = keyof typeof EDGES_MM;

/** Measured dryness has a colour, so that blank can only mean that no gauge knows. */
const DRY = { from: 0, color: '#B4B9C4', alpha: 120 };

export const rainfallScale = (hours: RainfallHours): ColorScale => ({
  classes: [
    DRY,
    ...EDGES_MM[hours].map((from, index) => ({ from, color: RAIN_COLORS[index], alpha: 220 })),
  ],
});
