import type { Position } from '@tfm/core/geo/position';
import { isPosition } from '@tfm/core/places/chosen-position';

import { defineRecord } from './record';

export const lastPlaceRecord = defineRecord<Position | null>({
  name: 'last-place',
  initial: null,
  quiet: true,
  salvage: (stored) => ({ value: isPosition(stored) ? stored : null, whole: true }),
});

/** The place whose forecast was last looked at. */
export const useLastPlace = (): Position | null => lastPlaceRecord.use((place) => place);

export const rememberPlace = (place: Position): Promise<boolean> =>
  lastPlaceRecord.update(() => place);
