import { setMaxListeners } from 'node:events';

import { toIso } from '@tfm/core/time';

import { causeOf } from '../cause';
import { createClock } from '../clock';
import { openDatabase } from '../db/database';
import { FeedError } from '../feeds/feed-error';
import { feedClientFor } from '../feeds/scheduler';
import type { Source } from '../feeds/source';
import { createServices } from '../services';
import { readSettings, type Settings } from '../settings';
import { createSubjects } from '../subjects';
import { printTable } from './table';

type Row = [source: string, reachable: string, readable: string, dataTime: string, cause: string];

const check = async (source: Source, settings: Settings, signal: AbortSignal): Promise<Row> => {
  if (settings.SOURCES_OFF.includes(source.id)) return [source.id, '-', '-', '-', 'switched off'];
  try {
    const feed = feedClientFor(source, settings, signal);
    const { dataTimeMs, problem } = await (source.probe ?? source.poll)(feed, signal);
    const dataTime = dataTimeMs === null ? '-' : toIso(dataTimeMs);
    return [source.id, 'yes', problem ? 'partly' : 'yes', dataTime, problem ?? ''];
  } catch (error) {
    const unreachable = error instanceof FeedError && error.details.status === undefined;
    return [source.id, unreachable ? 'no' : 'yes', 'no', '-', causeOf(error)];
  }
};

/** Asks each source once, storing nothing. Exits with 1 if any could not be read. */
export const checkFeeds = async (): Promise<void> => {
  const settings = readSettings({ ...process.env, LOG_LEVEL: 'silent' });
  const clock = createClock(settings.CLOCK_START);
  const services = createServices(settings, openDatabase(':memory:'), clock);
  const { signal } = new AbortController();
  setMaxListeners(0, signal);
  const sources = createSubjects(services).flatMap((subject) => subject.sources);
  const rows = await Promise.all(sources.map((source) => check(source, settings, signal)));
  await services.workers.close();

  printTable([['source', 'reachable', 'readable', 'data time', 'cause'], ...rows]);
  if (rows.some(([, , readable]) => readable === 'no')) process.exitCode = 1;
};
