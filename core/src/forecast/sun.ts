import { getPosition } from 'suncalc';

import type { Position } from '../geo/position';

/** Sunset's true altitude of -0.833°, plus the 0.484° of refraction that suncalc adds below the horizon. */
const SUNSET_ALTITUDE_DEG = -0.349;

export const sunAltitudeDeg = ({ lat, lon }: Position, timeMs: number): number =>
  getPosition(new Date(timeMs), lat, lon).altitude;

export const isNight = (position: Position, timeMs: number): boolean =>
  sunAltitudeDeg(position, timeMs) < SUNSET_ALTITUDE_DEG;
