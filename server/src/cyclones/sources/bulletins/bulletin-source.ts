import { CYCLONE_SOURCE } from '@tfm/core/cyclones/state';
import { OVERDUE_AFTER_MS } from '@tfm/core/freshness';
import { HOUR_MS, MINUTE_MS } from '@tfm/core/time';
import { LRUCache } from 'lru-cache';

import { causeOf } from '../../../cause';
import type { FeedClient } from '../../../feeds/client';
import type { Source } from '../../../feeds/source';
import { FILE_HOSTS, SITE, SITE_HOSTS } from '../../../pagasa/hosts';
import type { Services } from '../../../services';
import { type Bulletin } from '../../bulletin';
import type { CycloneLedger } from '../../ledger';
import { isSameIssue, NAME_HOLDS_MS } from '../../record';
import { createPdfReader } from './pdf-reader';
import type { PageCyclone } from './read-bulletin-page';

const PAGE_URL = `${SITE}/tropical-cyclone/severe-weather-bulletin`;
const EARLIER_ISSUES_A_POLL = 3;
const BACKFILL_GAP_MS = 15_000;
const RETRY_EARLIER_AFTER_MS = 6 * HOUR_MS;

const fileNameOf = (url: string): string => url.slice(url.lastIndexOf('/') + 1);

export const bulletinSource = ({ workers, clock }: Services, ledger: CycloneLedger): Source => {
  const readPdf = createPdfReader(workers);
  /** When each earlier issue was last asked for. Some are misfiled, and will never be read. */
  const askedMs = new LRUCache<string, number>({ max: 500 });

  const readPage = async (feed: FeedClient): Promise<PageCyclone[]> =>
    workers.run('cyclones', 'bulletinPage', await feed.get({ url: PAGE_URL }));

  const takePdf = async (
    feed: FeedClient,
    { bulletin: shown }: PageCyclone,
    url: string,
    once: boolean,
  ): Promise<Bulletin> => {
    try {
      const bulletin = await readPdf(feed, url, once);
      const names = [bulletin.localName, bulletin.intlName];
      // A file of the same name can be left from the storm of four years ago.
      const weeksApart = Math.abs(bulletin.issuedMs - shown.issuedMs) > NAME_HOLDS_MS;
      if (!names.includes(shown.localName) || weeksApart)
        throw new Error('it is for another storm');
      ledger.record('pdf', bulletin);
      return bulletin;
    } catch (error) {
      throw new Error(`${fileNameOf(url)}: ${causeOf(error)}`, { cause: error });
    }
  };

  /** The page links the newest issue twice, and either file can lag behind it. */
  const takeNewest = async (
    feed: FeedClient,
    cyclone: PageCyclone,
  ): Promise<string | undefined> => {
    const { bulletin: shown, pdfUrl, archive } = cyclone;
    let problem = `${shown.localName} has no PDF of bulletin ${shown.number} yet`;
    for (const url of new Set([pdfUrl ?? [], archive.at(-1)?.url ?? []].flat())) {
      try {
        const bulletin = await takePdf(feed, cyclone, url, false);
        if (bulletin.issuedMs >= shown.issuedMs || isSameIssue(bulletin, shown)) return undefined;
      } catch (error) {
        problem = causeOf(error);
      }
    }
    return problem;
  };

  const earlierIssues = (cyclones: PageCyclone[]): { cyclone: PageCyclone; url: string }[] =>
    cyclones.flatMap((cyclone) => {
      const read = ledger.numbersRead(cyclone.bulletin);
      return cyclone.archive
        .slice(0, -1)
        .filter(({ number }) => !read.includes(number))
        .filter(({ url }) => (askedMs.get(url) ?? 0) < clock.nowMs() - RETRY_EARLIER_AFTER_MS)
        .map(({ url }) => ({ cyclone, url }))
        .reverse();
    });

  return {
    id: CYCLONE_SOURCE.bulletins,
    name: 'PAGASA tropical cyclone bulletins',
    hosts: [...SITE_HOSTS, ...FILE_HOSTS],
    everyMs: 10 * MINUTE_MS,
    overdue: { afterMs: OVERDUE_AFTER_MS.page, since: 'read' },
    poll: async (feed) => {
      const cyclones = await readPage(feed);
      const shown = cyclones.map(({ bulletin }) => bulletin);
      ledger.recordListing('bulletin', 'page', shown);

      const problems = await Promise.all(cyclones.map((cyclone) => takeNewest(feed, cyclone)));
      // While the file server is failing, history waits.
      const wanted = problems.some(Boolean) ? [] : earlierIssues(cyclones);
      for (const { cyclone, url } of wanted.slice(0, EARLIER_ISSUES_A_POLL)) {
        askedMs.set(url, clock.nowMs());
        await takePdf(feed, cyclone, url, true).catch((error) => problems.push(causeOf(error)));
      }
      return {
        dataTimeMs: cyclones.length > 0 ? ledger.newestIssueMs('bulletin') : null,
        problem: problems.find(Boolean),
        againInMs: wanted.length > EARLIER_ISSUES_A_POLL ? BACKFILL_GAP_MS : undefined,
      };
    },
    probe: async (feed) => {
      const [cyclone] = await readPage(feed);
      if (!cyclone) return { dataTimeMs: null };
      return { dataTimeMs: cyclone.bulletin.issuedMs, problem: await takeNewest(feed, cyclone) };
    },
  };
};
