import { causeOf } from '../cause';
import type { RainFinder } from '../forecast';
import type { Services } from '../services';
import { isDemo } from '../settings';
import type { Subject } from '../subject';
import { createAppleSender } from './apple-sender';
import { readAppleSettings } from './apple-settings';
import { deviceRoutes } from './routes';
import { openDeviceStore } from './store';
import { SWEEP_EVERY_MS, sweepDevices } from './sweep';

export interface AlertsSubject extends Subject {
  /** Runs the alert check, or joins the one that is running. */
  sweep(): Promise<void>;
}

export const alertsSubject = (
  { settings, db, clock, settledClock, log }: Services,
  rain: RainFinder,
): AlertsSubject => {
  const apple = readAppleSettings(settings);
  const sender = apple && createAppleSender(apple);
  const parts = {
    store: openDeviceStore(db),
    rain,
    clock,
    settledClock,
    sender,
    demo: isDemo(settings),
  };
  const stopping = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void> | undefined;

  const sweep = (): Promise<void> =>
    (running ??= sweepDevices(parts, stopping.signal)
      .then((tally) => {
        if (tally.failed > 0) log.warn(tally, 'rain alerts could not be sent');
        else if (tally.sent + tally.dropped > 0) log.info(tally, 'rain alerts sent');
      })
      .catch((error: unknown) => log.error({ cause: causeOf(error) }, 'the alert check failed'))
      .finally(() => (running = undefined)));

  return {
    sources: [],
    sweep,
    routes: (app) => deviceRoutes(app, parts),
    start: () => {
      if (!sender && settings.APNS_KEY_FILE) log.warn('push is off: the data is demo data');
      timer = setInterval(sweep, SWEEP_EVERY_MS);
      void sweep();
    },
    stop: async () => {
      clearInterval(timer);
      stopping.abort();
      await running;
      await sender?.close();
    },
  };
};
