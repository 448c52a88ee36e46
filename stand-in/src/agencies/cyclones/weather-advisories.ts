import { phTime } from '@tfm/core/time';

import type { Issue } from './issues';
import { columnsAt, FULL_WIDTH, LINE, openSheet, writeRow } from './sheet';
import { clockOf, dateOf, nameOf, nextIssueOf } from './wording';

const COLUMNS = columnsAt([30, 110, 270, 425, 565], true);

const ROWS = [
  { fromLevel: 3, toLevel: 5, rain: 'Intense to Torrential (>200 mm)', harm: 'Widespread floods.' },
  { fromLevel: 1, toLevel: 2, rain: 'Moderate to Heavy (50 – 100 mm)', harm: 'Local floods.' },
];

/** A heavy rainfall outlook for the provinces that a bulletin has under signals. */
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
  const rows = ROWS.map(({ fromLevel, toLevel, rain, harm }) => [
    rain,
    issue.signals
      .filter(({ level }) => level >= fromLevel && level <= toLevel)
      .flatMap(({ areas }) => Object.values(areas).filter(Boolean))
      .join('; ') || '-',
    '-',
    harm,
  ]);
  const below = [
    ['Forecast Rainfall', 'Today to tomorrow', 'The day after', 'Potential Impacts'],
    ...rows,
  ].reduce((y, cells) => writeRow(sheet, y, cells, COLUMNS), 595);
  [
    'This is made-up demonstration data. It is not a warning from PAGASA.',
    `The next Weather Advisory will be issued at ${nextIssueOf(issue.issuedMs)}.`,
  ].reduce((y, paragraph) => sheet.write(paragraph, y) - LINE, below);
  sheet.write('PREPARED BY: DEMO', 186);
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
