import type { CityOutlook } from '@tfm/core/schemas/forecast';

import { type Endpoint, type Resource, useResource } from './resource';

const outlookEndpoint: Endpoint<CityOutlook[]> = { path: '/outlook' };

/** PAGASA's five days for each place that it covers. */
export const useCityOutlooks = (wanted: boolean): Resource<CityOutlook[]> =>
  useResource(wanted ? outlookEndpoint : null);
