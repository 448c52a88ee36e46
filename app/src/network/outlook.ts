import type { Position } from '@tfm/core/geo/position';
import type { CityOutlook, LocalOutlook } from '@tfm/core/schemas/forecast';

import { type Endpoint, type Resource, useResource } from './resource';

const outlookEndpoint: Endpoint<CityOutlook[]> = { path: '/outlook' };

/** PAGASA's five days for each place that it covers. */
export const useCityOutlooks = (wanted: boolean): Resource<CityOutlook[]> =>
  useResource(wanted ? outlookEndpoint : null);

export const useLocalOutlook = (position: Position | null): Resource<LocalOutlook> =>
  useResource(position && { path: `/outlook/local?lat=${position.lat}&lon=${position.lon}` });
