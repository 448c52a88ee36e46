import { type NationalStanding, nationalStanding } from '@tfm/core/hazards/national';
import { useMemo } from 'react';

import { useHeldWarnings } from '@/hooks/warnings/use-town-standing';
import { useNowMs } from '@/store/clock';

/** The country's warnings by the app's own clock; null while the first copy is on its way. */
export const useNationalStanding = (): NationalStanding | null => {
  const held = useHeldWarnings();
  const nowMs = useNowMs();
  return useMemo(() => held && nationalStanding(held, nowMs), [held, nowMs]);
};
