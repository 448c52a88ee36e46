import type { Bounds } from '@tfm/core/geo/position';
import { create } from 'zustand';

/** The bounds that the Map was last asked to frame. A new object is a new request. */
export const useMapFocus = create<{ bounds: Bounds | null }>(() => ({ bounds: null }));
