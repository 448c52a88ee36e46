import { byThreat } from '@tfm/core/cyclones/state';
import type { Cyclone } from '@tfm/core/schemas/cyclones';
import { DAY_MS, toIso } from '@tfm/core/time';

import { openDocument } from '../feeds/documents';
import { wentBack } from '../feeds/order';
import type { Services } from '../services';
import type { Bulletin, BulletinKind, TrackedCyclone } from './bulletin';
import { bulletinNews, newsIdOf } from './news';
import type { NewsStore } from './news-store';
import {
  bulletinOf,
  bulletinsOf,
  type CycloneRecord,
  inSequence,
  isActive,
  isSameCyclone,
  isSameIssue,
  latestOf,
  newCycloneId,
  type Origin,
  withBulletin,
} from './record';
import { toCyclone } from './to-cyclone';
import { mergeTracks } from './track-history';

const KEPT_FOR_MS = 30 * DAY_MS;
/** Longer than an issue is ever posted early, and shorter than a misprinted date. */
const FUTURE_SLACK_MS = DAY_MS / 2;

/** What is known of each recent storm, whichever feed it came from. */
export interface CycloneLedger {
  /** Files one issue under its storm. Throws if it is dated in the future. */
  record(origin: Origin, bulletin: Bulletin): void;
  /**
   * Files all that one of the agency's pages shows, which ends the storms that it has dropped.
   * Throws, and changes nothing, if the page has gone back to an earlier issue.
   */
  recordListing(kind: BulletinKind, origin: Origin, bulletins: Bulletin[]): void;
  recordTracks(tracks: TrackedCyclone[]): void;
  /** The numbers of the issues that have been read as PDFs, for the storm of this bulletin. */
  numbersRead(bulletin: Bulletin): string[];
  newestIssueMs(kind: BulletinKind): number | null;
  newestFixMs(): number | null;
  /** The greatest threat first. */
  active(): Cyclone[];
  /** The newest issue, or when "none" was last confirmed. Null until there is either. */
  dataTimeMs(): number | null;
}

const newest = (timesMs: number[]): number | null =>
  timesMs.length > 0 ? Math.max(...timesMs) : null;

export const openCycloneLedger = (services: Services, news: NewsStore): CycloneLedger => {
  const { db, clock } = services;
  const tracks = openDocument<TrackedCyclone[]>(services, 'cyclone-tracks');
  const dating = openDocument<{ pageReadMs: number }>(services, 'cyclone-dating');
  const upsert = db.prepare('REPLACE INTO storms VALUES (?, ?)');
  const remove = db.prepare('DELETE FROM storms WHERE id = ?');
  const rows = db.prepare<[], string>('SELECT json FROM storms ORDER BY id').pluck().all();
  const cyclones = new Map(
    rows.map((json): CycloneRecord => JSON.parse(json)).map((one) => [one.id, one]),
  );
  let built: Cyclone[] | null = null;

  const pageReadMs = (): number => dating.get()?.value.pageReadMs ?? 0;
  const active = (): Cyclone[] =>
    (built ??= [...cyclones.values()]
      .filter((cyclone) => isActive(cyclone, pageReadMs()))
      .map((cyclone) => toCyclone(cyclone, tracks.get()?.value))
      .sort(byThreat));
  const changed = (): void => {
    built = null;
  };

  const save = (cyclone: CycloneRecord): void => {
    const json = JSON.stringify(cyclone);
    if (json === JSON.stringify(cyclones.get(cyclone.id))) return;
    upsert.run(cyclone.id, json);
    cyclones.set(cyclone.id, cyclone);
    changed();
  };
  const forget = ({ id }: CycloneRecord): void => {
    remove.run(id);
    cyclones.delete(id);
    changed();
  };

  /** The app refuses a reply dated before its copy, so this never goes back. */
  const redate = (readMs = pageReadMs()): void => {
    const held = dating.get()?.dataTimeMs ?? null;
    dating.put({ pageReadMs: readMs }, held);
    changed();
    const issuedMs = newest(active().map(({ issuedAt }) => Date.parse(issuedAt)));
    const dataTimeMs = Math.min(issuedMs ?? readMs, clock.nowMs());
    if (dataTimeMs > (held ?? 0)) dating.put({ pageReadMs: readMs }, dataTimeMs);
  };

  const cyclonesOf = (bulletin: Bulletin): CycloneRecord[] =>
    [...cyclones.values()]
      .filter((cyclone) => isSameCyclone(cyclone, bulletin, bulletin.issuedMs, bulletin.centre))
      .sort((a, b) => bulletinsOf(a)[0].issuedMs - bulletinsOf(b)[0].issuedMs);

  /** A bulletin that gives both names shows that two storms, each known by one, are the same. */
  const unite = ([first, ...others]: CycloneRecord[]): CycloneRecord =>
    others.reduce((cyclone, other) => {
      forget(other);
      const joined = other.issues
        .flatMap((issue) => Object.entries(issue) as [Origin, Bulletin][])
        .reduce((sum, [origin, bulletin]) => withBulletin(sum, origin, bulletin), cyclone);
      for (const bulletin of bulletinsOf(other)) {
        const item = news.get(newsIdOf(other.id, bulletin));
        if (item) news.remove(item.id);
        if (item) news.put({ ...item, id: newsIdOf(cyclone.id, bulletin) });
      }
      return { ...joined, delistedMs: { ...cyclone.delistedMs, ...other.delistedMs } };
    }, first);

  const checkDate = ({ number, issuedMs }: Bulletin): void => {
    if (issuedMs > clock.nowMs() + FUTURE_SLACK_MS) {
      throw new Error(`issue ${number} is dated in the future, ${toIso(issuedMs)}`);
    }
  };

  const file = (origin: Origin, printed: Bulletin): string => {
    const matches = cyclonesOf(printed);
    const before: CycloneRecord =
      matches.length > 0
        ? unite(matches)
        : { id: newCycloneId(printed), issues: [], delistedMs: {} };
    const bulletin = inSequence(before, printed);
    const issueIn = ({ issues }: CycloneRecord): CycloneRecord['issues'][number] | undefined =>
      issues.find((issue) => isSameIssue(bulletinOf(issue), bulletin));

    // The text is kept once, as news. The page's does not replace the PDF's, which is fuller.
    const after = withBulletin(before, origin, { ...bulletin, prose: [] });
    const [earlier, issue] = [issueIn(before), issueIn(after)!];
    const item = bulletinNews(after.id, { ...bulletinOf(issue), prose: bulletin.prose });
    const earlierId = earlier && newsIdOf(before.id, bulletinOf(earlier));
    if (earlierId && earlierId !== item.id) news.remove(earlierId);
    if ((origin === 'pdf' || !issue.pdf) && news.get(item.id)?.body !== item.body) news.put(item);
    save(after);
    return after.id;
  };

  const checkNotOlder = (origin: Origin, printed: Bulletin): void => {
    const [cyclone] = cyclonesOf(printed);
    const held = cyclone?.issues.findLast((issue) => issue[origin]?.kind === printed.kind)?.[
      origin
    ];
    const bulletin = cyclone && inSequence(cyclone, printed);
    if (held && bulletin.issuedMs < held.issuedMs && !isSameIssue(held, bulletin)) {
      throw wentBack(bulletin.issuedMs);
    }
  };

  return {
    record: (origin, bulletin) => {
      checkDate(bulletin);
      file(origin, bulletin);
      redate();
    },
    recordListing: (kind, origin, bulletins) => {
      bulletins.forEach((bulletin) => {
        checkDate(bulletin);
        checkNotOlder(origin, bulletin);
      });
      const nowMs = clock.nowMs();
      const listed = bulletins.map((bulletin) => file(origin, bulletin));
      for (const cyclone of [...cyclones.values()]) {
        const { [kind]: sinceMs = nowMs, ...others } = cyclone.delistedMs;
        if (listed.includes(cyclone.id)) save({ ...cyclone, delistedMs: others });
        else if (latestOf(cyclone).issuedMs < nowMs - KEPT_FOR_MS) forget(cyclone);
        else if (bulletinsOf(cyclone).some((bulletin) => bulletin.kind === kind)) {
          save({ ...cyclone, delistedMs: { ...cyclone.delistedMs, [kind]: sinceMs } });
        }
      }
      redate(kind === 'bulletin' ? nowMs : undefined);
    },
    recordTracks: (read) => {
      tracks.put(mergeTracks(tracks.get()?.value ?? [], read, clock.nowMs() - KEPT_FOR_MS), null);
      changed();
    },
    numbersRead: (bulletin) =>
      cyclonesOf(bulletin).flatMap(({ issues }) =>
        issues.flatMap(({ pdf }) => (pdf?.kind === bulletin.kind ? pdf.number : [])),
      ),
    newestIssueMs: (kind) =>
      newest(
        [...cyclones.values()]
          .flatMap(bulletinsOf)
          .flatMap((bulletin) => (bulletin.kind === kind ? bulletin.issuedMs : [])),
      ),
    newestFixMs: () =>
      newest((tracks.get()?.value ?? []).map(({ past }) => past[past.length - 1].timeMs)),
    active,
    dataTimeMs: () => dating.get()?.dataTimeMs ?? null,
  };
};
