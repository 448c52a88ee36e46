import { KM_PER_DEGREE } from '@tfm/core/geo/position';
import { HOUR_MS } from '@tfm/core/time';

import { cyclonesAt, type CycloneState, type World } from '../../world';
import { noiseAt } from './noise';

const SEA_KELVIN = 297;
const TROPOPAUSE_KELVIN = 190;
const CYCLONE_REACH_KM = 900;
/** Radians by which a band winds in for each factor of e in distance. */
const WINDING = 2.1;
const TURN_PER_HOUR = 0.22;

/** 0 below `from`, 1 above `to`, and smooth between. */
export const ramp = (value: number, from: number, to: number): number => {
  const share = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return share * share * (3 - 2 * share);
};

/** Cloud is worked out as a height: 0 at the sea, 1 at the tropopause. */
const scatteredHeight = (lat: number, lon: number, hours: number): number => {
  const drifted = lon + hours * 0.2;
  const region = noiseAt(drifted * 2.6 + lat, lat * 4.5 + hours * 0.3);
  const cells = noiseAt(drifted * 15 - lat * 8, lat * 17 + drifted * 7 + hours);
  const trough = 0.5 * ramp(lat, 13, 5) - 0.2;
  const deep = 0.85 * ramp(0.75 * region + 0.55 * cells + trough, 0.1, 1.15);
  return deep + 0.2 * ramp(cells + 0.6 * region, 0, 1.1) * (1 - deep);
};

const cycloneHeight = (
  cyclone: CycloneState,
  eastKm: number,
  northKm: number,
  hours: number,
): number => {
  const km = Math.sqrt(eastKm * eastKm + northKm * northKm) + 1;
  const strength = ramp(cyclone.windKph, 20, 190);
  const size = km / (0.7 + 0.3 * strength);
  const bearing = Math.atan2(northKm, eastKm) - hours * TURN_PER_HOUR;
  const spiral = bearing + WINDING * Math.log(km / 100);
  const dragged = bearing + 0.55 * (spiral - bearing);
  const streaks = noiseAt(km * 0.17 * Math.cos(dragged), km * 0.17 * Math.sin(dragged) + hours * 2);
  const cells = noiseAt(eastKm * 0.3 + hours * 5, northKm * 0.3 - hours * 3);
  const arms = 0.5 + 0.4 * Math.sin(2 * spiral + 1.1 * streaks) + 0.14 * Math.sin(spiral);

  const core = ramp(size * (1 - 0.3 * (arms - 0.5) - 0.2 * streaks - 0.1 * cells), 460, 50) ** 0.6;
  const bands = ramp(arms + 0.3 * streaks + 0.17 * cells - size / 1350, -0.2, 0.85) * 0.88;
  const tops = Math.max(core * 0.96, bands) + 0.06 * Math.min(core, bands);
  const textured = tops * (1 + 0.035 * streaks + 0.04 * cells) * (0.84 + 0.12 * strength);
  const eye = ramp(cyclone.windKph, 105, 160) * ramp(km, 36, 8);
  return textured * (1 - 0.9 * eye) * ramp(km, CYCLONE_REACH_KM, 0.7 * CYCLONE_REACH_KM);
};

/** From 0 at the sea to 1 at the tropopause. */
export const heightOfTop = (kelvin: number): number =>
  (SEA_KELVIN - kelvin) / (SEA_KELVIN - TROPOPAUSE_KELVIN);

/** Cloud-top temperature in kelvin at a time, as a function of place. */
export const cloudFieldAt = (
  world: World,
  timeMs: number,
): ((lat: number, lon: number) => number) => {
  const hours = (timeMs - world.startMs) / HOUR_MS;
  const cyclones = cyclonesAt(world, timeMs).map((cyclone) => ({
    ...cyclone,
    kmPerLon: KM_PER_DEGREE * Math.cos((cyclone.lat * Math.PI) / 180),
  }));
  return (lat, lon) => {
    let height = scatteredHeight(lat, lon, hours);
    for (const cyclone of cyclones) {
      const eastKm = (lon - cyclone.lon) * cyclone.kmPerLon;
      const northKm = (lat - cyclone.lat) * KM_PER_DEGREE;
      const reach = (eastKm * eastKm + northKm * northKm) / CYCLONE_REACH_KM ** 2;
      if (reach > 1) continue;
      // Air sinks round a storm and clears other cloud away.
      height = Math.max(height * ramp(reach, 0, 1), cycloneHeight(cyclone, eastKm, northKm, hours));
    }
    return SEA_KELVIN - (SEA_KELVIN - TROPOPAUSE_KELVIN) * height;
  };
};
