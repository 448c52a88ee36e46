import { ALERT_GAP_MS, type LastAlerts, mergeLastAlerts } from '@tfm/core/alerts/last-alerts';
import { PUSH_GRACE_MS } from '@tfm/core/alerts/plan';

import { demoOffsetRecord, nowMs } from '@/store/clock';
import { defineRecord } from '@/store/record';

/** A notification that the system has been asked to show later. */
interface ScheduledAlert {
  id: string;
  key: string;
  atMs: number;
}

interface AlertRecord {
  lastAlerts: LastAlerts;
  scheduled: ScheduledAlert[];
  /** Since when the server that pushes to this phone has been out of reach. */
  contactLostMs: number | null;
  /** The clock that these times are on; see `demoOffsetRecord`. */
  demoOffsetMs: number | null;
}

const EMPTY: AlertRecord = {
  lastAlerts: {},
  scheduled: [],
  contactLostMs: null,
  demoOffsetMs: null,
};

const timeOrNull = (value: unknown): number | null => (typeof value === 'number' ? value : null);

export const alertRecord = defineRecord<AlertRecord>({
  name: 'alerts',
  initial: EMPTY,
  quiet: true,
  salvage: (stored) => {
    const { lastAlerts, scheduled, contactLostMs, demoOffsetMs } = stored as AlertRecord;
    const value = {
      lastAlerts: Object.fromEntries(
        Object.entries(lastAlerts ?? {}).filter(([, atMs]) => Number.isFinite(atMs)),
      ),
      scheduled: Array.isArray(scheduled)
        ? scheduled.filter((one) => Number.isFinite(one?.atMs))
        : [],
      contactLostMs: timeOrNull(contactLostMs),
      demoOffsetMs: timeOrNull(demoOffsetMs),
    };
    return { value, whole: true };
  },
});

export const isDemo = (): boolean => demoOffsetRecord.get() !== null;

/** Stores a change, if it is one. Times on another clock go: a demo must not silence a real alert. */
export const changeAlertRecord = async (
  change: (record: AlertRecord) => Partial<AlertRecord>,
): Promise<void> => {
  await Promise.all([alertRecord.load(), demoOffsetRecord.load()]);
  const demoOffsetMs = demoOffsetRecord.get();
  const changed = (held: AlertRecord): AlertRecord => {
    const record = held.demoOffsetMs === demoOffsetMs ? held : { ...EMPTY, demoOffsetMs };
    return { ...record, ...change(record) };
  };
  const held = alertRecord.get();
  if (JSON.stringify(changed(held)) !== JSON.stringify(held)) await alertRecord.update(changed);
};

/** Kept a little past the gap, since a phone behind push looks back by the grace period. */
export const withAlerts = (record: AlertRecord, ...alerts: LastAlerts[]): LastAlerts =>
  mergeLastAlerts([record.lastAlerts, ...alerts], nowMs(), ALERT_GAP_MS + PUSH_GRACE_MS);

export const noteAlerts = (...alerts: LastAlerts[]): Promise<void> =>
  changeAlertRecord((record) => ({ lastAlerts: withAlerts(record, ...alerts) }));
