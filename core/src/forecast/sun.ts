import type { Position } from '../geo/position';
import { DAY_MS } from '../time';

const RAD = Math.PI / 180;
const J2000_MS = Date.UTC(2000, 0, 1, 12);
/** The sun's centre is this far down when its refracted upper edge meets the horizon. */
const SUNSET_ELEVATION_DEG = -0.833;

/** The almanac's low-precision formulas, which are good to about a minute of time. */
const sunElevationDeg = ({ lat, lon }: Position, timeMs: number): number => {
  const days = (timeMs - J2000_MS) / DAY_MS;
  const anomaly = (357.529 + 0.98560028 * days) * RAD;
  const longitude =
    (280.459 + 0.98564736 * days + 1.915 * Math.sin(anomaly) + 0.02 * Math.sin(2 * anomaly)) * RAD;
  const tilt = 23.439 * RAD;
  const declination = Math.asin(Math.sin(tilt) * Math.sin(longitude));
  const rightAscension = Math.atan2(Math.cos(tilt) * Math.sin(longitude), Math.cos(longitude));
  const hourAngle = (280.4606 + 360.98564737 * days + lon) * RAD - rightAscension;
  const sine =
    Math.sin(lat * RAD) * Math.sin(declination) +
    Math.cos(lat * RAD) * Math.cos(declination) * Math.cos(hourAngle);
  return Math.asin(sine) / RAD;
};

export const isNight = (place: Position, timeMs: number): boolean =>
  sunElevationDeg(place, timeMs) < SUNSET_ELEVATION_DEG;
