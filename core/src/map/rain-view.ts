import { distanceKm, type Position } from '../geo/position';
import type { LayerDef } from '../schemas/layers';

/** Rain is watched as it comes, so a radar must see this far beyond the place. */
const BEYOND_KM = 25;

/**
 * The layer that best shows rain around a place: the nearest radar that covers it, at the closest
 * range that does. Beyond every radar, where a blank would read as no rain, the satellite's estimate.
 */
export const rainViewFor = (defs: readonly LayerDef[], place: Position): LayerDef | undefined => {
  const radars = defs
    .flatMap((def) => (def.range ? [{ def, ...def.range, km: distanceKm(def.range, place) }] : []))
    .filter(({ km, radiusKm }) => km + BEYOND_KM <= radiusKm)
    .sort((a, b) => a.radiusKm - b.radiusKm || a.km - b.km);
  return radars.at(0)?.def ?? defs.find(({ measure }) => measure === 'rain-rate');
};
