import type { Position } from '@tfm/core/geo/position';
import { isSamePosition } from '@tfm/core/places/chosen-position';
import { nearestOf } from '@tfm/core/places/nearest';
import type { Forecast } from '@tfm/core/schemas/forecast';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { citiesEndpoint } from '@/network/cities';
import { type Resource, useResource } from '@/network/resource';
import { useSavedPlaces } from '@/store/places';
import { useRecentSearches } from '@/store/recent-searches';

export interface PlaceTitle {
  name: string;
  detail: string | null;
}

/** Names a position at once from what the device knows, and by its nearest town when it is told. */
export const usePlaceTitle = (
  position: Position,
  { data, failure }: Resource<Forecast>,
): PlaceTitle | null => {
  const { t } = useTranslation('places');
  const { lat, lon } = position;
  const isHere = (place: Position): boolean => isSamePosition(place, position);
  const saved = useSavedPlaces().find((place) => place.kind === 'city' && isHere(place));
  const searched = useRecentSearches().find(isHere);
  const known = saved ?? searched ?? data?.place;
  const towns = useResource(!known && failure ? citiesEndpoint : null).data;
  const nearest = useMemo(() => towns && nearestOf(towns, { lat, lon }), [towns, lat, lon]);

  const town = known ?? nearest;
  if (!town) return null;
  return saved?.customLabel
    ? {
        name: saved.customLabel,
        detail: t('fullName', { name: town.name, province: town.province }),
      }
    : { name: town.name, detail: town.province };
};
