import { z } from 'zod';

import { latitude, longitude } from './common';

export const citySchema = z.object({
  id: z.string().describe('The 10-digit PSGC code'),
  name: z.string(),
  province: z.string(),
  lat: latitude,
  lon: longitude,
  otherNames: z.array(z.string()).optional().describe('Old names, spellings and nicknames'),
});
export type City = z.infer<typeof citySchema>;
