import { mayReplace } from '@tfm/core/freshness';
import { HEADER } from '@tfm/core/headers';

import { demoOffsetRecord, nowMs } from '@/store/clock';
import { type Copy, forgetCopies, keepCopy, loadCopy } from '@/store/copies';

import { queryClient } from './query-client';
import { request } from './request';

const timeIn = (headers: Headers, name: string): number | null =>
  Date.parse(headers.get(name) ?? '') || null;

let changingClock: Promise<void> = Promise.resolve();

/** Demo and live data never mix: when the server changes clock, all that came before is dropped. */
const followServerClock = (headers: Headers): Promise<void> => {
  const header = headers.get(HEADER.demoClockOffset);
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
  const { headers, body } = await request(
    path,
    async (response) => ({
      headers: response.headers,
      body: known && response.status === 304 ? known.body : ((await response.json()) as Body),
    }),
    { headers: known?.etag ? { 'if-none-match': known.etag } : {} },
  );
  await followServerClock(headers);

  const held = await loadCopy<Body>(path);
  const dataTimeMs = timeIn(headers, HEADER.dataTime);
  if (held && !mayReplace(held.dating, dataTimeMs, nowMs())) return held;
  const copy: Copy<Body> = {
    body,
    etag: headers.get('etag'),
    dating: { fetchedAtMs: nowMs(), dataTimeMs, staleAfterMs: timeIn(headers, HEADER.staleAfter) },
    unreadSources: headers.get(HEADER.unreadSources)?.split(',') ?? [],
  };
  await keepCopy(path, copy, essential);
  return copy;
};
