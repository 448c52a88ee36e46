import { daysOf } from '@tfm/core/forecast/days';
import { heightCorrectionC } from '@tfm/core/forecast/height';
import { distanceKm, type Position } from '@tfm/core/geo/position';
import type { Current, Forecast, Synopsis } from '@tfm/core/schemas/forecast';
import { toIso } from '@tfm/core/time';

import { nearestTown } from '../places';
import { cellAt } from './model-grid';
import { MODEL_CREDIT, type ModelRun } from './model-run';
import { comingOutlook, type CoveringOutlook, recentSynopsis } from './outlook';
import { figuresAt, modelCurrent, slotAt, slotStarts } from './slots';

/** Further out, at sea, the nearest town's height and official outlook say nothing of the place. */
const IN_TOWN_KM = 25;

/** All that a forecast is made from. */
export interface Ingredients {
  run: ModelRun;
  station: Current | null;
  outlooks: readonly CoveringOutlook[];
  synopsis: Synopsis | undefined;
}

export const forecastAt = (
  position: Position,
  { run, station, outlooks, synopsis }: Ingredients,
  nowMs: number,
): Forecast => {
  const { id, name, province, lat, lon, heightM } = nearestTown(position);
  const isInTown = distanceKm(position, { lat, lon }) <= IN_TOWN_KM;
  const cell = cellAt(position);
  const groundM = run.groundM?.[cell] ?? NaN;
  const correctionC = heightCorrectionC(
    isInTown ? heightM : null,
    Number.isNaN(groundM) ? null : groundM,
  );
  const spot = { run, cell, correctionC };

  const starts = slotStarts(run, nowMs);
  const slots = starts.map((startMs) => slotAt(spot, startMs));
  const covering = isInTown ? outlooks.find(({ townIds }) => townIds.includes(id)) : undefined;
  const outlook = {
    city: covering ? comingOutlook(covering.outlook, nowMs) : null,
    synopsis: recentSynopsis(synopsis, nowMs),
  };
  const memberCounts = starts.map((startMs) => run.slots.get(startMs)?.members ?? 0);
  return {
    place: { id, name, province, lat, lon },
    issuedAt: toIso(run.runMs),
    model: { name: run.model, members: Math.min(...memberCounts.filter(Boolean)) },
    current: station ?? modelCurrent(spot, nowMs),
    slots,
    days: daysOf(
      starts.map((startMs, nth) => figuresAt(spot, startMs, slots[nth])),
      nowMs,
    ),
    outlook,
    credits: [
      MODEL_CREDIT[run.model],
      ...(station || outlook.city || outlook.synopsis ? ['DOST-PAGASA'] : []),
      'GeoNames',
    ],
  };
};
