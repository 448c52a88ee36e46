import { createHash } from 'node:crypto';

import { type AlertPlace, type LastAlerts, mergeLastAlerts } from '@tfm/core/alerts/last-alerts';
import type { Device } from '@tfm/core/schemas/devices';

import type { Database } from '../store/database';

/** What a phone asked to be told. Each place has its `alertKeyOf`, worked out once. */
export interface DeviceRecord extends Omit<Device, 'token' | 'places'> {
  places: (AlertPlace & { key: string })[];
}

export interface StoredDevice {
  id: number;
  /** Null once deleted: only the last alert times are left. */
  registration: { token: string; record: DeviceRecord } | null;
  lastAlerts: LastAlerts;
  seenMs: number;
}

export interface DeviceStore {
  /** Replaces the record, or with null deletes it. Returns both sides' last alerts, merged. */
  put(token: string, record: DeviceRecord | null, told: LastAlerts, nowMs: number): LastAlerts;
  /** The next devices in order of id. */
  pageAfter(id: number, count: number): StoredDevice[];
  setLastAlerts(id: number, lastAlerts: LastAlerts): void;
  /** Takes back an alert that was noted but could not be sent. */
  unmark(token: string, key: string): void;
  erase(id: number): void;
  inOneWrite<Result>(work: () => Result): Result;
}

type Row = [id: number, token: string, record: string | null, lastAlerts: string, seenMs: number];

const hashOf = (token: string): Buffer => createHash('sha256').update(token).digest();

export const openDeviceStore = (db: Database): DeviceStore => {
  const find = db.prepare<[Buffer], { id: number; lastAlerts: string }>(
    'SELECT id, last_alerts AS lastAlerts FROM devices WHERE token_hash = ?',
  );
  const upsert = db.prepare(`
    INSERT INTO devices (token_hash, token, record, last_alerts, seen_ms) VALUES (?, ?, ?, ?, ?)
    ON CONFLICT (token_hash) DO UPDATE SET token = excluded.token, record = excluded.record,
      last_alerts = excluded.last_alerts, seen_ms = excluded.seen_ms`);
  const page = db
    .prepare<[number, number], Row>(
      'SELECT id, token, record, last_alerts, seen_ms FROM devices WHERE id > ? ORDER BY id LIMIT ?',
    )
    .raw();
  const update = db.prepare('UPDATE devices SET last_alerts = ? WHERE id = ?');
  const remove = db.prepare('DELETE FROM devices WHERE id = ?');

  const setLastAlerts = (id: number, lastAlerts: LastAlerts): void =>
    void update.run(JSON.stringify(lastAlerts), id);

  return {
    put: (token, record, told, nowMs) => {
      const hash = hashOf(token);
      const held = find.get(hash);
      const lastAlerts = mergeLastAlerts([JSON.parse(held?.lastAlerts ?? '{}'), told], nowMs);
      const times = JSON.stringify(lastAlerts);
      if (record) upsert.run(hash, token, JSON.stringify(record), times, nowMs);
      else if (held && times !== '{}') upsert.run(hash, null, null, times, nowMs);
      else if (held) remove.run(held.id);
      return lastAlerts;
    },
    pageAfter: (afterId, count) =>
      page.all(afterId, count).map(([id, token, record, lastAlerts, seenMs]) => ({
        id,
        registration: record === null ? null : { token, record: JSON.parse(record) },
        lastAlerts: JSON.parse(lastAlerts),
        seenMs,
      })),
    setLastAlerts,
    unmark: (token, key) => {
      const held = find.get(hashOf(token));
      if (!held) return;
      const lastAlerts: LastAlerts = JSON.parse(held.lastAlerts);
      delete lastAlerts[key];
      setLastAlerts(held.id, lastAlerts);
    },
    erase: (id) => void remove.run(id),
    inOneWrite: (work) => db.transaction(work)(),
  };
};
