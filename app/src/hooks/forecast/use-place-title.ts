import type { Position } from '@tfm/core/geo/position';
import { isSamePosition } from '@tfm/core/places/chosen-position';
import type { City } from '@tfm/core/schemas/cities';
import { useTranslation } from 'react-i18next';

import { useSavedPlaces } from '@/store/places';
import { useRecentSearches } from '@/store/recent-searches';

export interface PlaceTitle {
  name: string;
  detail: string | null;
}

/** Names a position at once from what the device knows, and by its nearest town when it is told. */
export const usePlaceTitle = (position: Position, nearest: City | undefined): PlaceTitle | null => {
  const { t } = useTranslation('places');
  const isHere = (place: Position): boolean => isSamePosition(place, position);
  const saved = useSavedPlaces().find((place) => place.kind === 'city' && isHere(place));
  const searched = useRecentSearches().find(isHere);
  const town = saved ?? searched ?? nearest;
  if (!town) return null;
  return saved?.customLabel
    ? {
        name: saved.customLabel,
        detail: t('fullName', { name: town.name, province: town.province }),
      }
    : { name: town.name, detail: town.province };
};
