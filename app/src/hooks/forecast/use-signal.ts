import { signalIn, type Town } from '@tfm/core/warnings/standing';

import { useTownStanding } from '@/hooks/warnings/use-town-standing';

/** The wind signal in force in a town: 0 for none, and null when that is not known. */
export const useSignal = (town: Town): number | null => {
  const standing = useTownStanding(town);
  return standing && signalIn(standing);
};
