const COOLING_C_PER_M = 0.0065;

/**
 * What to add to the model's temperature, which is for the mean ground of a 28 km cell, to get a
 * town's. With either height unknown, nothing.
 */
export const heightCorrectionC = (townM: number | null, modelGroundM: number | null): number =>
  townM === null || modelGroundM === null ? 0 : (modelGroundM - townM) * COOLING_C_PER_M;
