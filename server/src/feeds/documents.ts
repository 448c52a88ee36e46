import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { refuseOlder } from './order';

export interface Dated<Value> {
  value: Value;
  dataTimeMs: number | null;
  readMs: number;
}

/** The newest copy of one small product, held in memory and kept across restarts. */
export interface Document<Value> {
  get(): Dated<Value> | null;
  /** Throws, and keeps what it holds, if that is newer. */
  put(value: Value, dataTimeMs: number | null): void;
}

/** Open each key once, and share the result. */
export const openDocument = <Value>(
  { db, clock }: { db: Database; clock: Clock },
  key: string,
): Document<Value> => {
  const row = db
    .prepare<[string], { json: string; dataTimeMs: number | null; readMs: number }>(
      'SELECT json, data_time_ms AS dataTimeMs, read_ms AS readMs FROM documents WHERE key = ?',
    )
    .get(key);
  let held: Dated<Value> | null = row
    ? { value: JSON.parse(row.json), dataTimeMs: row.dataTimeMs, readMs: row.readMs }
    : null;
  const upsert = db.prepare('REPLACE INTO documents VALUES (?, ?, ?, ?)');
  return {
    get: () => held,
    put: (value, dataTimeMs) => {
      const readMs = clock.nowMs();
      refuseOlder(held?.dataTimeMs ?? null, dataTimeMs, readMs);
      upsert.run(key, dataTimeMs, readMs, JSON.stringify(value));
      held = { value, dataTimeMs, readMs };
    },
  };
};
