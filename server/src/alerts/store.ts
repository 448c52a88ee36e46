import { createHash } from 'node:crypto';

import { type KeyedPlace, type LastAlerts, mergeLastAlerts } from '@tfm/core/alerts/last-alerts';
import type { Device } from '@tfm/core/schemas/devices';

import type { Database } from '../db/database';

/** What a phone asked to be told. */
export interface DeviceRecord extends Omit<Device, 'token' | 'places'> {
  places: KeyedPlace[];
}

/** `LastAlerts` as a map: objects with such varied keys slow a sweep down. */
type AlertTimes = Map<string, number>;

export interface StoredDevice {
  id: number;
  /** Null once deleted: only the last alert times are left. */
  registration: { token: string; record: DeviceRecord } | null;
  times: AlertTimes;
  seenMs: number;
}

export interface DeviceStore {
  /** Replaces the record, or with null deletes it. Returns both sides' last alerts, merged. */
  put(token: string, record: DeviceRecord | null, told: LastAlerts, nowMs: number): LastAlerts;
  /** The next devices in order of id. */
  pageAfter(id: number, count: number): StoredDevice[];
  setTimes(id: number, times: AlertTimes): void;
  /** Takes back an alert that was noted but could not be sent. */
  unmark(token: string, key: string): void;
  erase(id: number): void;
  inOneWrite<Result>(work: () => Result): Result;
}

type Row = [id: number, token: string, record: string | null, times: string | null, seenMs: number];

const WITH_TIMES = 'devices LEFT JOIN last_alerts ON device_id = id';

const hashOf = (token: string): Buffer => createHash('sha256').update(token).digest();

// Records are stored as lists, which are smaller than objects and quicker for a sweep to parse.
const writeRecord = ({ places, ...rules }: DeviceRecord): string =>
  JSON.stringify([
    rules.rainAlertPct,
    rules.quietStart,
    rules.quietEnd,
    rules.timeZone,
    rules.language,
    rules.rainUnit,
    places.map(({ key, name, lat, lon, stationId }) => [key, name, lat, lon, stationId]),
  ]);

type StoredPlace = [key: string, name: string, lat: number, lon: number, stationId: string | null];

const readRecord = (text: string): DeviceRecord => {
  const [rainAlertPct, quietStart, quietEnd, timeZone, language, rainUnit, stored] =
    JSON.parse(text);
  const places = (stored as StoredPlace[]).map(([key, name, lat, lon, stationId]) => ({
    key,
    name,
    lat,
    lon,
    stationId,
  }));
  return { rainAlertPct, quietStart, quietEnd, timeZone, language, rainUnit, places };
};

const readTimes = (times: string | null = null): AlertTimes =>
  new Map(times === null ? [] : JSON.parse(times));

export const openDeviceStore = (db: Database): DeviceStore => {
  const find = db.prepare<[Buffer], { id: number; times: string | null }>(
    `SELECT id, times FROM ${WITH_TIMES} WHERE token_hash = ?`,
  );
  const upsert = db.prepare<unknown[], { id: number }>(`
    INSERT INTO devices (token_hash, token, record, seen_ms) VALUES (?, ?, ?, ?)
    ON CONFLICT (token_hash) DO UPDATE
      SET token = excluded.token, record = excluded.record, seen_ms = excluded.seen_ms
    RETURNING id`);
  const page = db
    .prepare<[number, number], Row>(
      `SELECT id, token, record, times, seen_ms FROM ${WITH_TIMES} WHERE id > ? ORDER BY id LIMIT ?`,
    )
    .raw();
  const writeTimes = db.prepare('REPLACE INTO last_alerts (device_id, times) VALUES (?, ?)');
  const removeTimes = db.prepare('DELETE FROM last_alerts WHERE device_id = ?');
  const remove = db.prepare('DELETE FROM devices WHERE id = ?');

  const setTimes: DeviceStore['setTimes'] = (id, times) => {
    if (times.size > 0) writeTimes.run(id, JSON.stringify([...times]));
    else removeTimes.run(id);
  };

  const put: DeviceStore['put'] = (token, record, told, nowMs) => {
    const hash = hashOf(token);
    const held = find.get(hash);
    const lastAlerts = mergeLastAlerts([Object.fromEntries(readTimes(held?.times)), told], nowMs);
    const times = new Map(Object.entries(lastAlerts));
    if (record || (held && times.size > 0)) {
      const { id } = upsert.get(hash, record && token, record && writeRecord(record), nowMs)!;
      setTimes(id, times);
    } else if (held) {
      remove.run(held.id);
    }
    return lastAlerts;
  };

  return {
    put: db.transaction(put),
    pageAfter: (afterId, count) =>
      page.all(afterId, count).map(([id, token, record, times, seenMs]) => ({
        id,
        registration: record === null ? null : { token, record: readRecord(record) },
        times: readTimes(times),
        seenMs,
      })),
    setTimes,
    unmark: (token, key) => {
      const held = find.get(hashOf(token));
      if (!held) return;
      const times = readTimes(held.times);
      times.delete(key);
      setTimes(held.id, times);
    },
    erase: (id) => void remove.run(id),
    inOneWrite: (work) => db.transaction(work)(),
  };
};
