import type { Position } from '@tfm/core/geo/position';
import { createNearestFinder } from '@tfm/core/places/nearest';
import type { City } from '@tfm/core/schemas/cities';

import generated from './towns.generated.json' with { type: 'json' };

export interface Town extends City {
  isCity: boolean;
  /** Above sea level; null if not known. */
  heightM: number | null;
}

/** Every city and municipality, cities and larger places first. Made by scripts/build-towns.ts. */
export const TOWNS: readonly Town[] = generated;

export const nearestTown: (position: Position) => Town = createNearestFinder(TOWNS);
