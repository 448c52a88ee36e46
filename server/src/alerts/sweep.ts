import { setImmediate as nextTurn } from 'node:timers/promises';

import { ALERT_GAP_MS } from '@tfm/core/alerts/last-alerts';
import { type AlertNotice, wordNotice } from '@tfm/core/alerts/notice';
import { rainAlertDue, type RainOutlook, toRainOutlook } from '@tfm/core/alerts/rain-alert';
import type { Position } from '@tfm/core/geo/position';
import { DAY_MS, MINUTE_MS } from '@tfm/core/time';

import type { Clock } from '../clock';
import type { SettledClock } from '../db/settled-clock';
import type { RainFinder } from '../forecast';
import type { PushSender } from './sender';
import type { DeviceStore, StoredDevice } from './store';
import { utcOffsetMinIn } from './zones';

export const SWEEP_EVERY_MS = MINUTE_MS;

const SILENT_FOR_MS = 90 * DAY_MS;
/** Small enough that requests are answered between pages, and that a crash loses few alerts. */
const PAGE_DEVICES = 100;
/** Slots beyond these cannot come within an alert's reach during one sweep. */
const NEAR_SLOTS = 4;

export interface SweepParts {
  store: DeviceStore;
  rain: RainFinder;
  clock: Clock;
  settledClock: SettledClock;
  /** Without one, a sweep only clears out what has lapsed. */
  sender: PushSender | null;
  demo: boolean;
}

export interface SweepTally {
  devices: number;
  sent: number;
  failed: number;
  dropped: number;
  /** Of the last failure. */
  cause?: string;
}

type OutlookAt = (position: Position) => RainOutlook | null;

interface Push {
  token: string;
  notice: AlertNotice;
}

/** Many places share a grid point, whose slots are read once. */
const outlooksFrom = (rain: RainFinder): OutlookAt => {
  const run = rain.rainOutlook();
  const byCell = new Map<number, RainOutlook>();
  return (position) => {
    const cell = run ? run.cellOf(position) : null;
    if (!run || cell === null) return null;
    if (!byCell.has(cell)) {
      byCell.set(cell, toRainOutlook(run.issuedAtMs, run.slotsOf(cell).slice(0, NEAR_SLOTS)));
    }
    return byCell.get(cell)!;
  };
};

/** Finds what a device is due and notes it as sent, so that a crash cannot send it twice. */
const claimPushes = (
  { store, demo }: SweepParts,
  { id, registration, times, seenMs }: StoredDevice,
  outlookAt: OutlookAt,
  { nowMs, settledMs }: { nowMs: number; settledMs: number },
): Push[] => {
  const heldCount = times.size;
  for (const [key, atMs] of times) if (settledMs - atMs >= ALERT_GAP_MS) times.delete(key);
  if (registration ? settledMs - seenMs >= SILENT_FOR_MS : times.size === 0) {
    store.erase(id);
    return [];
  }

  const pushes: Push[] = [];
  if (registration) {
    const { token, record } = registration;
    const { language, rainUnit } = record;
    const utcOffsetMin = utcOffsetMinIn(record.timeZone, nowMs);
    for (const place of record.places) {
      const outlook = outlookAt(place);
      const lastAlertMs = times.get(place.key);
      const alert =
        outlook && rainAlertDue({ outlook, rules: record, lastAlertMs, nowMs, utcOffsetMin });
      if (!alert) continue;
      times.set(place.key, nowMs);
      const options = { language, rainUnit, demo, atMs: nowMs, utcOffsetMin };
      pushes.push({ token, notice: wordNotice(place, alert, options) });
    }
  }
  if (pushes.length > 0 || times.size !== heldCount) store.setTimes(id, times);
  return pushes;
};

const deliver = async (
  { store, clock }: SweepParts,
  sender: PushSender,
  pushes: Push[],
  tally: SweepTally,
): Promise<void> => {
  const deliveries = await Promise.all(
    pushes.map(({ token, notice }) => sender.send(token, notice)),
  );
  store.inOneWrite(() =>
    deliveries.forEach((delivery, index) => {
      const { token, notice } = pushes[index];
      if (delivery.outcome === 'sent') {
        tally.sent += 1;
        return;
      }
      store.unmark(token, notice.data.key);
      if (delivery.outcome === 'dead-token') {
        store.put(token, null, {}, clock.nowMs());
        tally.dropped += 1;
      } else {
        tally.failed += 1;
        tally.cause = delivery.cause;
      }
    }),
  );
};

/** Checks every device once, a page at a time. What could not be sent is due again next time. */
export const sweepDevices = async (parts: SweepParts, stop?: AbortSignal): Promise<SweepTally> => {
  const { store, rain, clock, settledClock, sender } = parts;
  const outlookAt = sender ? outlooksFrom(rain) : () => null;
  const tally: SweepTally = { devices: 0, sent: 0, failed: 0, dropped: 0 };
  let lastId = 0;
  while (!stop?.aborted) {
    const page = store.pageAfter(lastId, PAGE_DEVICES);
    if (page.length === 0) break;
    lastId = page[page.length - 1].id;
    tally.devices += page.length;

    const time = { nowMs: clock.nowMs(), settledMs: settledClock.nowMs() };
    const pushes = store.inOneWrite(() =>
      page.flatMap((device) => claimPushes(parts, device, outlookAt, time)),
    );
    if (sender && pushes.length > 0) await deliver(parts, sender, pushes, tally);
    await nextTurn();
  }
  return tally;
};
