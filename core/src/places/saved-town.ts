import { coarsePosition, isSamePosition } from './chosen-position';
import type { townAt, townsWithin } from './outlines';
import type { SavedPlace } from './saved-place';

/** How far outside its own outline the town list of 0.1.0 put a centre, at most. */
const STRAY_CENTRE_KM = 1.5;

/**
 * Gives a place its town by the outlines. A city takes that town's name, since 0.1.0 named a located
 * place after the nearest centre. A town that was chosen by name stays that town.
 */
export const withTown = (
  place: SavedPlace,
  outlines: { townAt: typeof townAt; townsWithin: typeof townsWithin },
): SavedPlace => {
  if (place.kind === 'station') return { ...place, townId: outlines.townAt(place)?.id ?? null };

  const isRounded = isSamePosition(place, coarsePosition(place));
  const chosen = (isRounded ? [] : outlines.townsWithin(place, STRAY_CENTRE_KM)).find(
    ({ name, province }) => name === place.name && province === place.province,
  );
  const town = chosen ?? outlines.townAt(place);
  if (!town) return { ...place, townId: null };
  const { id: townId, name, province } = town;
  return { ...place, townId, name, province, located: isRounded };
};
