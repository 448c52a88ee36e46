import { z } from 'zod';

import { isoTime } from './common';

export const newsItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string().describe('Plain text as issued; a blank line parts paragraphs'),
  publishedAt: isoTime,
  kind: z.enum(['bulletin', 'advisory', 'weather-advisory']),
  headline: z.string().nullable(),
  credit: z.string(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;
