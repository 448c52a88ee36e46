import type { Position } from '../geo/position';
import { unpackRing } from './land';
import packed from './land-coarse.generated.json' with { type: 'json' };

/** Few enough points for a phone's map to draw as lines over a picture. */
export const COARSE_LAND: Position[][] = packed.map(unpackRing);
