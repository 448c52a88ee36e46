import { OVERDUE_AFTER_MS } from '@tfm/core/freshness';
import type { Synopsis } from '@tfm/core/schemas/forecast';
import { MINUTE_MS } from '@tfm/core/time';

import type { Document } from '../../store/documents';
import type { Workers } from '../../workers/pool';
import type { Source } from '../source';

const HOST = 'www.pagasa.dost.gov.ph';

export const synopsisSource = (stored: Document<Synopsis>, workers: Workers): Source => ({
  id: 'synopsis',
  name: 'PAGASA daily forecast',
  hosts: [HOST, 'bagong.pagasa.dost.gov.ph'],
  everyMs: 30 * MINUTE_MS,
  // It is issued every twelve hours.
  overdue: { afterMs: OVERDUE_AFTER_MS.synopsis, since: 'data' },
  poll: async (feed) => {
    const page = await feed.get({ url: `https://${HOST}/weather` });
    const synopsis = await workers.run('forecast', 'readSynopsis', page);
    const dataTimeMs = Date.parse(synopsis.issuedAt);
    stored.put(synopsis, dataTimeMs);
    return { dataTimeMs };
  },
});
