import { describe, expect, it } from 'vitest';

import { nov, type RainAndChance, slotsFrom } from '../../../tests/support/made-up-forecast';
import { dayRainClass, rainProspect, slotRainClass } from './rain-class';

const slot = (...rain: RainAndChance) => slotsFrom(nov(15, '14:00'), [rain])[0];

describe('a slot is classed by its mean rate', () => {
  it.each([
    [0.2, 'light'],
    [7.4, 'light'],
    [7.5, 'moderate'],
    [9, 'moderate'],
    [22.4, 'moderate'],
    [22.5, 'heavy'],
    [45, 'intense'],
    [89.9, 'intense'],
    [90, 'torrential'],
    [-0.1, null],
    [null, null],
  ])('%s mm in 3 h is %s', (rainMm, expected) => {
    expect(slotRainClass(slot(rainMm, 80))).toBe(expected);
  });
});

describe('a day is classed by its total', () => {
  it.each([
    [null, null],
    [49.9, null],
    [50, 'moderate-to-heavy'],
    [100, 'heavy-to-intense'],
    [200, 'intense-to-torrential'],
  ])('%s mm is %s', (totalMm, expected) => {
    expect(dayRainClass(totalMm)).toBe(expected);
  });
});

describe('the prospect of rain', () => {
  it.each([
    [0.2, 80, 'likely'],
    [0.2, 55, 'likely'],
    [0.2, 54, 'possible'],
    [0.2, 25, 'possible'],
    [0.2, 24, 'dry'],
    [3, 10, 'possible'],
    [12, null, 'likely'],
    [0.9, null, 'possible'],
    [0, null, 'dry'],
    [null, 80, 'likely'],
    [null, 0, 'unknown'],
    [-1, 0, 'unknown'],
    [null, null, 'unknown'],
  ])('with %s mm at a chance of %s is %s', (rainMm, chancePct, expected) => {
    expect(rainProspect(slot(rainMm, chancePct))).toBe(expected);
  });
});
