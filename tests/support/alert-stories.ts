import { HOUR_MS, MINUTE_MS } from '@tfm/core/time';
import type { AlertsSubject } from '@tfm/server/alerts/index';
import { TOWNS } from '@tfm/server/places/towns';
import { riverAt } from '@tfm/stand-in/scenarios/river-rising';

import type { Stack } from './stack';

export const alertsOf = (stack: Stack) =>
  stack.server.subjects.find((subject): subject is AlertsSubject => 'sweep' in subject)!;

export const townNamed = (wanted: string) => {
  const { id, name, province, lat, lon } = TOWNS.find((town) => town.name === wanted)!;
  return { townId: id, name, province, lat, lon };
};

/**
 * Plays the stand-in typhoon's bulletins in order, from before its first signal to past landfall,
 * and gives the signal of a town under each. `after` runs the check that is under test.
 */
export const playStorm = async (stack: Stack, townId: string, after: () => Promise<void>) => {
  const signals: number[] = [];
  stack.skip(-33 * HOUR_MS);
  for (let bulletin = 0; bulletin < 12; bulletin += 1) {
    await stack.poll('cyclone-bulletins');
    const over = (await stack.json('/warnings')).filter((one) => one.townIds.includes(townId));
    signals.push(Math.max(0, ...over.map((one) => one.signal ?? 0)));
    await after();
    stack.skip(6 * HOUR_MS);
  }
  return signals;
};

export const risesIn = (signals: number[]) =>
  signals.filter((level, index) => level > (signals[index - 1] ?? 0));

/** Alarm is 12 m and critical 14 m. The second reading is a spike, and so is the sixth. */
const RIVER_M = [9, 14.2, 9.5, 12.1, 12.3, 14.4, 12.6, 14, 14.5, 14.6];

export const RIVER = {
  options: {
    at: '2026-11-15T14:20:10+08:00',
    scenario: riverAt((minute) => RIVER_M[Math.round(minute / 10)] ?? 9),
  },
  gauge: { name: 'Tulay', lat: 14.635, lon: 121.093, stationId: 'stream-90000201' },
  titles: [
    'Demo data: Alarm water level at Tulay, 3:00 PM',
    'Demo data: Critical water level at Tulay, 3:40 PM',
  ],
  play: async (stack: Stack, after: () => Promise<void>) => {
    for (let reading = 0; reading < RIVER_M.length; reading += 1) {
      await stack.poll('stream-gauges');
      await after();
      stack.skip(10 * MINUTE_MS);
    }
  },
};
