import { cityOutlookPage } from '@tfm/stand-in/agencies/forecast/pages';
import { expect, it } from 'vitest';

import { expectSurvivesMutations } from '../../../../../tests/support/mutations';
import { townsCoveredBy } from './coverage';
import { readCityOutlook } from './read';

const nowMs = Date.parse('2026-12-30T09:00+08:00');
const PAGE = cityOutlookPage({ startMs: nowMs, cyclones: [] }, nowMs);
const read = (page: string) => readCityOutlook(Buffer.from(page));

it('reads each day once, across the new year', () => {
  const [{ name, issuedAt, days }] = read(PAGE);
  expect([name, issuedAt]).toEqual(['Bacolod City', '2026-12-30T08:00:00+08:00']);
  expect(days.map(({ date }) => date.slice(5))).toEqual([
    '12-30',
    '12-31',
    '01-01',
    '01-02',
    '01-03',
  ]);
});

it('reads dates and chances however they are spaced and cased', () => {
  const typed = PAGE.replaceAll(/December (\d+),/g, 'DECEMBER $1').replaceAll('rain: ', 'rain :');
  expect(read(typed)).toEqual(read(PAGE));
});

it('tells a blank figure from zero', () => {
  const firstDay = (chance: string, low: string) =>
    read(
      PAGE.replaceAll(/rain: \d*%/g, `rain: ${chance}%`).replaceAll(/"min">\d+/g, `"min">${low}`),
    )[0].days[0];
  expect(firstDay('', '')).toMatchObject({ chancePct: null, minTempC: null });
  expect(firstDay('0', '23')).toMatchObject({ chancePct: 0, minTempC: 23 });
  expect(firstDay('800', '230')).toMatchObject({ chancePct: null, minTempC: null });
});

it.each([
  ['another page', '<html><body>Page not found</body></html>', "not PAGASA's outlook"],
  ['a page that is cut off', PAGE.slice(0, PAGE.indexOf('</table>') + 20), 'cut off'],
  ['an undated page', PAGE.replace('Issued at', ''), 'when it was issued'],
])('refuses %s', (_, page, cause) => expect(() => read(page)).toThrow(cause));

it('survives damage', () => {
  const onePlace = `${PAGE.slice(0, PAGE.indexOf('</table>'))}</table></body>`;
  return expectSurvivesMutations(Buffer.from(onePlace), readCityOutlook);
});

it.each([
  ['Metro Manila', 17, 'Metro Manila'],
  ['Metro Cebu', 13, 'Cebu'],
  ['Metro Davao', 7, 'Davao del Sur'],
  ['Valencia City', 1, 'Bukidnon'],
  ['Sbma (Olongapo)', 1, 'Zambales'],
  ['Kalayaan Group Of Islands', 1, 'Palawan'],
  ['BUTUAN CITY', 1, 'Agusan del Norte'],
  ['San Fernando City', 0, undefined],
])('%s speaks for %i towns', (name, count, province) => {
  const towns = townsCoveredBy(name);
  expect([new Set(towns).size, towns[0]?.province]).toEqual([count, province]);
});
