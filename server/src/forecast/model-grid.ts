import type { Bounds, Position } from '@tfm/core/geo/position';

/** What is kept of each field: the forecast area and the PAR. */
export const MODEL_BOUNDS: Bounds = { north: 25, south: 4, east: 135, west: 114 };
export const MODEL_STEP_DEG = 0.25;

const axis = (from: number, to: number): number[] =>
  Array.from({ length: (to - from) / MODEL_STEP_DEG + 1 }, (_, nth) => from + nth * MODEL_STEP_DEG);

/** Kept grids run row by row from the south-west corner. */
export const MODEL_LATS = axis(MODEL_BOUNDS.south, MODEL_BOUNDS.north);
export const MODEL_LONS = axis(MODEL_BOUNDS.west, MODEL_BOUNDS.east);
export const MODEL_POINTS = MODEL_LATS.length * MODEL_LONS.length;

/** The nearest grid point to a position inside the area. */
export const cellAt = ({ lat, lon }: Position): number =>
  Math.round((lat - MODEL_BOUNDS.south) / MODEL_STEP_DEG) * MODEL_LONS.length +
  Math.round((lon - MODEL_BOUNDS.west) / MODEL_STEP_DEG);
