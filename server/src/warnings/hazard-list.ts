import { OVERDUE_AFTER_MS } from '@tfm/core/freshness';
import { HAZARD_SOURCE_IDS } from '@tfm/core/hazards/sources';
import { LEVEL_RANK } from '@tfm/core/hazards/standing';
import type { HazardArea } from '@tfm/core/schemas/hazards';
import { DAY_MS } from '@tfm/core/time';
import { type Office } from '@tfm/core/warnings/offices';
import { FLOOD_ADVISORIES } from '@tfm/core/warnings/products';

import type { Document } from '../feeds/documents';
import { neverRead } from '../http/problems';
import type { Product } from '../http/product-route';
import type { Services } from '../services';
import { areasOfAdvisory, areasOfWarning, latestAdvisories } from './areas';
import type { HeldAdvisories } from './sources/flood-advisories/source';
import type { RainfallWarning } from './sources/rainfall-warnings/read';

export interface HazardDocuments {
  advisories: Document<HeldAdvisories>;
  warnings: { office: Office; held: Document<RainfallWarning | null> }[];
}

export const listHazards = (
  { clock, health }: Services,
  { advisories, warnings }: HazardDocuments,
): Product<HazardArea[]> => {
  const readTimesMs = [advisories, ...warnings.map(({ held }) => held)].flatMap(
    (held) => held.get()?.readMs ?? [],
  );
  if (readTimesMs.length === 0) throw neverRead('The list of hazard areas');
  const nowMs = clock.nowMs();
  const advised = advisories.get()?.value;
  const areas = [
    ...latestAdvisories(advised?.advisories ?? [], nowMs).flatMap(areasOfAdvisory),
    ...warnings.flatMap(({ office, held }) => {
      const warning = held.get()?.value;
      return warning ? areasOfWarning(warning, office) : [];
    }),
  ];

  const unread = new Set(health.unread(HAZARD_SOURCE_IDS));
  if (advised?.hasGap) unread.add(FLOOD_ADVISORIES);
  const inForce = areas.filter(({ validTo, sourceId }) => {
    const lapsedMs = nowMs - Date.parse(validTo);
    // One that runs out with no final is usually about to be renewed. A rainfall warning is held
    // only while its page still shows it, and may have been typed with yesterday's date.
    const doubtMs = sourceId === FLOOD_ADVISORIES ? OVERDUE_AFTER_MS.bulletin : DAY_MS;
    if (lapsedMs >= 0 && lapsedMs < doubtMs) unread.add(sourceId);
    return lapsedMs < 0;
  });

  // "Nothing in force" has no issue time, so the list is dated by its last reading.
  const readMs = Math.max(...readTimesMs);
  return {
    body: inForce.sort((a, b) => LEVEL_RANK[b.level] - LEVEL_RANK[a.level]),
    dataTimeMs: readMs,
    staleAfterMs: readMs + OVERDUE_AFTER_MS.page,
    unreadSources: HAZARD_SOURCE_IDS.filter((id) => unread.has(id)),
  };
};
