import type { Scenario } from '@tfm/stand-in/agency';
import typhoon from '@tfm/stand-in/scenarios/typhoon';
import { cycloneAt, LUZON_TYPHOON } from '@tfm/stand-in/world';

import { DEFAULT_START } from './stack';

/** Where the stand-in's typhoon really is, in a stack that began at the default time. */
export const trueCentreAt = (timeMs: number) =>
  cycloneAt({ startMs: Date.parse(DEFAULT_START), cyclones: [] }, LUZON_TYPHOON, timeMs)!;

/** The typhoon, with every agency answering as it did at another time. */
export const typhoonAsOf = (timeFor: (nowMs: number, startMs: number) => number): Scenario => ({
  about: 'The typhoon, as the agencies had it at another time',
  agencies: (startMs) =>
    typhoon
      .agencies(startMs)
      .map((agency) => (request) => agency({ ...request, nowMs: timeFor(request.nowMs, startMs) })),
});
