import { OVERDUE_AFTER_MS } from '@tfm/core/freshness';
import type { Position } from '@tfm/core/geo/position';
import type { Thresholds } from '@tfm/core/schemas/sensors';
import type { Sample } from '@tfm/core/sensors/kinds';

import type { Catalogue } from './catalogue';
import type { SensorStore } from './store';

export interface StreamGauge {
  id: string;
  name: string;
  position: Position;
  thresholds: Thresholds;
  latest: Sample;
  /** The reading before `latest`; null if the gauge had been silent. */
  previous: Sample | null;
}

/** What warnings need from sensors. */
export interface StreamGaugeFinder {
  /** Those with a position, thresholds and a reading. */
  streamGauges(): StreamGauge[];
}

export const createStreamGaugeFinder = (
  store: SensorStore,
  catalogue: Catalogue,
): StreamGaugeFinder => ({
  streamGauges: () =>
    catalogue.list('stream').flatMap(({ id, name, position, thresholds, latest }) => {
      if (!thresholds || !latest) return [];
      const recent = store.samples(id, 'level', latest.timeMs - OVERDUE_AFTER_MS.gauge);
      const previous = recent.findLast(({ timeMs }) => timeMs < latest.timeMs) ?? null;
      return { id, name, position, thresholds, latest, previous };
    }),
});
