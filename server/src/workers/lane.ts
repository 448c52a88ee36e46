export interface TaskCall {
  group: string;
  /** With none, the group is only loaded. */
  name?: string;
  input?: unknown;
}

/** Where tasks run, one at a time. A task's time counts from its start, and not from its queueing. */
export interface Lane {
  run(call: TaskCall, transferList?: ArrayBuffer[]): Promise<unknown>;
  close(): Promise<void>;
}
