import { z } from 'zod';

import { isoTime } from './common';

export const versionSchema = z.object({
  version: z.string().describe('A reply that came with this X-Version is still current'),
  dating: z
    .object({
      dataTime: isoTime.nullable(),
      staleAfter: isoTime.nullable(),
      unreadSources: z.array(z.string()),
    })
    .optional()
    .describe('Its dating headers as they are now. If absent, they have not changed'),
});
export type Version = z.infer<typeof versionSchema>;
