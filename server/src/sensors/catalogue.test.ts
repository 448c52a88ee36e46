import { expect, it } from 'vitest';

import { createCatalogue } from './catalogue';
import type { SensorStore } from './store';

const GUESS = { lat: 14.6488, lon: 121.0509 };

const placed = (code: string, sourceId = 'stations') => {
  const stored = { code, sourceId, position: GUESS, approximate: true };
  return createCatalogue({ get: () => stored } as unknown as SensorStore, new Map()).find(code);
};

it('moves a station that was stored at the centre of its town to where it stands', () => {
  expect(placed('98')).toMatchObject({
    position: { lat: 14.6451, lon: 121.0443 },
    approximate: false,
  });
});

it("leaves a stored station that PAGASA gave no position for, and another feed's gauge", () => {
  expect(placed('9001')).toMatchObject({ position: GUESS, approximate: true });
  expect(placed('98', 'rain-gauges')).toMatchObject({ position: GUESS });
});
