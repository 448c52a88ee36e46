import type { Warning } from '@tfm/core/schemas/warnings';
import { NO_WARNING, warningsPage } from '@tfm/stand-in/agencies/hazards/warnings-page';
import { expect, test } from 'vitest';

import { expectSurvivesMutations } from '../../../../../tests/support/mutations';
import { townById } from '../../../places';
import { warningReaders } from '../../read-files';
import { readRegionalPage } from './read';

const THUNDER = 'Thunderstorm Advisory No. 2 #VISPRSD';
const RAINFALL = 'Rainfall Advisory No. 2 #VISPRSD';
const ISSUED = 'Issued at 08:00 AM 03 March 2027';
const EXPECTED = 'Rain is expected over #Cebu(Argao) within the next 30 minutes to an hour.';
const OCCURRING =
  'The above conditions are being experienced in #Bohol(Anda and Loon) which may persist within 1-2 hours and may affect nearby areas.';

const page = (...messages: string[]) => Buffer.from(warningsPage([NO_WARNING, ...messages]));
const warningsOn = (bytes: Buffer) => warningReaders['rain-advisories'](bytes, {}) as Warning[];
const read = (...paragraphs: string[]) =>
  warningsOn(page(paragraphs.join('<br><br>'))).map(
    ({ phase, townIds, validTo }) =>
      `${phase} ${townIds.map((id) => townById(id)!.name)} ${validTo.slice(11, 16)}`,
  );

test('expected and occurring rain are apart, each for as long as it says', () => {
  expect(read(THUNDER, ISSUED, EXPECTED, OCCURRING)).toEqual([
    'expected Argao 09:00',
    'occurring Anda,Loon 10:00',
  ]);
  expect(warningsOn(page([THUNDER, ISSUED, EXPECTED].join('<br>')))).toMatchObject([
    { product: 'rain-advisory', label: 'Thunderstorm advisory', severity: 'minor', text: EXPECTED },
  ]);
});

test('a rainfall advisory lasts until its promised successor', () => {
  const promise = 'Watch for the next warning to be issued at 10:30 AM today.';
  expect(
    read(RAINFALL, ISSUED, 'Weather System: ITCZ affecting Visayas', EXPECTED, promise),
  ).toEqual(['expected Argao 10:30']);
});

test.each([
  'The above condition is affecting Cebu (Argao, Sta. Fe) which may persist within 2 hours.',
  'Light rains affecting Cebu(Argao and Santa Fe) and may affect nearby areas.',
  'Rain is being experienced over #Cebu(Argao,<br>SantaFe).',
])('%s', (sentence) =>
  expect(read(THUNDER, ISSUED, sentence)).toEqual(['occurring Argao,Santa Fe 10:00']),
);

test('a message typed on one line reads the same', () => {
  expect(read([THUNDER, ISSUED, EXPECTED, OCCURRING].join(' '))).toEqual(
    read(THUNDER, ISSUED, EXPECTED, OCCURRING),
  );
});

test.each([
  [
    'Thunderstorm Watch #VISPRSD',
    'Thunderstorm is MORE LIKELY to develop over #Cebu within 12 hours.',
  ],
  ['Thunderstorm Information #VISPRSD', 'Thunderstorm is LESS LIKELY to develop over #Cebu.'],
  [`${THUNDER} FINAL`, 'All Thunderstorm Advisories over forecast areas are now terminated.'],
  [RAINFALL, 'Light rains were observed over #Cebu(Argao, Oslob) for the past 3 hours.'],
  [RAINFALL, 'The rains affecting #Cebu have weakened.'],
  [RAINFALL, 'Rain is no longer affecting #Cebu.'],
])('%s: "%s" warns nobody', (title, sentence) => expect(read(title, ISSUED, sentence)).toEqual([]));

test.each([
  [[THUNDER, 'Issued at teatime', EXPECTED], 'issue time'],
  [[THUNDER, ISSUED, 'Uulan sa #Cebu.'], 'names no place'],
  [[THUNDER, ISSUED, EXPECTED, 'Uulan sa #Bohol.'], 'cannot be read'],
  [['Thunderstorm Alert No. 1', ISSUED, EXPECTED], 'not known'],
])('%j is unknown, and costs the page no warning', (lines, cause) => {
  const red = ['Heavy Rainfall Warning No. 1', ISSUED, 'Red Warning: #Bohol'].join('<br>');
  expect(readRegionalPage(page(red, lines.join('<br><br>')))).toMatchObject({
    warnings: [{ levels: [{ colour: 'red' }] }],
    problem: expect.stringContaining(cause),
  });
  expect(() => read(...lines)).toThrow(cause);
});

test('a saved page needs only one of the panes', () => {
  const message = [THUNDER, ISSUED, EXPECTED].join('<br>');
  expect(
    warningsOn(Buffer.from(`<div id="thunderstorms"><div>${message}</div></div>`)),
  ).toHaveLength(1);
  expect(() => warningsOn(Buffer.from('<h1>Down for repairs</h1>'))).toThrow('has no #rainfalls');
});

test('damaged advisories are read or refused', () =>
  expectSurvivesMutations(page([THUNDER, ISSUED, EXPECTED, OCCURRING].join('<br>')), warningsOn));
