import { Piscina } from 'piscina';

import type { TaskCall, TaskGroup, TasksOf } from './tasks';

const TASK_TIMEOUT_MS = 120_000;

type InputOf<Task> = Task extends (input: infer Input) => unknown ? Input : never;
type OutputOf<Task> = Task extends (input: never) => infer Output ? Awaited<Output> : never;

/** Runs heavy decoding off the thread that answers requests, in bounded time and memory. */
export interface Workers {
  run<Group extends TaskGroup, Name extends keyof TasksOf<Group> & string>(
    group: Group,
    name: Name,
    input: InputOf<TasksOf<Group>[Name]>,
  ): Promise<OutputOf<TasksOf<Group>[Name]>>;
  close(): Promise<void>;
}

export const createWorkers = (): Workers => {
  const pool = new Piscina<TaskCall>({
    filename: new URL('./worker.mjs', import.meta.url).href,
    minThreads: 0,
    // Each thread holds its own decoders and their garbage: a second costs some 200 MB.
    maxThreads: 1,
    idleTimeout: 30_000,
    execArgv: [],
    recordTiming: false,
    resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 8 },
  });
  // A worker that dies fails its own task, and the pool starts another.
  pool.on('error', () => undefined);
  return {
    run: (group, name, input) =>
      pool.run({ group, name, input }, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) }),
    close: () => pool.destroy(),
  };
};
