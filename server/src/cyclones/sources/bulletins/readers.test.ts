import { cycloneSchema } from '@tfm/core/schemas/cyclones';
import {
  advisoryPage,
  bulletinPage,
  pageAround,
} from '@tfm/stand-in/agencies/cyclones/bulletin-page';
import { bulletinPdf as writePdf } from '@tfm/stand-in/agencies/cyclones/bulletin-pdf';
import { issuesOf } from '@tfm/stand-in/agencies/cyclones/issues';
import { trackFile } from '@tfm/stand-in/agencies/cyclones/track-file';
import {
  advisoryListing,
  weatherAdvisoryPdf as writeAdvisory,
} from '@tfm/stand-in/agencies/cyclones/weather-advisories';
import { LUZON_TYPHOON } from '@tfm/stand-in/world';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { expectSurvivesMutations } from '../../../../../tests/support/mutations';
import { extractPdfText } from '../../../formats/pdf/extract';
import type { Bulletin } from '../../bulletin';
import { bulletinPdf, weatherAdvisoryPdf } from '../../tasks';
import { toCyclone } from '../../to-cyclone';
import { readTrackFile } from '../tracks/read-track-file';
import { readAdvisoryListing } from '../weather-advisories/read-listing';
import { readAdvisoryPage } from './read-advisory-page';
import { readBulletinPage } from './read-bulletin-page';
import { readBulletinPdf } from './read-bulletin-pdf';

const world = { startMs: Date.parse('2026-11-15T14:25:00+08:00'), cyclones: [LUZON_TYPHOON] };
const issues = issuesOf(world, LUZON_TYPHOON).filter(({ issuedMs }) => issuedMs < world.startMs);
const bulletins = issues.filter(({ kind }) => kind === 'bulletin');
const newest = bulletins.at(-1)!;
const page = bulletinPage([bulletins]);
const track = trackFile(world, [{ cyclone: LUZON_TYPHOON, issues }]);

const expectServable = (pdf: Bulletin) =>
  expect(
    cycloneSchema.safeParse(toCyclone({ id: 'id', issues: [{ pdf }], delistedMs: {} })).error,
  ).toBeUndefined();

describe('the bulletin page', () => {
  const read = (text: string) => readBulletinPage(Buffer.from(text));

  it('says what the PDF says, and takes no signal from the prose', async () => {
    const [{ bulletin }] = read(page);
    const { number, issuedMs, nextIssueMs, centre, signals, location, headline } =
      await bulletinPdf(await writePdf(newest));
    expect(bulletin).toMatchObject({
      number,
      issuedMs,
      nextIssueMs,
      centre,
      signals,
      location,
      headline,
    });
    expect(signals?.map(({ level }) => level)).toEqual([4, 3, 2, 1]);
  });

  it('is refused when it stops inside its signals, which would lose the lower ones', () => {
    const cutAt = page.indexOf('</tbody>', page.indexOf('Affected Areas'));
    expect(() => read(page.slice(0, cutAt))).toThrow('cut off');
  });

  it('is never "no storm" unless it says so', () => {
    expect(read(bulletinPage([]))).toEqual([]);
    expect(() => read(pageAround(''))).toThrow(/neither shows a storm/);
    expect(() => read('<h3>No Active Tropical Cyclone within the PAR</h3>')).toThrow(/not the/);
    expect(() => read(page.replace('<ul>', '<a href="#tcwb-2"></a><ul>'))).toThrow(
      /names 2 storms/,
    );
  });

  it('gives unknown signals, not none, when their table changes', () => {
    expect(read(page.replaceAll('signalno', 'level'))[0].bulletin.signals).toBeNull();
  });

  it.each([
    ['number', 'signalno4', 'level4'],
    ['areas', 'Affected Areas', 'Places'],
  ])('does not give the lower signals alone when the highest has lost its %s', (_, from, to) => {
    expect(read(page.replace(from, to))[0].bulletin.signals).toBeNull();
  });

  it("mends an issue that kept the day before's date", () => {
    const slipped = page.replace('am, 15 November', 'am, 14 November');
    expect(read(slipped)[0].bulletin.issuedMs).toBe(newest.issuedMs);
  });
});

describe('the bulletin PDF', () => {
  const readWith = async (...changes: [string | RegExp, string][]) => {
    const { runs, createdMs } = await extractPdfText(await writePdf(newest));
    const changed = runs.map((run) => ({
      ...run,
      text: changes.reduce((text, [from, to]) => text.replace(from, to), run.text),
    }));
    return readBulletinPdf({ runs: changed, createdMs });
  };

  it.each<[string, ...[string | RegExp, string][]]>([
    ['"Issued" without "at"', ['Issued at', 'Issued']],
    ['signals numbered in words', [/^([1-5])$/, 'Signal No. $1']],
    [
      'a table headed in lower case',
      [/^TRACK.*FORECAST$/, 'Track and Intensity Forecast'],
      ['-Hour', '-hour'],
    ],
    [
      'the movement beside its heading',
      [newest.movement, ''],
      ['Present Movement', `Present Movement: ${newest.movement}`],
    ],
  ])('reads the same with %s', async (_, ...changes) => {
    expect(await readWith(...changes)).toEqual(await readWith());
  });

  it.each<[string, ...[string | RegExp, string][]]>([
    ['the highest has no number', [/^4$/, '?']],
    ['a lower one has no number', [/^2$/, '?']],
    ['the columns are renamed and a cell says "None"', [/^Mindanao$/, 'South'], [/^-$/, 'None']],
  ])('gives unknown signals when %s', async (_, ...changes) => {
    expect((await readWith(...changes)).signals).toBeNull();
  });

  it('is final by its closing words, where its number has no F', async () => {
    const closing = await readWith([
      /^The next tropical.*/,
      'This shall be the last weather bulletin.',
    ]);
    expect(closing).toMatchObject({ final: true, nextIssueMs: null });
  });
});

it("gives no storm the next one's fixes when a name line is odd or damaged", () => {
  const row = (lat: number) => `TD,2026-09-05,08:00,${lat},130,0\n`;
  const file = `ISA{}\n${row(10)}"DALAWA" {TWO\n${row(15)}EOF\nTATLO\n${row(20)}Apat\n${row(22)}`;
  expect(
    readTrackFile(Buffer.from(file)).map(({ localName, past }) => [
      localName,
      past.map(({ lat }) => lat),
    ]),
  ).toEqual([
    ['ISA', [10]],
    ['DALAWA', [15]],
    ['TATLO', [20]],
    ['APAT', [22]],
  ]);
});

it("does not take the site's menu for an advisory", () => {
  const menu = '<nav><a href="/tcadvisory.pdf">Tropical Cyclone Advisory</a></nav>';
  const read = (body: string) => readAdvisoryPage(Buffer.from(`<body>${menu}${body}</body>`));
  expect(() => read('<h1>We could not find that page</h1>')).toThrow(/neither shows/);
  expect(read('<h3>Tropical Cyclone Advisory #3</h3>')).toEqual([
    expect.stringMatching(/tcadvisory.pdf$/),
  ]);
});

it('does not take a listing with unreadable times for an empty one', () => {
  const listing = advisoryListing(bulletins).replaceAll('-Nov-', '-11-');
  expect(() => readAdvisoryListing(Buffer.from(listing))).toThrow(/none with a time/);
});

it('reads storms from the track file with or without EOF between, in Philippine time', () => {
  const rows =
    'ISA{}\r\nTD,2026-09-05,08:00,10,135.3,0\r\nTD,broken\r\nTS,2026-09-05,20:00,11,133,60\r\n';
  for (const between of ['', 'EOF\n']) {
    expect(
      readTrackFile(Buffer.from(`${rows}${between}{One}\nLPA,2026-09-05,08:00,9,120,0`)),
    ).toMatchObject([
      {
        localName: 'ISA',
        intlName: null,
        past: [{ timeMs: Date.parse('2026-09-05T00:00Z'), lat: 10 }],
        forecast: [{ category: 'TS' }],
      },
      { localName: null, intlName: 'ONE' },
    ]);
  }
});

describe('damaged files', { timeout: 120_000 }, () => {
  it.each([
    [
      'bulletin page',
      page,
      (bytes: Buffer) => readBulletinPage(bytes).map((s) => expectServable(s.bulletin)),
    ],
    ['advisory page', advisoryPage(['/tcadvisory.pdf']), readAdvisoryPage],
    ['track file', track, readTrackFile],
    ['advisory listing', advisoryListing(bulletins), readAdvisoryListing],
  ])('%s', (_name, text, read) => expectSurvivesMutations(Buffer.from(text), read));

  it('bulletin PDF', async () =>
    expectSurvivesMutations(
      await writePdf(newest),
      async (bytes) => expectServable(await bulletinPdf(bytes)),
      80,
    ));

  it('weather advisory PDF', async () =>
    expectSurvivesMutations(await writeAdvisory(newest, 3), weatherAdvisoryPdf, 80));

  // A PDF's text is compressed, so damage to its bytes seldom reaches the reader of the text.
  it('bulletin text with pieces missing', async () => {
    const { runs, createdMs } = await extractPdfText(await writePdf(newest));
    const HEADER_RUNS = 3;
    const kept = fc.subarray(runs.slice(HEADER_RUNS), { minLength: runs.length - 30 });
    fc.assert(
      fc.property(kept, (rest) => {
        const text = { runs: [...runs.slice(0, HEADER_RUNS), ...rest], createdMs };
        if (rest.some((run) => run.text.startsWith('Location of'))) {
          expectServable(readBulletinPdf(text));
        } else {
          expect(() => readBulletinPdf(text)).toThrow(/does not locate/);
        }
      }),
      { seed: 20261115, numRuns: 200 },
    );
  });
});
