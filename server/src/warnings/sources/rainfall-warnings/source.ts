import { OVERDUE_AFTER_MS } from '@tfm/core/freshness';
import { MINUTE_MS } from '@tfm/core/time';
import { type Office, warningsSourceId } from '@tfm/core/warnings/offices';

import type { Document } from '../../../feeds/documents';
import type { Source } from '../../../feeds/source';
import { SITE, SITE_HOSTS } from '../../../pagasa/hosts';
import { type RainfallWarning, readWarningsPage } from './read';

const REGIONS: Record<Office, string> = {
  nlprsd: 'Northern Luzon',
  ncrprsd: 'Metro Manila and nearby provinces',
  slprsd: 'Southern Luzon',
  visprsd: 'Visayas',
  minprsd: 'Mindanao',
};

/** One source for each office, so that a page that cannot be read costs only its own region. */
export const rainfallWarningSource = (
  office: Office,
  held: Document<RainfallWarning | null>,
): Source => ({
  id: warningsSourceId(office),
  name: `PAGASA heavy rainfall warnings, ${REGIONS[office]}`,
  hosts: SITE_HOSTS,
  everyMs: 10 * MINUTE_MS,
  overdue: { afterMs: OVERDUE_AFTER_MS.page, since: 'read' },

  poll: async (feed) => {
    const warning = readWarningsPage(
      await feed.get({ url: `${SITE}/regional-forecast/${office}` }),
    );
    // "None" has no time. Keeping the last one stops an old copy of the page from coming back.
    const dataTimeMs = warning?.issuedMs ?? held.get()?.dataTimeMs ?? null;
    held.put(warning, dataTimeMs);
    return { dataTimeMs };
  },
});
