import type { FeedClient } from '../../../feeds/client';
import { onceEach } from '../../../feeds/read-once';
import type { Workers } from '../../../workers/pool';
import { type Bulletin, MAX_PDF_BYTES } from '../../bulletin';

type PdfReader = (feed: FeedClient, url: string, once?: boolean) => Promise<Bulletin>;

export const createPdfReader = (workers: Workers): PdfReader => {
  const parse = onceEach(8, (bytes) => workers.run('cyclones', 'bulletinPdf', bytes));
  return async (feed, url, once) => parse(await feed.get({ url, maxBytes: MAX_PDF_BYTES, once }));
};
