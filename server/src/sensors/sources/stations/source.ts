import { isAhead, OVERDUE_AFTER_MS } from '@tfm/core/freshness';
import type { Sample } from '@tfm/core/sensors/kinds';
import { MINUTE_MS, newestOf } from '@tfm/core/time';

import type { FeedClient } from '../../../feeds/client';
import type { Document } from '../../../feeds/documents';
import type { PollResult, Source } from '../../../feeds/source';
import type { Services } from '../../../services';
import type { SensorReport, SensorStore } from '../../store';
import type { StationRow } from './read';

const ID = 'stations';
const HOST = 'bagong.pagasa.dost.gov.ph';
/** Some stations report only hourly, and all give their rain by the hour. */
const STEP_MIN = 60;

/** A station is two sensors: a weather station and a rain gauge. */
const reportsOf = (row: StationRow): SensorReport[] => {
  const { code, name, timeMs } = row;
  const facts = {
    code,
    sourceId: ID,
    name,
    // The catalogue places stations. The only position ever stored for one is 0.1.0's guess.
    position: null,
    approximate: true,
    thresholds: null,
    stepMin: STEP_MIN,
  } as const;
  const sample = (value: number | null): Sample[] =>
    timeMs === null || value === null ? [] : [{ timeMs, value }];
  return [
    {
      sensor: { type: 'weather', ...facts },
      samples: {
        temperature: sample(row.tempC),
        humidity: sample(row.humidityPct),
        pressure: sample(row.pressureHpa),
      },
    },
    { sensor: { type: 'rain', ...facts }, samples: { rain: sample(row.hourRainMm) } },
  ];
};

/** The table has no history, so a station's chart is made of what was polled. */
export const stationsSource = (
  { clock, workers }: Services,
  { store, table }: { store: SensorStore; table: Document<StationRow[]> },
  afterPoll: () => Promise<void>,
): Source => {
  const read = async (feed: FeedClient): Promise<PollResult> => {
    const bytes = await feed.get({ url: `https://${HOST}/automated-weather-station/` });
    const rows = (await workers.run('sensors', 'readStationTable', bytes)).map((row) =>
      row.timeMs !== null && isAhead(row.timeMs, clock.nowMs()) ? { ...row, timeMs: null } : row,
    );
    const dataTimeMs = newestOf(rows.map(({ timeMs }) => timeMs));
    if (dataTimeMs === null) throw new Error('every row of the table is dated in the future');
    table.put(rows, dataTimeMs);
    store.put(rows.flatMap(reportsOf));
    return { dataTimeMs };
  };

  return {
    id: ID,
    name: 'PAGASA automated weather stations',
    hosts: [HOST],
    everyMs: 10 * MINUTE_MS,
    overdue: { afterMs: OVERDUE_AFTER_MS.gauge, since: 'data' },
    probe: read,
    poll: async (feed) => {
      const result = await read(feed);
      await afterPoll();
      return result;
    },
  };
};
