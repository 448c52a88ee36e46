import { DAY_MS, phDayStartMs, phTime } from '@tfm/core/time';

import type { Issue } from './issues';
import { columnsAt, FULL_WIDTH, LINE, openSheet, writeRow } from './sheet';
import { listed, PROVINCES, roughKm } from './towns';
import { clockOf, dateOf, nameOf, nextIssueOf } from './wording';

const COLUMNS = columnsAt([30, 95, 215, 335, 455, 565], true);

/** Each band falls on the provinces that the centre comes this near. */
const BANDS = [
  { withinKm: 130, rain: 'Intense to Torrential (>200 mm)', harm: 'Widespread floods.' },
  { withinKm: 210, rain: 'Heavy to Intense (100 – 200 mm)', harm: 'Many floods are likely.' },
  { withinKm: 290, rain: 'Moderate to Heavy (50 – 100 mm)', harm: 'Local floods.' },
];

/** By the hour of issue: where one period ends and the next begins. At 5 AM they are whole days. */
const TURNS: Record<number, string> = { 11: 'noon', 17: 'afternoon', 23: 'evening' };

const headingOf = (issuedMs: number, period: number): string => {
  const dayMs = (ahead: number): number => phDayStartMs(issuedMs) + ahead * DAY_MS;
  const day = (ahead: number): string =>
    ['today', 'tomorrow'][ahead] ?? phTime(dayMs(ahead)).format('dddd');
  const turn = TURNS[phTime(issuedMs).hour()];
  const words = turn
    ? `${day(period)}${period > 0 ? ` ${turn}` : ''} to ${day(period + 1)} ${turn}`
    : day(period);
  const date = phTime(dayMs(turn ? period + 1 : period)).format('MMMM DD');
  return `${words.replace(/^t/, 'T')} (${date})`;
};

/** The provinces of each band, in one period. */
const columnOf = ({ issuedMs, ahead }: Issue, period: number): string[] => {
  const fixes = ahead.filter(({ timeMs }) => Math.floor((timeMs - issuedMs) / DAY_MS) === period);
  const bandOf = PROVINCES.map(({ towns }) => {
    const km = Math.min(...fixes.flatMap((fix) => towns.map((town) => roughKm(fix, town))));
    return BANDS.findIndex(({ withinKm }) => km < withinKm);
  });
  return BANDS.map(
    (_, band) =>
      listed(PROVINCES.filter((_province, at) => bandOf[at] === band).map(({ name }) => name)) ||
      '-',
  );
};

/** A heavy rainfall outlook for three days along a bulletin's track. */
export const weatherAdvisoryPdf = async (issue: Issue, number: number): Promise<Uint8Array> => {
  const sheet = await openSheet(issue.issuedMs);
  const centred = { ...FULL_WIDTH, centred: true };
  const cause = `Tropical Cyclone ${nameOf(issue)}`;
  sheet.newPage();
  sheet.write(`WEATHER ADVISORY NO. ${number}`, 692, centred);
  sheet.write(
    `For: ${cause}\nIssued at: ${clockOf(issue.issuedMs)}, ${dateOf(issue.issuedMs)}`,
    667,
  );
  sheet.write(`Heavy rainfall outlook due to ${cause}`, 620, centred);
  const periods = [0, 1, 2];
  const headings = periods.map((period) => headingOf(issue.issuedMs, period));
  const columns = periods.map((period) => columnOf(issue, period));
  const below = [
    ['Forecast Rainfall', ...headings, 'Potential Impacts'],
    ...BANDS.map(({ rain, harm }, band) => [rain, ...columns.map((cells) => cells[band]), harm]),
  ].reduce((y, cells) => writeRow(sheet, y, cells, COLUMNS), 595);
  [
    'This is made-up demonstration data. It is not a warning from PAGASA.',
    `The next Weather Advisory will be issued at ${nextIssueOf(issue.issuedMs)}.`,
  ].reduce((y, paragraph) => sheet.write(paragraph, y) - LINE, below);
  sheet.write('PREPARED BY: DEMO', 120);
  return sheet.save();
};

/** The folder's listing, which sorts as text and is dated in UTC. */
export const advisoryListing = (issues: Issue[]): string => {
  const rows = issues.map(
    ({ issuedMs }, index) =>
      `<a href="Advisory%23${index + 1}.pdf">Advisory#${index + 1}.pdf</a>      ${phTime(issuedMs).utc().format('DD-MMM-YYYY HH:mm')}    240K\n`,
  );
  const title = 'Index of /tamss/weather/weather_advisory/';
  return `<html><head><title>${title}</title></head><body><h1>${title}</h1><hr><pre><a href="../">../</a>\n${rows.sort().join('')}</pre><hr></body></html>`;
};
