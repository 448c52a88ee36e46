import { expect, it } from 'vitest';

import { dryFor, nov, slotsFrom, speakerAt } from '../../../tests/support/made-up-forecast';
import { windSentence } from './wind';

/** What is said at 12:10 on a Sunday of the gusts of slots that start at 11 AM. */
const said = (gusts: (number | null)[], signal: number | null, language: 'en' | 'fil' = 'en') => {
  const slots = slotsFrom(nov(15, '11:00'), dryFor(gusts.length));
  const gusty = slots.map((slot, nth) => ({ ...slot, gustKph: gusts[nth] }));
  return windSentence(gusty, signal, speakerAt(nov(15, '12:10'), language))?.replaceAll(
    '\u00A0',
    ' ',
  );
};

const STORM = [40, 62, 120, 120, 80, 61];

it.each<[string | undefined, (number | null)[], number | null]>([
  [undefined, [20, 61, null], 0],
  [undefined, [], null],
  [
    'Strong gusts from 2 PM today, peaking around 8 PM today at 120 km/h or more, easing by 2 AM tomorrow.',
    STORM,
    0,
  ],
  ['Strong gusts now, peaking now at 90 km/h or more, easing by 5 PM today.', [90, 70, 30], null],
  ['Strong gusts from 2 PM today, peaking around 2 PM today at 70 km/h or more.', [30, 70], 0],
  ['Strong gusts now, peaking now at 70 km/h or more.', [70, null, 20], 0],
  [
    'Strong gusts on and off now, peaking around 5 PM today at 150 km/h or more, easing by 8 PM today.',
    [140, 40, 150, 40],
    0,
  ],
  [
    'Signal No. 4 warns of winds of 118 km/h to 184 km/h. Strong gusts from 2 PM today, peaking around 8 PM today, easing by 2 AM tomorrow.',
    STORM,
    4,
  ],
  [
    'Signal No. 1 warns of winds of 39 km/h to 61 km/h. Windiest around 5 PM today.',
    [20, 45, 45, 30],
    1,
  ],
  ['Signal No. 5 warns of winds of 185 km/h or more.', [], 5],
])('%s', (sentence, gusts, signal) => {
  expect(said(gusts, signal)).toBe(sentence);
});

it('speaks Filipino', () => {
  expect(said(STORM, 0, 'fil')).toBe(
    'Malalakas na bugso ng hangin mula 2 PM ngayong araw, pinakamalakas bandang 8 PM ngayong araw sa 120 km/h o higit pa, at hihina pagsapit ng 2 AM bukas.',
  );
});
