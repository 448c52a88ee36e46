import type { Position } from '@tfm/core/geo/position';
import type { Forecast } from '@tfm/core/schemas/forecast';

import { placesRecord } from '@/store/places';

import { type Endpoint, type Resource, useResource } from './resource';

const WHOLE_FORECAST_SLOTS = 40;

/** A device's position must be rounded before it is passed here. */
export const forecastEndpoint = ({ lat, lon }: Position): Endpoint<Forecast> => ({
  path: `/forecast?lat=${lat}&lon=${lon}`,
  essential: placesRecord.get().some((place) => place.lat === lat && place.lon === lon),
  isPartial: ({ slots }) => slots.length < WHOLE_FORECAST_SLOTS,
});

export const useForecast = (position: Position | null): Resource<Forecast> =>
  useResource(position && forecastEndpoint(position));
