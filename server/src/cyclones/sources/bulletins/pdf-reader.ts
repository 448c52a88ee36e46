import { hash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import type { FeedClient } from '../../../feeds/client';
import type { Workers } from '../../../workers/pool';
import { type Bulletin, MAX_PDF_BYTES } from '../../bulletin';

export type PdfReader = (feed: FeedClient, url: string, once?: boolean) => Promise<Bulletin>;

/** Fetches and reads a bulletin. The newest is asked for at every poll, and parsed once. */
export const createPdfReader = (workers: Workers): PdfReader => {
  const parsed = new LRUCache<string, Bulletin>({ max: 8 });
  return async (feed, url, once) => {
    const bytes = await feed.get({ url, maxBytes: MAX_PDF_BYTES, once });
    const key = hash('sha1', bytes);
    const bulletin = parsed.get(key) ?? (await workers.run('cyclones', 'bulletinPdf', bytes));
    parsed.set(key, bulletin);
    return bulletin;
  };
};
