import { HEADER } from '@tfm/core/headers';

import { demoOffsetRecord } from '@/store/clock';
import { forgetCopies } from '@/store/copies';

import type { Reply } from './exchange';
import { queryClient } from './query-client';

let changingClock: Promise<void> = Promise.resolve();

/** Demo and live data never mix: when the server changes clock, all that came before is dropped. */
export const followServerClock = (reply: Reply): Promise<void> => {
  const header = reply.header(HEADER.demoClockOffset);
  const offsetMs = header === null ? null : Number(header);
  if (offsetMs !== demoOffsetRecord.get()) {
    changingClock = Promise.all([demoOffsetRecord.update(() => offsetMs), forgetCopies()]).then(
      () => void queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
    );
  }
  return changingClock;
};
