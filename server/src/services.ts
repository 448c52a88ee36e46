import { type Logger, pino } from 'pino';

import type { Clock } from './clock';
import type { Database } from './db/database';
import { openSettledClock, type SettledClock } from './db/settled-clock';
import { createHealth, type Health } from './feeds/health';
import { openSourceRecords, type SourceRecords } from './feeds/source-records';
import { type FrameStore, openFrameStore } from './raster/store';
import type { Settings } from './settings';
import { createWorkers, type Workers } from './workers/pool';

/** What every subject of the server is built from. */
export interface Services {
  settings: Settings;
  clock: Clock;
  settledClock: SettledClock;
  log: Logger;
  db: Database;
  frames: FrameStore;
  sourceRecords: SourceRecords;
  health: Health;
  workers: Workers;
}

export const startWorkers = (entry = new URL('./worker.mjs', import.meta.url)): Workers =>
  createWorkers(entry);

export const createServices = (
  settings: Settings,
  db: Database,
  clock: Clock,
  log: Logger = pino({
    level: settings.LOG_LEVEL,
    base: null,
    timestamp: pino.stdTimeFunctions.isoTime,
  }),
  workerEntry?: URL,
): Services => {
  const sourceRecords = openSourceRecords(db);
  return {
    settings,
    clock,
    settledClock: openSettledClock(db, clock),
    log,
    db,
    frames: openFrameStore(db),
    sourceRecords,
    health: createHealth(sourceRecords, clock, settings.SOURCES_OFF),
    workers: startWorkers(workerEntry),
  };
};
