import type { Cyclone } from '@tfm/core/schemas/cyclones';

import { type Endpoint, type Resource, useResource } from './resource';

export const typhoonsEndpoint: Endpoint<Cyclone[]> = { path: '/typhoons', essential: true };

export const useTyphoons = (wanted = true): Resource<Cyclone[]> =>
  useResource(wanted ? typhoonsEndpoint : null);
