import { pastPoints } from '@tfm/core/cyclones/track';
import { type Cyclone, cycloneSchema } from '@tfm/core/schemas/cyclones';
import { cycloneReaders } from '@tfm/server/cyclones/index';
import { readBulletinPage } from '@tfm/server/cyclones/sources/bulletins/read-bulletin-page';
import { readBulletinPdf } from '@tfm/server/cyclones/sources/bulletins/read-bulletin-pdf';
import { readTrackFile } from '@tfm/server/cyclones/sources/tracks/read-track-file';
import { readAdvisoryListing } from '@tfm/server/cyclones/sources/weather-advisories/read-listing';
import { bulletinPdf, weatherAdvisoryPdf } from '@tfm/server/cyclones/tasks';
import { toCyclone } from '@tfm/server/cyclones/to-cyclone';
import { extractPdfText } from '@tfm/server/formats/pdf/extract';
import { recordedFile } from '@tfm/stand-in/recorded';
import replay from '@tfm/stand-in/scenarios/replay-two-storms';
import { describe, expect, it } from 'vitest';

import { startStack } from '../support/stack';

const file = (path: string) => recordedFile(`cyclones/${path}`);
const readPdf = async (name: string, folder = 'bulletin-pdf') => {
  const pdf = await bulletinPdf(file(`${folder}/${name}.pdf`));
  return cycloneSchema.parse(toCyclone({ id: name, issues: [{ pdf }], delistedMs: {} }));
};

/** Number, category, names, issue, centre, side of the PAR, wind/gust, pressure, rows, signals. */
const summaryOf = (cyclone: Cyclone) =>
  [
    cyclone.bulletinNumber,
    cyclone.category,
    `${cyclone.localName ?? '-'}/${cyclone.intlName ?? '-'}`,
    cyclone.issuedAt.slice(0, 16),
    pastPoints(cyclone.track).map(({ lat, lon }) => `${lat},${lon}`)[0] ?? '-',
    cyclone.insidePar ? 'in' : 'out',
    `${cyclone.maxWindKph ?? '-'}/${cyclone.gustKph ?? '-'}`,
    cyclone.pressureHpa,
    cyclone.forecast.length,
    `[${cyclone.signals?.map(({ level }) => level).join('')}]`,
  ].join(' ');

describe('bulletin PDFs', { timeout: 60_000 }, () => {
  it.each(
    Object.entries({
      '2025-uwan-tcb08': '8 TY UWAN/FUNG-WONG 2025-11-09T05:00 13.8,126 in 175/215 940 8 [4321]',
      '2025-uwan-tcb01': '1 STS UWAN/FUNG-WONG 2025-11-07T17:00 11.6,136.2 out 110/135 975 8 [1]',
      '2025-uwan-tcb02': '2 TY UWAN/FUNG-WONG 2025-11-07T23:00 12.3,135 in 120/150 970 8 [1]',
      '2025-fung-wong-tca08a': '8A STS -/FUNG-WONG 2025-11-07T05:00 10.8,139.2 out 95/115 990 8 []',
      '2025-unnamed-tca01': '1 TD -/- 2025-09-17T11:00 13.7,135.9 out 45/55 1008 8 []',
      '2025-nando-tcb23':
        '23 STY NANDO/RAGASA 2025-09-22T14:00 19.4,121.9 in 215/295 910 6 [54321]',
      '2025-tino-tcb16': '16 TY TINO/KALMAEGI 2025-11-04T17:00 10.9,122 in 130/180 970 5 [4321]',
      '2025-dante-tcb05': '5 TS DANTE/FRANCISCO 2025-07-23T17:00 22.2,129.8 in 65/80 996 6 []',
      '2025-emong-tcb02': '2 TS EMONG/- 2025-07-23T17:00 18.2,119.1 in 65/80 994 7 [1]',
      '2025-emong-tcb20': '20 TD EMONG/CO-MAY 2025-07-26T05:00 24.2,125 in 55/70 996 1 []',
      '2025-bising-tcb07f': '7F STS BISING/DANAS 2025-07-07T11:00 26.2,121.2 out 100/125 990 5 []',
      '2024-romina-tcb01': '1 TD ROMINA/- 2024-12-22T11:00 7.8,114.7 out 55/70 1004 5 [1]',
      '2024-kristine-tcb28f':
        '28F STS KRISTINE/TRAMI 2024-10-25T23:00 17.4,115.4 out 95/115 985 8 []',
      '2024-ofel-tcb26f': '26F LPA OFEL/USAGI 2024-11-16T23:00 22.4,120.6 in -/- 1008 0 []',
      '2023-amang-tcb16f': '16F LPA AMANG/- 2023-04-13T11:00 14.4,122 in -/- 1008 0 []',
      '2022-henry-tcb10': '10 TY HENRY/HINNAMNOR 2022-09-03T05:00 22.5,124.8 in 150/185 955 5 [21]',
      '2022-josie-tcb01f': '1F STY JOSIE/NANMADOL 2022-09-16T23:00 25.1,134.4 out 185/230 930 2 []',
      '2022-inday-tcb22f': '22F TY INDAY/MUIFA 2022-09-13T05:00 - out 140/170 965 3 []',
    }),
  )('%s', async (name, summary) => {
    const cyclone = await readPdf(name);
    expect(summaryOf(cyclone)).toBe(summary);
    expect(cyclone.final).toBe(name.endsWith('f'));
    expect(cyclone.nextIssueAt === null).toBe(cyclone.final);
    expect(cyclone.track.filter(({ forecast }) => forecast)).toHaveLength(cyclone.forecast.length);
    expect(cyclone.forecast.filter(({ category, location }) => !category || !location)).toEqual([]);
  });

  it.each([
    ['2025-uwan-tcb08', 24, '2025-11-10T02', 16.5, 120.1, 'TY'],
    ['2025-uwan-tcb08', 72, '2025-11-12T02', 20.5, 117.6, 'TY'],
    ['2025-nando-tcb23', 72, '2025-09-25T11', 21, 108.5, 'TY'],
    ['2025-emong-tcb02', 96, '2025-07-27T14', 27.1, 131.4, 'LOW'],
    ['2025-emong-tcb20', 12, '2025-07-26T14', 26.3, 126.1, 'LOW'],
    // These two rows print the wrong day and the wrong month.
    ['2025-emong-tcb02', 60, '2025-07-26T02', 22.5, 125.4, 'TD'],
    ['2025-unnamed-tca01', 120, '2025-09-22T08', 20.2, 126.3, 'TY'],
  ])('%s at +%i h', async (name, leadH, hour, lat, lon, category) => {
    expect((await readPdf(name)).forecast).toContainEqual(
      expect.objectContaining({ leadH, time: `${hour}:00:00+08:00`, lat, lon, category }),
    );
  });

  it('does not draw a centre that its words and its forecast contradict', async () => {
    const { track, location, insidePar } = await readPdf('2022-inday-tcb10', 'bulletin-pdf-hard');
    expect([location, insidePar]).toEqual(['495 km East of Basco, Batanes', true]);
    expect(track.map(({ forecast }) => forecast)).toEqual(Array(8).fill(true));
  });

  it('reads each cell between its own rules, however wide its column is on that page', async () => {
    const cellsOf = async (name: string) =>
      (await readPdf(name, 'bulletin-pdf-hard')).signals!.flatMap(({ level, areas }) =>
        areas.map(({ islandGroup, text }) => `${level} ${islandGroup}: ${text}`),
      );
    expect(await cellsOf('2022-florita-tcb12')).toEqual([
      expect.stringMatching(
        /^3 Luzon: The northern portion of Ilocos Norte \(.*Bangui, Burgos\), Apayao.*Mariano\)$/,
      ),
      expect.stringMatching(
        /^2 Luzon: The rest of Babuyan Islands.*the rest of Ilocos Norte.*Dipaculao\)$/,
      ),
      expect.stringMatching(
        /^1 Luzon: Batanes, .* Mangaldan, .*Dagupan City\), .* Nueva Ecija, the rest of Aurora$/,
      ),
    ]);
    expect((await cellsOf('2024-pepito-tcb14')).slice(-2)).toEqual([
      expect.stringMatching(/^1 Luzon: The rest of Masbate.*the rest of Ilocos Norte$/),
      expect.stringMatching(/^1 Visayas: Biliran, .*including Bantayan Islands.*Calubian\)$/),
    ]);
  });

  it.each(['2022-florita-tcb12', '2024-pepito-tcb14'])(
    'gives no scrambled table for %s without its rules',
    async (name) => {
      const text = await extractPdfText(file(`bulletin-pdf-hard/${name}.pdf`));
      expect(readBulletinPdf(text).signals).toBeNull();
    },
  );

  it("keeps the signal table's columns apart", async () => {
    const areasOf = async (name: string) => (await readPdf(name)).signals![0].areas;
    expect(await areasOf('2025-nando-tcb23')).toEqual([
      { islandGroup: 'Luzon', text: 'Babuyan Islands' },
    ]);
    expect(await areasOf('2024-romina-tcb01')).toMatchObject([{ text: 'Kalayaan Islands' }]);
    expect((await areasOf('2025-tino-tcb16')).map(({ islandGroup }) => islandGroup)).toEqual([
      'Luzon',
      'Visayas',
      null,
    ]);
  });

  it('`read bulletin` gives a Typhoon, and refuses the warning for shipping', async () => {
    const read = (name: string) => cycloneReaders.bulletin(file(`bulletin-pdf/${name}.pdf`), {});
    expect(await read('2025-uwan-tcb02')).toMatchObject({
      id: '2025-uwan',
      nextIssueAt: '2025-11-08T05:00:00+08:00',
    });
    await expect(read('2022-karding-tcb06-wrong-document')).rejects.toThrow(/FOR SHIPPING/);
  });
});

describe('the bulletin page', { timeout: 60_000 }, () => {
  const read = (name: string) => readBulletinPage(file(`bulletin-page/${name}.html`));

  it('agrees with its PDFs', async () => {
    const shown = [
      ...read('2022-09-03-one-storm-henry'),
      ...read('2025-07-23-two-storms-dante-emong'),
    ];
    expect(shown.map(({ archive }) => archive.length)).toEqual([10, 5, 2]);
    for (const [index, name] of [
      '2022-henry-tcb10',
      '2025-dante-tcb05',
      '2025-emong-tcb02',
    ].entries()) {
      const pdf = await bulletinPdf(file(`bulletin-pdf/${name}.pdf`));
      const { number, localName, issuedMs, nextIssueMs, centre, maxWindKph, gustKph, signals } =
        pdf;
      expect(shown[index].bulletin).toMatchObject({
        ...{ number, localName, issuedMs, nextIssueMs, centre, maxWindKph, gustKph, signals },
        forecast: pdf.forecast.map(({ leadH, time }) => ({ leadH, time })),
      });
    }
  });

  it('has no storm when it says so', () => expect(read('2026-10-10-no-storm.excerpt')).toEqual([]));

  it('is served whole in the replay', async () => {
    const stack = await startStack({ scenario: replay });
    try {
      await stack.poll('cyclone-bulletins');
      expect((await stack.json('/typhoons')).map(summaryOf)).toEqual([
        '2 TS EMONG/- 2025-07-23T17:00 18.2,119.1 in 65/80 994 7 [1]',
        '5 TS DANTE/FRANCISCO 2025-07-23T17:00 22.2,129.8 in 65/80 996 6 []',
      ]);
      expect(await stack.json('/news')).toHaveLength(2);
    } finally {
      await stack.close();
    }
  });
});

it('reads the track file in Philippine time', () => {
  const [{ past, ...cyclone }] = readTrackFile(file('track/2026-basyang-cyclone.dat'));
  expect(cyclone).toEqual({ localName: 'BASYANG', intlName: 'PENHA', forecast: [] });
  expect([past.length, past[0], past[23]]).toEqual([
    24,
    { timeMs: Date.parse('2026-02-03T06:00Z'), lat: 10, lon: 135.3, category: 'TD' },
    { timeMs: Date.parse('2026-02-06T18:00Z'), lat: 9.9, lon: 122.1, category: 'LPA' },
  ]);
});

it('reads a weather advisory, and passes over the forecast filed with it', async () => {
  const advisory = await weatherAdvisoryPdf(file('advisory/2024-11-09-weather-advisory-02.pdf'));
  expect(advisory).toMatchObject({
    number: '2',
    subject: 'Tropical Cyclone NIKA',
    issuedMs: Date.parse('2024-11-09T09:00Z'),
  });
  expect(advisory?.paragraphs[1]).toMatch(/>200 mm\)\n• Monday .*12\): Cagayan, Apayao/);
  const other = file('advisory/2024-11-09-public-forecast-in-advisory-folder.pdf');
  expect(await weatherAdvisoryPdf(other)).toBeNull();
}, 60_000);

it('finds the newest advisory in a listing that sorts as text', () => {
  const files = readAdvisoryListing(file('advisory/2026-09-weather-advisory-listing.excerpt.html'));
  expect(files.map(({ url }) => /%23(\d+)/.exec(url)?.[1])).toEqual(['50', '49', '10', '1']);
});
