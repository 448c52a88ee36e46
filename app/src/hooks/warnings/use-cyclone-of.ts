import type { Cyclone } from '@tfm/core/schemas/cyclones';
import type { Warning } from '@tfm/core/schemas/warnings';

import { useCycloneList } from '@/network/cyclones';

/** The cyclone that a signal or a surge is for, where the device knows it. */
export const useCycloneOf = ({ typhoonId }: Warning): Cyclone | undefined =>
  useCycloneList(typhoonId !== undefined).data?.find(({ id }) => id === typhoonId);
