import { z } from 'zod';

import { isoTime } from './common';

export const newsItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string().describe('Plain text as issued; a blank line parts paragraphs'),
  publishedAt: isoTime,
  kind: z.enum(['bulletin', 'advisory', 'weather-advisory']),
  headline: z.string().nullable(),
  url: z.string().optional().describe("PAGASA's file, where it is a picture with no text to give"),
  credit: z.string(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;
