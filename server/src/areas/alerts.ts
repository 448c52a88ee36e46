import { createAppleSender } from '../alerts/apple-sender';
import { readAppleSettings } from '../alerts/apple-settings';
import { openDeviceStore } from '../alerts/devices';
import { SWEEP_EVERY_MS, sweepDevices } from '../alerts/sweep';
import { causeOf } from '../cause';
import { deviceRoutes } from '../http/routes/devices';
import type { Services } from '../services';
import { isDemo } from '../settings';
import type { Area, RainFinder } from './area';

export interface AlertsArea extends Area {
  /** Runs the alert check, or joins the one that is running. */
  sweep(): Promise<void>;
}

export const alertsArea = (
  { settings, db, clock, log }: Services,
  rain: RainFinder,
): AlertsArea => {
  const apple = readAppleSettings(settings);
  const sender = apple && createAppleSender(apple);
  const parts = { store: openDeviceStore(db), rain, clock, sender, demo: isDemo(settings) };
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
