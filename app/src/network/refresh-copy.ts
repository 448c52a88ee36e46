import { mayReplace } from '@tfm/core/freshness';
import { HEADER } from '@tfm/core/headers';

import { demoOffsetRecord, nowMs } from '@/store/clock';
import { type Copy, forgetCopies, keepCopy, loadCopy } from '@/store/copies';

import type { Reply } from './exchange';
import { queryClient } from './query-client';
import { request } from './request';

const timeIn = (reply: Reply, name: string): number | null =>
  Date.parse(reply.header(name) ?? '') || null;

let changingClock: Promise<void> = Promise.resolve();

/** Demo and live data never mix: when the server changes clock, all that came before is dropped. */
const followServerClock = (reply: Reply): Promise<void> => {
  const header = reply.header(HEADER.demoClockOffset);
  const offsetMs = header === null ? null : Number(header);
  if (offsetMs !== demoOffsetRecord.get()) {
    changingClock = Promise.all([demoOffsetRecord.update(() => offsetMs), forgetCopies()]).then(
      () => void queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
    );
  }
  return changingClock;
};

/** Fetches a path if it has changed, and keeps the reply as its last good copy. */
export const refreshCopy = async <Body>(path: string, essential: boolean): Promise<Copy<Body>> => {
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

  const held = await loadCopy<Body>(path);
  const dataTimeMs = timeIn(reply, HEADER.dataTime);
  if (held && !mayReplace(held.dating, dataTimeMs, nowMs())) return held;
  const copy: Copy<Body> = {
    body,
    etag: reply.header('etag'),
    dating: { fetchedAtMs: nowMs(), dataTimeMs, staleAfterMs: timeIn(reply, HEADER.staleAfter) },
    unreadSources: reply.header(HEADER.unreadSources)?.split(',') ?? [],
  };
  await keepCopy(path, copy, essential);
  return copy;
};
