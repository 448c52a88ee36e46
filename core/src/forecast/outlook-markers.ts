import { distanceKm, KM_PER_DEGREE, type Position } from '../geo/position';

interface Marked extends Position {
  chancePct: number | null;
}

const TILE_POINTS = 256;

/**
 * The places that have room for a badge at a map's zoom. Where two would overlap the wetter one
 * keeps it, so that crowding never hides rain.
 */
export const withRoomForBadge = <Place extends Marked>(
  places: readonly Place[],
  zoom: number,
  badgePoints: number,
): Place[] => {
  const equatorKm = (badgePoints * 360 * KM_PER_DEGREE) / (TILE_POINTS * 2 ** zoom);
  const kept: Place[] = [];
  for (const place of [...places].sort((a, b) => (b.chancePct ?? -1) - (a.chancePct ?? -1))) {
    const badgeKm = equatorKm * Math.cos((place.lat * Math.PI) / 180);
    if (kept.every((other) => distanceKm(other, place) >= badgeKm)) kept.push(place);
  }
  return kept;
};
