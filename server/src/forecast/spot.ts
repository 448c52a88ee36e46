import { heightCorrectionC } from '@tfm/core/forecast/height';
import { distanceKm, type Position } from '@tfm/core/geo/position';

import { nearestTown, type Town } from '../places';
import { cellAt, nearestLandCell } from './model-grid';
import type { ModelRun } from './model-run';

/** Further out, the nearest town's height and official outlook say nothing of the place. */
const IN_TOWN_KM = 25;

/** Where in a run a position's figures are read. */
export interface Spot {
  run: ModelRun;
  /** The nearest grid point: for rain, cloud and wind. */
  cell: number;
  /** For temperature and humidity, which over the sea hardly change from noon to night. */
  landCell: number;
  /** What that cell's temperatures need added for the town's height. */
  correctionC: number;
}

export const isInTown = (position: Position, town: Town): boolean =>
  distanceKm(position, town) <= IN_TOWN_KM;

export const spotAt = (run: ModelRun, position: Position, town = nearestTown(position)): Spot => {
  const cell = cellAt(position);
  const landCell = (run.land && nearestLandCell(run.land, position)) ?? cell;
  const groundAt = (at: number): number | null => {
    const groundM = run.groundM?.[at] ?? NaN;
    return Number.isNaN(groundM) ? null : groundM;
  };
  // A shore of unknown height must not take the chill of the mountain whose cell it borrows.
  const heightM = (isInTown(position, town) ? town.heightM : null) ?? groundAt(cell);
  return { run, cell, landCell, correctionC: heightCorrectionC(heightM, groundAt(landCell)) };
};
