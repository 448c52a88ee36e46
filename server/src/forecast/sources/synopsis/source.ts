import { OVERDUE_AFTER_MS } from '@tfm/core/freshness';
import type { Synopsis } from '@tfm/core/schemas/forecast';
import { MINUTE_MS } from '@tfm/core/time';

import type { Document } from '../../../feeds/documents';
import type { Source } from '../../../feeds/source';
import { SITE, SITE_HOSTS } from '../../../pagasa/hosts';
import type { Workers } from '../../../workers/pool';

export const synopsisSource = (stored: Document<Synopsis>, workers: Workers): Source => ({
  id: 'synopsis',
  name: 'PAGASA daily forecast',
  hosts: SITE_HOSTS,
  everyMs: 30 * MINUTE_MS,
  // It is issued every twelve hours.
  overdue: { afterMs: OVERDUE_AFTER_MS.synopsis, since: 'data' },
  poll: async (feed) => {
    const page = await feed.get({ url: `${SITE}/weather` });
    const synopsis = await workers.run('forecast', 'readSynopsis', page);
    const doubted = (value: Synopsis) => ({ ...value, timeInDoubt: true });
    return { dataTimeMs: stored.put(synopsis, Date.parse(synopsis.issuedAt), doubted) };
  },
});
