import { FORECAST_BOUNDS, isWithin, type Position } from '@tfm/core/geo/position';
import { isPosition } from '@tfm/core/places/chosen-position';
import { useEffect } from 'react';

import { rememberPlace, useLastPlace } from '@/store/last-place';
import { useSavedPlaces } from '@/store/places';

interface ChosenPlace {
  /** Null on a first visit, and for a place that forecasts do not cover. */
  position: Position | null;
  outside: boolean;
  /** The route names half a position, or something that is not a number. */
  badLink: boolean;
}

/** The place that the route names, else the one last looked at, else the first saved city. */
export const useChosenPlace = (params: Partial<Position> | undefined): ChosenPlace => {
  const last = useLastPlace();
  const firstCity = useSavedPlaces().find(({ kind }) => kind === 'city');
  const named = isPosition(params) ? params : null;
  const outside = named !== null && !isWithin(FORECAST_BOUNDS, named);

  const { lat, lon } = (!outside && named) || {};
  useEffect(() => {
    if (lat !== undefined && lon !== undefined) void rememberPlace({ lat, lon });
  }, [lat, lon]);

  return {
    position: outside ? null : (named ?? last ?? firstCity ?? null),
    outside,
    badLink: !named && (params?.lat !== undefined || params?.lon !== undefined),
  };
};
