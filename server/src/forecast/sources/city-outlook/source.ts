import { OVERDUE_AFTER_MS } from '@tfm/core/freshness';
import { MINUTE_MS } from '@tfm/core/time';

import type { Document } from '../../../feeds/documents';
import type { Source } from '../../../feeds/source';
import { SITE, SITE_HOSTS } from '../../../pagasa/hosts';
import type { Workers } from '../../../workers/pool';
import type { CoveringOutlook } from '../../outlook';
import { townsCoveredBy } from './coverage';

const doubted = (placed: CoveringOutlook[]): CoveringOutlook[] =>
  placed.map((one) => ({ ...one, outlook: { ...one.outlook, timeInDoubt: true } }));

export const cityOutlookSource = (
  stored: Document<CoveringOutlook[]>,
  workers: Workers,
): Source => ({
  id: 'city-outlook',
  name: 'PAGASA outlook for selected cities',
  hosts: SITE_HOSTS,
  everyMs: 60 * MINUTE_MS,
  // It is issued once a day.
  overdue: { afterMs: OVERDUE_AFTER_MS.cityOutlook, since: 'data' },
  poll: async (feed) => {
    const page = await feed.get({
      url: `${SITE}/weather/weather-outlook-selected-philippine-cities`,
    });
    const listed = await workers.run('forecast', 'readCityOutlook', page);
    const placed: CoveringOutlook[] = [];
    const unplaced: string[] = [];
    for (const outlook of listed) {
      const towns = townsCoveredBy(outlook.name);
      if (towns.length === 0) unplaced.push(outlook.name);
      else {
        const [{ lat, lon }] = towns;
        placed.push({ outlook: { ...outlook, lat, lon }, townIds: towns.map(({ id }) => id) });
      }
    }
    const problem = unplaced.length > 0 ? `no town is known for ${unplaced.join(', ')}` : undefined;
    if (placed.length === 0) throw new Error(problem);
    return { dataTimeMs: stored.put(placed, Date.parse(listed[0].issuedAt), doubted), problem };
  },
});
