import { expect, test } from 'vitest';

import { MINUTE_MS } from '../time';
import { lastHourRiseM, nextThreshold } from './rise';

const sample = (minute: number, value: number) => ({ timeMs: minute * MINUTE_MS, value });

test('the rise is from the reading nearest an hour before, and not known across a gap', () => {
  const latest = sample(120, 12.5);
  expect(lastHourRiseM([sample(50, 11), sample(60, 12.2), sample(110, 12.4)], latest)).toBe(0.3);
  expect(lastHourRiseM([sample(70, 12.9)], latest)).toBe(-0.4);
  expect(lastHourRiseM([sample(0, 10), sample(110, 12.5), latest], latest)).toBeNull();
});

test.each([
  [10.2, 'alert', 'below', 0.8],
  [12, 'critical', 'below', 1],
  [13, 'critical', 'at', 0],
  [13.45, 'critical', 'above', 0.45],
])('%f m is measured against %s', (levelM, name, side, distanceM) => {
  const thresholds = { alert: 11, alarm: 12, critical: 13 };
  expect(nextThreshold(thresholds, levelM)).toEqual({ name, side, distanceM });
});
