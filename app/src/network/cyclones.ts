import type { Cyclone } from '@tfm/core/schemas/cyclones';

import { type Endpoint, type Resource, useResource } from './resource';

export const cyclonesEndpoint: Endpoint<Cyclone[]> = { path: '/typhoons', essential: true };

export const useCycloneList = (wanted = true): Resource<Cyclone[]> =>
  useResource(wanted ? cyclonesEndpoint : null);
