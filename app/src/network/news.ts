import type { NewsItem } from '@tfm/core/schemas/news';

import { type Endpoint, type Resource, useResource } from './resource';

export const newsEndpoint: Endpoint<NewsItem[]> = { path: '/news', essential: true };

export const useNews = (): Resource<NewsItem[]> => useResource(newsEndpoint);
