import { DAY_MS, HOUR_MS } from '@tfm/core/time';
import { beforeEach, expect, it } from 'vitest';

import { openDatabase } from '../db/database';
import type { Services } from '../services';
import type { Bulletin } from './bulletin';
import { type CycloneLedger, openCycloneLedger } from './ledger';
import { type NewsStore, openNewsStore } from './news-store';

const START_MS = Date.parse('2026-09-04T23:00:00+08:00');
let nowMs: number;
let news: NewsStore;
let ledger: CycloneLedger;

beforeEach(() => {
  nowMs = START_MS + 12 * HOUR_MS;
  const db = openDatabase(':memory:');
  news = openNewsStore(db);
  ledger = openCycloneLedger({ db, clock: { nowMs: () => nowMs } } as Services, news);
});

const issue = (
  number: string,
  hour: number,
  lon: number,
  rest: Partial<Bulletin> = {},
): Bulletin => ({
  ...{ kind: 'bulletin', number, final: number.endsWith('F'), localName: 'ISA', intlName: null },
  ...{ category: 'TS', maxWindKph: 75, gustKph: 90, pressureHpa: null, windRadiusKm: null },
  ...{ headline: null, location: null, movement: null, forecast: [], signals: [], prose: [] },
  issuedMs: START_MS + hour * HOUR_MS,
  nextIssueMs: null,
  centre: { lat: 12, lon, timeMs: START_MS + (hour - 1) * HOUR_MS },
  ...rest,
});
const page = (...bulletins: Bulletin[]) => ledger.recordListing('bulletin', 'page', bulletins);
const advisories = (...bulletins: Bulletin[]) => ledger.recordListing('advisory', 'pdf', bulletins);
const OUTSIDE = { kind: 'advisory', localName: null } as const;

it("orders by number an issue that kept the day before's date", () => {
  page(issue('7', 0, 130));
  page(issue('8', 6 - 24, 129));
  expect(ledger.active()).toMatchObject([
    {
      bulletinNumber: '8',
      issuedAt: '2026-09-05T05:00:00+08:00',
      track: [{ lon: 130 }, { lon: 129 }],
    },
  ]);
});

it('takes a PDF with a misprinted number as the issue of its time, and its text for news', () => {
  page(issue('8', 0, 130, { prose: ['From the page.'] }));
  ledger.record('pdf', issue('7', 0, 130, { pressureHpa: 994, prose: ['From the PDF.'] }));
  page(issue('8', 0, 130, { prose: ['From the page.'] }));
  expect(ledger.active()).toMatchObject([{ pressureHpa: 994, track: [{ lon: 130 }] }]);
  expect(news.latest(5)).toMatchObject([{ body: expect.stringContaining('From the PDF.') }]);
});

it('keeps an unnamed storm its id as it gains both names, and keeps a distant one apart', () => {
  advisories(issue('1', 0, 137, OUTSIDE), issue('1', 0, 145, OUTSIDE));
  const ids = ledger.active().map(({ id }) => id);
  expect(new Set(ids).size).toBe(2);
  page(issue('1', 12, 134.8, { intlName: 'ONE' }));
  expect(ledger.active().map(({ id, localName }) => [id, localName])).toEqual([
    [ids[0], 'ISA'],
    [ids[1], null],
  ]);
});

it('joins two records once a bulletin gives both their names', () => {
  advisories(issue('4', 0, 141, { ...OUTSIDE, intlName: 'ONE' }));
  page(issue('1', 6, 134));
  ledger.record('pdf', issue('1', 6, 134, { intlName: 'ONE' }));
  expect(ledger.active()).toMatchObject([{ id: '2026-one', track: [{ lon: 141 }, { lon: 134 }] }]);
  expect(news.latest(5).map(({ id }) => id.slice(0, 8))).toEqual(['2026-one', '2026-one']);
});

it('ends a storm with a final bulletin that only the PDF marks, and revives it on re-entry', () => {
  page(issue('4', 0, 116));
  ledger.record('pdf', issue('4F', 0, 116));
  expect(ledger.active()).toEqual([]);
  nowMs += 2 * DAY_MS;
  page(issue('5', 54, 118));
  expect(ledger.active()).toMatchObject([{ id: '2026-isa', track: [{ lon: 116 }, { lon: 118 }] }]);
});

it('refuses an issue dated in the future, and still takes the next', () => {
  expect(() => page(issue('2', 365 * 24, 130))).toThrow(/dated in the future/);
  page(issue('3', 6, 129));
  expect(ledger.active()).toMatchObject([{ bulletinNumber: '3' }]);
});

it('makes no storm active from the track file, and never shortens a track with an older copy', () => {
  const past = [-24, -18, -12].map((hour, step) => ({
    ...{ timeMs: START_MS + hour * HOUR_MS, lat: 12, lon: 134 - step },
    category: 'TD' as const,
  }));
  const tracked = { localName: 'ISA', intlName: null, past, forecast: [] };
  ledger.recordTracks([tracked]);
  expect(ledger.active()).toEqual([]);
  ledger.recordTracks([{ ...tracked, past: past.slice(0, 1) }]);
  page(issue('1', 0, 130));
  expect(ledger.active()[0].track.map(({ lon }) => lon)).toEqual([134, 133, 132, 130]);
});
