import { type Logger, pino } from 'pino';

import type { Clock } from './clock';
import { createHealth, type Health } from './feeds/health';
import type { Settings } from './settings';
import type { Database } from './store/database';
import { type FrameStore, openFrameStore } from './store/frames';
import { openSourceRecords, type SourceRecords } from './store/source-records';
import { createWorkers, type Workers } from './workers/pool';

/** What every area of the server is built from. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: Logger;
  db: Database;
  frames: FrameStore;
  sourceRecords: SourceRecords;
  health: Health;
  workers: Workers;
}

export const createServices = (
  settings: Settings,
  db: Database,
  clock: Clock,
  log: Logger = pino({
    level: settings.LOG_LEVEL,
    base: null,
    timestamp: pino.stdTimeFunctions.isoTime,
  }),
): Services => {
  const sourceRecords = openSourceRecords(db);
  return {
    settings,
    clock,
    log,
    db,
    frames: openFrameStore(db),
    sourceRecords,
    health: createHealth(sourceRecords, clock, settings.SOURCES_OFF),
    workers: createWorkers(),
  };
};
