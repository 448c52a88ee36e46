import { summariseRain } from '@tfm/core/forecast/rain-summary';
import { createFormat } from '@tfm/core/format';
import { DEFAULT_SETTINGS } from '@tfm/core/settings';

import { i18next } from '@/assets/translations';

import {
  DRY,
  dryFor,
  nov,
  type RainAndChance,
  slotsFrom,
} from '../../../../tests/support/made-up-forecast';
import { inOneLine } from './glance';
import { rainSentence } from './rain-sentence';

/** What is said at 12:10 on a Sunday of slots that start at 11 AM. */
const said = (rains: RainAndChance[], { language = 'en', rainMeasured = false } = {}) => {
  const nowMs = nov(15, '12:10');
  const speaker = {
    t: i18next.getFixedT(language, 'forecast'),
    format: createFormat(language, DEFAULT_SETTINGS),
    nowMs,
  };
  const summary = summariseRain(slotsFrom(nov(15, '11:00'), rains), nowMs);
  return inOneLine(rainSentence(summary, rainMeasured, speaker)).replace(/\u00A0/g, ' ');
};

const AFTERNOON: RainAndChance[] = [DRY, [25, 90], [20, 80], DRY];

it.each<[string, RainAndChance[]]>([
  ['Heavy rain likely from 2 PM to 8 PM, about 45 mm.', AFTERNOON],
  ['Light rain likely now until 2 PM, about 0.2 mm.', [[0.2, 80], DRY]],
  ['Moderate rain likely now, 12 mm or more.', [[12, null]]],
  ['Rain likely now until 2 PM.', [[null, 80], DRY]],
  [
    'Light rain possible from 11 PM today to 2 AM tomorrow, about 1 mm.',
    [...dryFor(4), [1.3, 40], DRY],
  ],
  ['Light rain likely from 5 AM to 8 AM tomorrow, about 3 mm.', [...dryFor(6), [3, 70], DRY]],
  [
    'Rain, intense at times, likely now until 8 PM, about 66 mm. Heaviest around 5 PM today.',
    [[2, 70], [4, 80], [60, 100], DRY],
  ],
  ['No rain expected in the next 24 hours.', dryFor(40)],
  [
    'Little or no rain expected in the next 24 hours. Heavy rain likely from 11 AM on Tuesday.',
    [[0.1, 10], ...dryFor(15), [30, 90]],
  ],
  ['Little or no rain until 5 PM. After that it is not known.', dryFor(2)],
  ['It is not known whether it will rain.', [[null, null]]],
  ['This forecast has run out, so the rain is not known.', []],
])('%s', (sentence, rains) => {
  expect(said(rains)).toBe(sentence);
});

it('speaks Filipino', () => {
  expect(said(AFTERNOON, { language: 'fil' })).toBe(
    'Malakas na ulan ang inaasahan mula 2 PM hanggang 8 PM, mga 45 mm.',
  );
});

it('never says "no rain" while a station nearby measures some', () => {
  expect(said(dryFor(40), { rainMeasured: true })).toBe('It is raining nearby.');
  expect(said(AFTERNOON, { rainMeasured: true })).toBe(
    'Heavy rain likely from 2 PM to 8 PM, about 45 mm. It is already raining nearby.',
  );
});
