import { mayReplace } from '@tfm/core/freshness';
import { HEADER } from '@tfm/core/headers';

import { nowMs } from '@/store/clock';
import { type Copy, keepCopy, loadCopy } from '@/store/copies';

import { request } from './request';
import { followServerClock } from './server-clock';
import { versionList } from './versions';

const timeIn = (text: string | null): number | null => Date.parse(text ?? '') || null;

/** The copy held, dated anew, if the server's list of versions says that it is still current. */
const vouchedCopy = async <Body>(path: string): Promise<Copy<Body> | null> => {
  const list = (await loadCopy(path))?.version ? await versionList() : null;
  // Read again: the list may have come with another clock, which empties the cache.
  const held = await loadCopy<Body>(path);
  const listed = list?.versions.find(({ version }) => version === held?.version);
  if (!list || !held || !listed) return null;
  const { fetchedAtMs } = list;
  if (!listed.dating) return { ...held, dating: { ...held.dating, fetchedAtMs } };
  const { dataTime, staleAfter, unreadSources } = listed.dating;
  const dating = { fetchedAtMs, dataTimeMs: timeIn(dataTime), staleAfterMs: timeIn(staleAfter) };
  return { ...held, dating, unreadSources };
};

const fetchedCopy = async <Body>(path: string): Promise<Copy<Body>> => {
  const known = await loadCopy<Body>(path);
  const { reply, body } = await request(
    path,
    (got) => ({
      reply: got,
      body: known && got.status === 304 ? known.body : got.json<Body>(),
    }),
    { headers: known?.etag ? { 'if-none-match': known.etag } : {} },
  );
  await followServerClock(reply);
  return {
    body,
    etag: reply.header('etag'),
    version: reply.header(HEADER.version) ?? undefined,
    dating: {
      fetchedAtMs: nowMs(),
      dataTimeMs: timeIn(reply.header(HEADER.dataTime)),
      staleAfterMs: timeIn(reply.header(HEADER.staleAfter)),
    },
    unreadSources: reply.header(HEADER.unreadSources)?.split(',') ?? [],
  };
};

/**
 * Fetches a path if it has changed, and keeps the reply as its last good copy. A retry asks for the
 * path itself, since it comes sooner than a new list of versions would.
 */
export const refreshCopy = async <Body>(
  path: string,
  { essential, isRetry }: { essential: boolean; isRetry: boolean },
): Promise<Copy<Body>> => {
  const copy = (isRetry ? null : await vouchedCopy<Body>(path)) ?? (await fetchedCopy<Body>(path));
  const held = await loadCopy<Body>(path);
  if (held && !mayReplace(held.dating, copy.dating.dataTimeMs, nowMs())) return held;
  await keepCopy(path, copy, essential);
  return copy;
};
