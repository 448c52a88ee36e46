import { TASK_GROUPS, type TaskCall } from './tasks';

export default async ({ group, name, input }: TaskCall): Promise<unknown> => {
  const tasks: Record<string, unknown> = await TASK_GROUPS[group]();
  return (tasks[name] as (input: unknown) => unknown)(input);
};
