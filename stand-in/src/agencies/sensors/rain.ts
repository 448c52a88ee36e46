import type { Position } from '@tfm/core/geo/position';
import { HOUR_MS, MINUTE_MS } from '@tfm/core/time';

import { rainFieldAt, type World } from '../../world';

export const STEP_MS = 10 * MINUTE_MS;

/** The rain in the ten-minute steps that end at a time. */
export const rainMmAt = (
  world: World,
  { lat, lon }: Position,
  endMs: number,
  steps = 1,
): number => {
  let rainMm = 0;
  for (let step = 0; step < steps; step += 1) {
    rainMm += (rainFieldAt(world, endMs - (step + 0.5) * STEP_MS)(lat, lon) * STEP_MS) / HOUR_MS;
  }
  return rainMm;
};
