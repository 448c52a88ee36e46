import { hash } from 'node:crypto';

import { isAhead } from '@tfm/core/freshness';

import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { admit, type FeedHistory, newestSoundMs, stampOf, wentBack } from './order';

export interface Dated<Value> {
  value: Value;
  /** As printed. */
  dataTimeMs: number | null;
  readMs: number;
}

/** The newest copy of one small product, held in memory and kept across restarts. */
export interface Document<Value> {
  get(): Dated<Value> | null;
  /**
   * Throws, and keeps what it holds, if a newer one has been read. With no time, it is just stored.
   * Gives the time that its age counts from. If its date is ahead, that is when it was first seen,
   * and the value is stored as `doubted` marks it.
   */
  put(value: Value, dataTimeMs: number | null, doubted?: (value: Value) => Value): number | null;
}

interface Parts {
  db: Database;
  clock: Clock;
}

const openRow = <Value>({ db, clock }: Parts, key: string) => {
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
    get: (): Dated<Value> | null => {
      // It was read while the clock ran ahead.
      if (held && isAhead(held.readMs, clock.nowMs())) held = { ...held, readMs: clock.nowMs() };
      return held;
    },
    set: (dated: Dated<Value>): void => {
      upsert.run(key, dated.dataTimeMs, dated.readMs, JSON.stringify(dated.value));
      held = dated;
    },
  };
};

const keyOf = (value: unknown): string =>
  hash('sha1', JSON.stringify(value), 'base64url').slice(0, 8);

/** For a document stored with no history beside it. */
const historyOf = (held: Dated<unknown> | null): FeedHistory => ({
  readMs: held?.readMs ?? null,
  stamps: held?.dataTimeMs
    ? [{ ...stampOf(held.dataTimeMs, held.readMs, null), key: keyOf(held.value) }]
    : [],
});

/** Open each key once, and share the result. */
export const openDocument = <Value>(parts: Parts, key: string): Document<Value> => {
  const row = openRow<Value>(parts, key);
  const historyRow = openRow<FeedHistory>(parts, `${key}/history`);

  const judge = (value: Value, printedMs: number, readMs: number): number => {
    const before = historyRow.get()?.value ?? historyOf(row.get());
    const { stamp, history } = admit(before, { printedMs, key: keyOf(value) }, readMs);
    // There is room for one copy, so one that is far behind cannot be shown beside a newer.
    if (stamp.doubt !== 'ahead' && printedMs < newestSoundMs(history)) throw wentBack(printedMs);
    historyRow.set({ value: history, dataTimeMs: null, readMs });
    return stamp.doubt === 'ahead' ? stamp.seenMs : printedMs;
  };

  return {
    get: row.get,
    put: (value, dataTimeMs, doubted) => {
      const readMs = parts.clock.nowMs();
      const asOfMs = dataTimeMs === null ? null : judge(value, dataTimeMs, readMs);
      const shown = doubted && asOfMs !== dataTimeMs ? doubted(value) : value;
      row.set({ value: shown, dataTimeMs, readMs });
      return asOfMs;
    },
  };
};
