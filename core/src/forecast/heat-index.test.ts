import { expect, it } from 'vitest';

import { heatClass, heatIndexC } from './heat-index';

// Degrees Fahrenheit, as in the US National Weather Service's chart.
it.each([
  [80, 40, 80],
  [90, 70, 106],
  [96, 65, 121],
  [100, 40, 109],
])('%i °F at %i%% feels like %i °F', (tempF, humidityPct, feltF) => {
  expect(Math.round(heatIndexC((tempF - 32) / 1.8, humidityPct) * 1.8 + 32)).toBe(feltF);
});

it('stays near the temperature in cool air', () => {
  expect(Math.round(heatIndexC(16, 90))).toBe(16);
});

it.each([
  [26.4, null],
  [26.5, 'caution'],
  [32.4, 'caution'],
  [32.5, 'extreme-caution'],
  [41.5, 'danger'],
  [51.4, 'danger'],
  [51.5, 'extreme-danger'],
])('rounds %f before classing it as %s', (indexC, name) => {
  expect(heatClass(indexC)).toBe(name);
});
