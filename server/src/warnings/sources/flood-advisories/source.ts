import { OVERDUE_AFTER_MS } from '@tfm/core/freshness';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tfm/core/time';
import { FLOOD_ADVISORIES } from '@tfm/core/warnings/products';
import pLimit from 'p-limit';

import { causeOf } from '../../../cause';
import type { Clock } from '../../../clock';
import type { Document } from '../../../feeds/documents';
import type { Source } from '../../../feeds/source';
import { type FloodAdvisory, readAdvisoryIndex, readFloodAdvisory } from './read';

const HOST = 'publicalert.pagasa.dost.gov.ph';
const MAX_BYTES = 2 ** 20;
const MOST_PER_POLL = 200;
const USUAL_LIFE_MS = 12 * HOUR_MS;

export interface HeldAdvisories {
  advisories: FloodAdvisory[];
  /** The index lists an advisory that could be in force, and it could not be read. */
  hasGap: boolean;
}

export const floodAdvisorySource = (held: Document<HeldAdvisories>, clock: Clock): Source => ({
  id: FLOOD_ADVISORIES,
  name: 'PAGASA general flood advisories',
  hosts: [HOST],
  everyMs: 5 * MINUTE_MS,
  overdue: { afterMs: OVERDUE_AFTER_MS.page, since: 'read' },

  poll: async (feed) => {
    const index = readAdvisoryIndex(
      await feed.get({ url: `https://${HOST}/feeds/`, maxBytes: MAX_BYTES }),
    );
    const nowMs = clock.nowMs();
    // Kept even when the index drops them: a busy day can push a live advisory out of it.
    const advisories = (held.get()?.value.advisories ?? []).filter(
      ({ expiresMs }) => expiresMs > nowMs - 2 * DAY_MS,
    );
    const wanted = index.entries
      .filter(
        ({ id, updatedMs }) =>
          updatedMs > nowMs - DAY_MS && !advisories.some((kept) => kept.id === id),
      )
      .slice(0, MOST_PER_POLL);

    const failures: { id: string; updatedMs: number; error: unknown }[] = [];
    await pLimit(4).map(wanted, async ({ id, path, updatedMs }) => {
      try {
        const url = `https://${HOST}${path}`;
        const advisory = readFloodAdvisory(
          await feed.get({ url, maxBytes: MAX_BYTES, once: true }),
        );
        if (!advisories.some((kept) => kept.id === advisory.id)) advisories.push(advisory);
      } catch (error) {
        failures.push({ id, updatedMs, error });
      }
    });

    const replaced = new Set(advisories.flatMap(({ references }) => references));
    const gaps = failures.filter(
      ({ id, updatedMs }) => updatedMs > nowMs - USUAL_LIFE_MS && !replaced.has(id),
    );
    if (gaps.length > 0 && advisories.length === 0) throw gaps[0].error;

    advisories.sort((a, b) => a.sentMs - b.sentMs || a.id.localeCompare(b.id));
    held.put({ advisories, hasGap: gaps.length > 0 }, index.updatedMs);
    return {
      dataTimeMs: index.updatedMs,
      problem:
        gaps[0] && `${gaps.length} of the advisories could not be read: ${causeOf(gaps[0].error)}`,
    };
  },
});
