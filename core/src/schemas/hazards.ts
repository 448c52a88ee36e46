import { z } from 'zod';

import { isoTime, latitude, longitude } from './common';

const point = z.tuple([longitude, latitude]);
const rings = z.array(z.array(point));

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: point }),
  z.object({ type: z.literal('Polygon'), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
]);
export type HazardGeometry = z.infer<typeof geometrySchema>;

/** Mildest first. */
export const HAZARD_LEVELS = ['low', 'moderate', 'high'] as const;

export const hazardAreaSchema = z.object({
  id: z.string(),
  name: z.string(),
  hazard: z.enum(['flood', 'landslide']).describe("Landslide: PAGASA's text names landslides"),
  level: z.enum(HAZARD_LEVELS),
  validFrom: isoTime,
  validTo: isoTime,
  geometry: geometrySchema
    .nullable()
    .describe('For drawing only. A point where there is no outline; null for an unplaced name'),
  scope: z
    .enum(['province', 'town', 'unplaced'])
    .describe('Covers all of `province`, the town `townId`, or a name that matched neither'),
  province: z.string().nullable().describe('As in /cities'),
  townId: z.string().nullable().describe('An id in /cities'),
  sourceId: z.string().describe('As in /status and X-Unread-Sources'),
});
export type HazardArea = z.infer<typeof hazardAreaSchema>;
export type HazardLevel = HazardArea['level'];
