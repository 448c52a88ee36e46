import { CATEGORY_NAMES } from '@tfm/core/cyclones/category';
import { agencyTitle } from '@tfm/core/cyclones/names';

import type { Issue } from './issues';
import { columnsAt, FULL_WIDTH, LINE, openSheet, type Sheet, writeRow } from './sheet';
import { ISLAND_GROUPS } from './towns';
import { clockOf, dateOf, headlineOf, nameOf, nextIssueOf, proseOf } from './wording';

const TOP = 675;
const BOTTOM = 130;
const CENTRED = { ...FULL_WIDTH, centred: true };
const FACTS = { x: 36, width: 250 };
const FORECAST_COLUMNS = columnsAt([36, 140, 180, 220, 430, 470, 505, 559], true);
const SIGNAL_EDGES = [36, 100, 330, 460, 559];

const startPage = (sheet: Sheet, issue: Issue, page: number, pages: number): void => {
  const title = agencyTitle({
    category: issue.centre.category,
    localName: issue.localName?.toUpperCase() ?? null,
    intlName: issue.intlName?.toUpperCase() ?? null,
  });
  sheet.newPage();
  sheet.write(
    [
      `TROPICAL CYCLONE ${issue.kind.toUpperCase()} NR. ${issue.number}`,
      title,
      `Issued at ${clockOf(issue.issuedMs)}, ${dateOf(issue.issuedMs)}`,
      ...(issue.final
        ? []
        : [`Valid for broadcast until the next bulletin at ${nextIssueOf(issue.issuedMs)}.`]),
    ].join('\n'),
    737,
  );
  sheet.write('Prepared by: DEMO Checked by: DEMO\nA made-up document, for testing', 78);
  sheet.write('Republic of the Philippines\nWeather Division', 802);
  sheet.write(`Page ${page} of ${pages}`, 107, { x: 509, width: 50 });
};

const writeFacts = (sheet: Sheet, issue: Issue): number => {
  const { centre } = issue;
  const place = centre.place.replace(/^In/, 'in').replace(/^\d/, 'at $&');
  const facts = [
    `Location of Center (${clockOf(centre.timeMs)})\nThe center of ${CATEGORY_NAMES[centre.category]} ${nameOf(issue)} was estimated based on all available data ${place} (${centre.lat.toFixed(1)}°N, ${centre.lon.toFixed(1)}°E)`,
    `Intensity\nMaximum sustained winds of ${centre.windKph} km/h near the center, gustiness of up to ${issue.gustKph} km/h, and central pressure of ${issue.pressureHpa} hPa`,
    `Present Movement\n${issue.movement}`,
    `Extent of Tropical Cyclone Winds\nStrong winds extend outwards up to ${issue.windRadiusKm} km from the center`,
  ];
  const below = sheet.write(headlineOf(issue), TOP, CENTRED) - LINE;
  return facts.reduce((y, fact) => sheet.write(fact, y, FACTS) - LINE, below);
};

const writeForecast = (sheet: Sheet, { forecast }: Issue, top: number): void => {
  if (forecast.length === 0) return;
  const rows = forecast.map((fix) => [
    `${fix.leadH}-Hour Forecast\n${clockOf(fix.timeMs)}\n${dateOf(fix.timeMs)}`,
    fix.lat.toFixed(1),
    fix.lon.toFixed(1),
    fix.place,
    String(fix.windKph),
    fix.category,
    'WNW 15',
  ]);
  [['Date and Time', 'Lat.', 'Lon.', 'Location', 'MSW', 'Cat.', 'Movement'], ...rows].reduce(
    (y, cells) => writeRow(sheet, y, cells, FORECAST_COLUMNS) + LINE / 2,
    sheet.write('TRACK AND INTENSITY FORECAST', top, CENTRED),
  );
};

/** Starts a page, and gives its first baseline. */
type TurnPage = () => number;

/** A row that does not fit runs over the page, where the header and its number are repeated. */
const writeSignals = (sheet: Sheet, { signals }: Issue, turnPage: TurnPage): number => {
  let y = sheet.write('TROPICAL CYCLONE WIND SIGNALS (TCWS) IN EFFECT', TOP, CENTRED) - LINE;
  if (signals.length === 0) return sheet.write('No Wind Signal currently hoisted.', y) - LINE;
  const writeHeader = (top: number): number =>
    writeRow(sheet, top, ['TCWS No.', ...ISLAND_GROUPS], columnsAt(SIGNAL_EDGES, true));
  y = writeHeader(y);
  const columns = columnsAt(SIGNAL_EDGES, false);
  for (const { level, areas } of signals) {
    const cells = ISLAND_GROUPS.map((group, at) =>
      sheet.wrap(areas[group] || '-', columns[at + 1]),
    );
    while (cells.some((lines) => lines.length > 0)) {
      if (y < BOTTOM + 6 * LINE) y = writeHeader(turnPage());
      const room = Math.floor((y - BOTTOM) / LINE) - 2;
      const parts = cells.map((lines) => lines.splice(0, room).join('\n'));
      y = writeRow(sheet, y, [`${level}\nWind threat:`, ...parts], columns);
    }
    y = sheet.write('Potential impacts of winds: A threat to life', y, columns[1]) - LINE;
  }
  return y;
};

const write = async (issue: Issue, pages: number): Promise<{ sheet: Sheet; pages: number }> => {
  const sheet = await openSheet(issue.issuedMs);
  let page = 0;
  const turnPage = (): number => {
    page += 1;
    startPage(sheet, issue, page, pages);
    return TOP;
  };
  turnPage();
  writeForecast(sheet, issue, writeFacts(sheet, issue));
  turnPage();
  const closing = issue.final
    ? `This is the final tropical cyclone ${issue.kind}.`
    : `The next tropical cyclone ${issue.kind} will be issued at ${nextIssueOf(issue.issuedMs)}.`;
  [...proseOf(issue), closing, 'DOST-PAGASA'].reduce(
    (y, paragraph) => {
      const fits = y - sheet.wrap(paragraph).length * LINE > BOTTOM;
      return sheet.write(paragraph, fits ? y : turnPage()) - LINE;
    },
    issue.kind === 'bulletin' ? writeSignals(sheet, issue, turnPage) : TOP,
  );
  return { sheet, pages: page };
};

const FEWEST_PAGES = 2;

/** A bulletin or advisory in the layout of 2024 and 2025. */
export const bulletinPdf = async (issue: Issue): Promise<Uint8Array> => {
  // Each page prints the count of pages, which is known only once they are set.
  const draft = await write(issue, FEWEST_PAGES);
  return (draft.pages === FEWEST_PAGES ? draft : await write(issue, draft.pages)).sheet.save();
};
