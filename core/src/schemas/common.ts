import { z } from 'zod';

export const isoTime = z.iso.datetime({ offset: true });
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const measure = z.number().nullable();

export const boundsSchema = z.object({
  north: latitude,
  south: latitude,
  east: longitude,
  west: longitude,
});

/** A number in a query string. Unlike plain coercion, it does not read an empty value as zero. */
export const queryNumber = <Rule extends z.ZodType<number, number>>(
  rule: Rule,
): z.ZodType<z.output<Rule>> =>
  z.preprocess(
    (text) => (typeof text === 'string' && text.trim() !== '' ? Number(text) : text),
    rule,
  );

export const problemSchema = z.object({
  error: z.string().describe('What kind of problem it is'),
  field: z.string().optional().describe('The input at fault'),
  reason: z.string(),
});
export type Problem = z.infer<typeof problemSchema>;
