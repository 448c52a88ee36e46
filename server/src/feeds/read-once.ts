import { hash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

/** Wraps a reader so that a document among the last `kept` is not parsed again. */
export const onceEach = <Result extends object>(
  kept: number,
  parse: (bytes: Buffer) => Promise<Result>,
): ((bytes: Buffer) => Promise<Result>) => {
  const parsed = new LRUCache<string, Result>({ max: kept });
  return async (bytes) => {
    const key = hash('sha1', bytes);
    const result = parsed.get(key) ?? (await parse(bytes));
    parsed.set(key, result);
    return result;
  };
};
