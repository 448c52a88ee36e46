import type { NewsItem } from '@tfm/core/schemas/news';

import type { Database } from '../db/database';

/** About two months of a busy season. */
const KEPT_ITEMS = 400;

export interface NewsStore {
  /** Replaces any item with the same id. */
  put(item: NewsItem): void;
  remove(id: string): void;
  get(id: string): NewsItem | undefined;
  /** Newest first. */
  latest(count: number): NewsItem[];
  newestMs(kind: NewsItem['kind']): number | null;
}

export const openNewsStore = (db: Database): NewsStore => {
  const NEWEST_FIRST = 'FROM news ORDER BY published_ms DESC, kind, id';
  const upsert = db.prepare('REPLACE INTO news VALUES (?, ?, ?, ?)');
  const prune = db.prepare(`DELETE FROM news WHERE id NOT IN (SELECT id ${NEWEST_FIRST} LIMIT ?)`);
  const remove = db.prepare('DELETE FROM news WHERE id = ?');
  const one = db.prepare<[string], string>('SELECT json FROM news WHERE id = ?').pluck();
  const latest = db.prepare<[number], string>(`SELECT json ${NEWEST_FIRST} LIMIT ?`).pluck();
  const newest = db
    .prepare<[string], number | null>('SELECT MAX(published_ms) FROM news WHERE kind = ?')
    .pluck();

  return {
    put: (item) => {
      upsert.run(item.id, item.kind, Date.parse(item.publishedAt), JSON.stringify(item));
      prune.run(KEPT_ITEMS);
    },
    remove: (id) => {
      remove.run(id);
    },
    get: (id) => {
      const json = one.get(id);
      return json === undefined ? undefined : JSON.parse(json);
    },
    latest: (count) => latest.all(count).map((json) => JSON.parse(json)),
    newestMs: (kind) => newest.get(kind) ?? null,
  };
};
