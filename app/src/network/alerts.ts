import type { AlertFeed } from '@tfm/core/schemas/alerts';

import type { Endpoint } from './resource';

export const alertFeedEndpoint: Endpoint<AlertFeed> = { path: '/alerts', essential: true };
