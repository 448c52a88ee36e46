import type { ColorScale } from './scale';

/** The colours of PAGASA's mosaic, from light to heavy. Their rates in mm/h are not known. */
export const RADAR_COLORS = [
  '#83F7E2',
  '#5A9DF8',
  '#0B05F9',
  '#8FFF3B',
  '#6CC721',
  '#57921C',
  '#FFFF37',
  '#DEB817',
  '#E8981D',
  '#DB0800',
  '#9E0400',
  '#E100FF',
  '#AD59D5',
] as const;

/** Echo levels 1 to 13. No echo is no data: the mosaic cannot tell no rain from no radar. */
export const RADAR_SCALE: ColorScale = {
  classes: RADAR_COLORS.map((color, i) => ({ from: i + 1, color, alpha: 255 })),
};
