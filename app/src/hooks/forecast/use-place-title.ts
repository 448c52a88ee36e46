import type { Position } from '@tfm/core/geo/position';
import { isSamePosition } from '@tfm/core/places/chosen-position';
import type { City } from '@tfm/core/schemas/cities';
import { useTranslation } from 'react-i18next';

import { useSavedPlaces } from '@/store/places';

export interface PlaceTitle {
  name: string;
  detail: string | null;
}

/** Names a position by its town, or by the label that the user gave it. */
export const usePlaceTitle = (position: Position, town: City | undefined): PlaceTitle | null => {
  const { t } = useTranslation('places');
  const saved = useSavedPlaces().find(
    (place) => place.kind === 'city' && isSamePosition(place, position),
  );
  if (!town) return null;
  return saved?.customLabel
    ? {
        name: saved.customLabel,
        detail: t('fullName', { name: town.name, province: town.province }),
      }
    : { name: town.name, detail: town.province };
};
