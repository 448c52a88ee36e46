import { causeOf } from '../cause';
import type { RainFinder } from '../forecast';
import type { Services } from '../services';
import { isDemo } from '../settings';
import type { Subject } from '../subject';
import type { WarningList } from '../warnings';
import { createAppleSender } from './apple-sender';
import { readAppleSettings } from './apple-settings';
import { alertFeedRoute } from './feed';
import { deviceRoutes } from './routes';
import { openDeviceStore } from './store';
import { SWEEP_EVERY_MS, sweepDevices } from './sweep';

export interface AlertsSubject extends Subject {
  /** Runs the alert check. Runs never overlap, and all who ask during one share the next. */
  sweep(): Promise<void>;
}

export const alertsSubject = (
  { settings, db, clock, settledClock, log }: Services,
  rain: RainFinder,
  warnings: WarningList,
): AlertsSubject => {
  const apple = readAppleSettings(settings);
  const sender = apple && createAppleSender(apple);
  const parts = {
    store: openDeviceStore(db),
    rain,
    warnings,
    clock,
    settledClock,
    sender,
    demo: isDemo(settings),
  };
  const stopping = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let stopWatching: (() => void) | undefined;
  let last = Promise.resolve();
  let queued: Promise<void> | undefined;

  const sweep = (): Promise<void> =>
    (queued ??= last =
      last
        .then(async () => {
          queued = undefined;
          if (stopping.signal.aborted) return;
          const tally = await sweepDevices(parts, stopping.signal);
          if (tally.failed > 0) log.warn(tally, 'alerts could not be sent');
          else if (tally.sent + tally.dropped > 0) log.info(tally, 'alerts sent');
        })
        .catch((error: unknown) => log.error({ cause: causeOf(error) }, 'the alert check failed')));

  return {
    sources: [],
    sweep,
    routes: (app) => {
      deviceRoutes(app, parts);
      alertFeedRoute(app, parts);
    },
    start: () => {
      if (!sender && settings.APNS_KEY_FILE) log.warn('push is off: the data is demo data');
      timer = setInterval(sweep, SWEEP_EVERY_MS);
      stopWatching = warnings.onChange(() => void sweep());
      void sweep();
    },
    stop: async () => {
      clearInterval(timer);
      stopWatching?.();
      stopping.abort();
      await last;
      await sender?.close();
    },
  };
};
