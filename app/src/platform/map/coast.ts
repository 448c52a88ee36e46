import type { Position } from '@tfm/core/geo/position';
import { unpackRing } from '@tfm/core/map/land';

import packed from './land-coarse.generated.json';

/** Few enough points for a phone's map to draw as lines over a picture. */
export const COARSE_LAND: Position[][] = packed.map(unpackRing);
