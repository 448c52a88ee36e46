import { z } from 'zod';

import { isoTime } from './common';

const sourceStatusSchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.enum(['ok', 'waiting', 'overdue', 'failing', 'off']),
  lastSuccess: isoTime.nullable(),
  dataTime: isoTime.nullable(),
  lastError: z.object({ time: isoTime, cause: z.string() }).nullable(),
});
export type SourceStatus = z.infer<typeof sourceStatusSchema>;

export const statusSchema = z.object({
  time: isoTime,
  demo: z.boolean(),
  sources: z.array(sourceStatusSchema),
});
export type Status = z.infer<typeof statusSchema>;
