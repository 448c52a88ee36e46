import type { Typhoon } from '@tfm/core/schemas/typhoons';

import { type Endpoint, type Resource, useResource } from './resource';

export const typhoonsEndpoint: Endpoint<Typhoon[]> = { path: '/typhoons', essential: true };

export const useTyphoons = (wanted = true): Resource<Typhoon[]> =>
  useResource(wanted ? typhoonsEndpoint : null);
