import { distanceKm, lonScaleAt, type Position } from '../geo/position';
import { kmSpannedBy } from '../map/camera';

interface Marked extends Position {
  chancePct: number | null;
}

/**
 * The places that have room for a badge at a map's zoom. Where two would overlap the wetter one
 * keeps it, so that crowding never hides rain.
 */
export const withRoomForBadge = <Place extends Marked>(
  places: readonly Place[],
  zoom: number,
  badgePoints: number,
): Place[] => {
  const equatorKm = kmSpannedBy(badgePoints, zoom);
  const kept: Place[] = [];
  for (const place of [...places].sort((a, b) => (b.chancePct ?? -1) - (a.chancePct ?? -1))) {
    const badgeKm = equatorKm * lonScaleAt(place.lat);
    if (kept.every((other) => distanceKm(other, place) >= badgeKm)) kept.push(place);
  }
  return kept;
};
