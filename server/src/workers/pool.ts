import { Piscina } from 'piscina';

/**
 * Each subject's `tasks.ts` adds itself here. Every export of it is a task: a function of one
 * cloneable input that runs in a worker. A `Buffer` arrives as a plain `Uint8Array`.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface TaskGroups {}

export interface TaskCall {
  group: keyof TaskGroups;
  name: string;
  input: unknown;
}

const TASK_TIMEOUT_MS = 120_000;

type InputOf<Task> = Task extends (input: infer Input) => unknown ? Input : never;
type OutputOf<Task> = Task extends (input: never) => infer Output ? Awaited<Output> : never;

/** Runs heavy decoding off the thread that answers requests, in bounded time and memory. */
export interface Workers {
  run<Group extends keyof TaskGroups, Name extends keyof TaskGroups[Group] & string>(
    group: Group,
    name: Name,
    input: InputOf<TaskGroups[Group][Name]>,
    /** Parts of the input that are handed over without a copy, and are empty afterwards. */
    handOver?: Uint8Array[],
  ): Promise<OutputOf<TaskGroups[Group][Name]>>;
  close(): Promise<void>;
}

/** A small `Buffer` shares its memory with others, and so has to be copied. */
const ownMemory = (views: Uint8Array[]): ArrayBuffer[] =>
  views.flatMap(({ buffer, byteLength }) =>
    byteLength === buffer.byteLength ? (buffer as ArrayBuffer) : [],
  );

export const createWorkers = (entry: URL): Workers => {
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
  // A worker that dies fails its own task, and the pool starts another.
  pool.on('error', () => undefined);
  return {
    run: (group, name, input, handOver = []) =>
      pool.run(
        { group, name, input },
        { transferList: ownMemory(handOver), signal: AbortSignal.timeout(TASK_TIMEOUT_MS) },
      ),
    close: () => pool.destroy(),
  };
};
