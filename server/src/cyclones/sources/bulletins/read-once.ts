import { hash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import type { FeedClient } from '../../../feeds/client';
import type { Workers } from '../../../workers/pool';
import { type Bulletin, MAX_PDF_BYTES } from '../../bulletin';

export type PdfReader = (feed: FeedClient, url: string, once?: boolean) => Promise<Bulletin>;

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

export const createPdfReader = (workers: Workers): PdfReader => {
  const parse = onceEach(8, (bytes) => workers.run('cyclones', 'bulletinPdf', bytes));
  return async (feed, url, once) => parse(await feed.get({ url, maxBytes: MAX_PDF_BYTES, once }));
};
