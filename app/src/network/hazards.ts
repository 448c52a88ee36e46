import type { HazardArea } from '@tfm/core/schemas/hazards';

import { type Endpoint, type Resource, useResource } from './resource';

export const hazardAreasEndpoint: Endpoint<HazardArea[]> = {
  path: '/hazard-areas',
  essential: true,
};

export const useHazardAreas = (wanted = true): Resource<HazardArea[]> =>
  useResource(wanted ? hazardAreasEndpoint : null);
