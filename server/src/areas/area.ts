import type { Position } from '@tfm/core/geo/position';
import type { Current, Slot } from '@tfm/core/schemas/forecast';
import type { FastifyInstance } from 'fastify';

import type { Layer } from '../products/layers/layer';
import type { Source } from '../sources/source';

/** One subject's wiring: what it polls, what it serves and what it adds to the map. */
export interface Area {
  sources: Source[];
  routes?(app: FastifyInstance): void;
  /** Asked on each request, since close-ups come and go with their storms. */
  layers?(): Layer[];
  /** Begins work that is not a poll. */
  start?(): void;
  stop?(): Promise<void>;
}

/** Reads a saved feed file for the `read` command; throws one line that names the cause. */
export type FileReader = (bytes: Buffer, options: { at?: Position }) => unknown;

/** What imagery needs from cyclones. */
export interface CycloneFinder {
  /** Each active storm, with its centre at a time; null where its track does not reach. */
  activeCyclones(): { id: string; name: string; centreAt(timeMs: number): Position | null }[];
}

/** What forecasts need from sensors. */
export interface StationFinder {
  /** Conditions at the nearest fresh weather station within 15 km. */
  currentNear(position: Position): Current | null;
  /** Changes whenever the stations' readings do. */
  stationsVersion(): number;
}

/** What alerts need from forecasts. */
export interface RainFinder {
  /** The run being served, or null if there is none. */
  rainOutlook(): {
    issuedAtMs: number;
    /** Equal for positions that share a grid point; null outside the forecast area. */
    cellOf(position: Position): number | null;
    /** A grid point's slots from the one in progress on. */
    slotsOf(cell: number): Pick<Slot, 'start' | 'end' | 'rainMm' | 'chancePct'>[];
  } | null;
}
