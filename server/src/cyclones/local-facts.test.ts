import { expect, test } from 'vitest';

import { bulletinPage } from '../../../stand-in/src/agencies/cyclones/bulletin-page';
import { bulletinPdf as writePdf } from '../../../stand-in/src/agencies/cyclones/bulletin-pdf';
import { issuesOf } from '../../../stand-in/src/agencies/cyclones/issues';
import { weatherAdvisoryPdf as writeAdvisory } from '../../../stand-in/src/agencies/cyclones/weather-advisories';
import { LUZON_TYPHOON } from '../../../stand-in/src/world';
import { TOWNS } from '../places';
import { matchSignals } from './signal-towns';
import { readBulletinPage } from './sources/bulletins/read-bulletin-page';
import { outlookOf } from './sources/weather-advisories/outlook';
import { statementsOf } from './statements';
import { bulletinPdf, weatherAdvisoryPdf } from './tasks';

const world = { startMs: Date.parse('2026-11-15T14:25+08:00'), cyclones: [LUZON_TYPHOON] };
const issues = issuesOf(world, LUZON_TYPHOON).filter(({ signals }) => signals.length > 0);
const townsByLevel = (signals) => signals.map(({ level, townIds }) => [level, townIds.toSorted()]);

test.each(issues.map((issue) => [issue.number, issue]))(
  "the stand-in's bulletin %s gives each town the signal that was meant, as a page and as a PDF",
  async (_, issue) => {
    const [{ bulletin: page }] = readBulletinPage(Buffer.from(bulletinPage([[issue]])));
    const pdf = await bulletinPdf(await writePdf(issue));
    const signals = matchSignals(page.signals);
    expect(townsByLevel(signals)).toEqual(townsByLevel(issue.signals));
    expect(signals.flatMap(({ unmatched }) => unmatched)).toEqual([]);
    expect(pdf.signals).toEqual(page.signals);
    expect(statementsOf(pdf.prose)).toEqual(statementsOf(page.prose));
  },
);

test('a town on the track rises through the levels', () => {
  const { id } = TOWNS.find(({ name }) => name === 'Dingalan');
  const levels = issues.map(({ signals }) => signals.find((s) => s.townIds.includes(id))?.level);
  expect([...new Set(levels)].filter(Boolean).slice(0, 4)).toEqual([1, 2, 3, 4]);
});

test('advisories issued at each hour of the day give periods that follow one another', async () => {
  const starting = issues.filter(({ issuedMs }) => issuedMs > world.startMs - 20 * 3_600_000);
  for (const issue of starting.slice(0, 4)) {
    const { cells } = outlookOf(await weatherAdvisoryPdf(await writeAdvisory(issue, 1)));
    const periods = [...new Map(cells.map(({ fromMs, toMs }) => [fromMs, toMs]))];
    expect(periods.length).toBeGreaterThan(1);
    expect(periods.slice(1).map(([from]) => from)).toEqual(
      periods.slice(0, -1).map(([, to]) => to),
    );
    expect(cells.flatMap(({ places }) => places.unmatched)).toEqual([]);
    expect(new Set(cells.map(({ fromMm }) => fromMm))).toEqual(new Set([50, 100, 200]));
  }
});
