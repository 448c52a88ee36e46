import type { Position } from '@tfm/core/geo/position';
import { nearestOf } from '@tfm/core/places/nearest';
import type { City } from '@tfm/core/schemas/cities';
import { useMemo } from 'react';

import { citiesEndpoint } from '@/network/cities';
import { useResource } from '@/network/resource';

/** For when no forecast names the town. The town list is fetched only if `needed`. */
export const useNearestTown = ({ lat, lon }: Position, needed: boolean): City | undefined => {
  const towns = useResource(needed ? citiesEndpoint : null).data;
  return useMemo(() => towns && nearestOf(towns, { lat, lon }), [towns, lat, lon]);
};
