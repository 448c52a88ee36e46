import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import type { Lane, TaskCall } from './lane';

const TASK_TIMEOUT_MS = 60_000;

export const createThreadLane = (entry: URL, timeoutMs = TASK_TIMEOUT_MS): Lane => {
  const pool = new Piscina<TaskCall>({
    filename: entry.href,
    minThreads: 0,
    // Each thread holds its own decoders and their garbage: a second costs some 200 MB.
    maxThreads: 1,
    idleTimeout: 30_000,
    execArgv: [],
    recordTiming: false,
    resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 8 },
  });
  // A worker that dies fails its own task.
  pool.on('error', () => undefined);
  // The queue is kept outside the pool, which starts a worker only when it is handed a task.
  const inTurn = pLimit(1);
  let isClosed = false;

  return {
    run: (call, transferList) =>
      inTurn(() => {
        if (isClosed) throw new Error('the server is stopping');
        const signal = AbortSignal.timeout(timeoutMs);
        return pool.run(call, { transferList, signal }).catch((error: unknown) => {
          throw signal.aborted ? new Error(`reading it took over ${timeoutMs / 1000} s`) : error;
        });
      }),
    close: () => {
      isClosed = true;
      return pool.destroy();
    },
  };
};
