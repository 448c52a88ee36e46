import { LRUCache } from 'lru-cache';

/** Few are over 200 kB. */
const MOST_KEPT = 200;

const kept = new LRUCache<string, object>({ max: MOST_KEPT });

/**
 * Makes a file, or what files are written from, once for all the stand-ins of a process. `key` names
 * its kind and holds everything that it depends on, as plain data.
 */
export const remember = <Made extends object>(key: unknown[], make: () => Made): Made => {
  const name = JSON.stringify(key);
  const made = (kept.get(name) as Made | undefined) ?? make();
  kept.set(name, made);
  return made;
};
