import type { Position } from '@tfm/core/geo/position';
import { createNearestFinder } from '@tfm/core/places/nearest';
import { townAt } from '@tfm/core/places/outlines';
import type { City } from '@tfm/core/schemas/cities';

import generated from './towns.generated.json' with { type: 'json' };

export interface Town extends City {
  isCity: boolean;
  /** Above sea level; null if not known. */
  heightM: number | null;
}

/** Every city and municipality, cities and larger places first. Made by scripts/build-towns.ts. */
export const TOWNS: readonly Town[] = generated;

const TOWNS_BY_ID = new Map(TOWNS.map((town) => [town.id, town]));
const nearestCentre = createNearestFinder(TOWNS);

/** The town that holds a position. Outside the Philippines, the one whose centre is nearest. */
export const nearestTown = (position: Position): Town =>
  TOWNS_BY_ID.get(townAt(position)?.id ?? '') ?? nearestCentre(position);

export const townById = (id: string): Town | undefined => TOWNS_BY_ID.get(id);
