import { OVERDUE_AFTER_MS } from '@tfm/core/freshness';
import { MINUTE_MS, newestOf } from '@tfm/core/time';

import type { FeedClient } from '../../../feeds/client';
import type { PollResult, Source } from '../../../feeds/source';
import type { Services } from '../../../services';
import type { SensorStore } from '../../store';
import { readEachGauge } from '../each-gauge';
import { readRainHistory, readRainList } from './read';
import { askHistory, askRainList, FLOOD_SYSTEM_HOST, GAUGES_AT_ONCE, STEP_MIN } from './requests';

const ID = 'rain-gauges';

/** The list gives names and positions only; each gauge's steps come from its history. */
export const rainGaugesSource = (
  { clock }: Services,
  store: SensorStore,
  afterPoll: () => Promise<void>,
): Source => {
  const read = async (feed: FeedClient, mostGauges: number): Promise<PollResult> => {
    const nowMs = clock.nowMs();
    const gauges = readRainList(await askRainList(feed, nowMs)).slice(0, mostGauges);
    const { failure, problem } = await readEachGauge(gauges, GAUGES_AT_ONCE, async (gauge) => {
      const rain = readRainHistory(await askHistory(feed, 'rainfall', gauge.code, nowMs));
      const facts = { approximate: false, thresholds: null, stepMin: STEP_MIN };
      store.put([
        { sensor: { type: 'rain', sourceId: ID, ...gauge, ...facts }, samples: { rain } },
      ]);
    });
    if (failure) throw failure;
    const own = store.all().filter(({ sourceId }) => sourceId === ID);
    return { dataTimeMs: newestOf(own.map(({ latest }) => latest?.timeMs)), problem };
  };

  return {
    id: ID,
    name: 'PAGASA flood system: rain gauges',
    hosts: [FLOOD_SYSTEM_HOST],
    everyMs: STEP_MIN * MINUTE_MS,
    overdue: { afterMs: OVERDUE_AFTER_MS.gauge, since: 'data' },
    probe: (feed) => read(feed, GAUGES_AT_ONCE),
    poll: async (feed) => {
      const result = await read(feed, Infinity);
      await afterPoll();
      return result;
    },
  };
};
