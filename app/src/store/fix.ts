import type { Position } from '@tfm/core/geo/position';
import { isSamePosition } from '@tfm/core/places/chosen-position';
import { type Fix, isFix } from '@tfm/core/places/fix';

import { defineRecord } from './record';

/** What "Use my location" last found. The rounded position alone may lie in the next town. */
export const fixRecord = defineRecord<Fix | null>({
  name: 'fix',
  initial: null,
  quiet: true,
  salvage: (stored) => ({ value: isFix(stored) ? stored : null, whole: true }),
});

export const fixAt = (position: Position, fix: Fix | null = fixRecord.get()): Fix | null =>
  fix && isSamePosition(fix, position) ? fix : null;
