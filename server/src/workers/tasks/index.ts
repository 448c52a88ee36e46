/**
 * Each export of these modules is a task: a function of one cloneable input that runs in a worker.
 * A worker loads a group on first use. A `Buffer` arrives as a plain `Uint8Array`.
 */
export const TASK_GROUPS = {
  forecast: (): Promise<typeof import('./forecast')> => import('./forecast'),
  imagery: (): Promise<typeof import('./imagery')> => import('./imagery'),
  cyclones: (): Promise<typeof import('./cyclones')> => import('./cyclones'),
  sensors: (): Promise<typeof import('./sensors')> => import('./sensors'),
};

export type TaskGroup = keyof typeof TASK_GROUPS;
export type TasksOf<Group extends TaskGroup> = Awaited<ReturnType<(typeof TASK_GROUPS)[Group]>>;

export interface TaskCall {
  group: TaskGroup;
  name: string;
  input: unknown;
}
