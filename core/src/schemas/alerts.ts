import { z } from 'zod';

import { isoTime } from './common';
import { warningSchema } from './warnings';

export const alertFeedSchema = z.object({
  warnings: z
    .array(warningSchema)
    .nullable()
    .describe('Those of /warnings that can raise an alert. Null until a source has been read'),
  forecastIssuedAt: isoTime.nullable().describe('The model run that /forecast serves'),
});
export type AlertFeed = z.infer<typeof alertFeedSchema>;
