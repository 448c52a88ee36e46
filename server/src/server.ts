import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Logger } from 'pino';

import { causeOf } from './cause';
import { type Clock, createClock } from './clock';
import { type Database, openDatabase } from './db/database';
import { createScheduler, type Scheduler } from './feeds/scheduler';
import { createHttpApp } from './http/app';
import { createServices, type Services } from './services';
import { isDemo, SettingError, type Settings } from './settings';
import type { Subject } from './subject';
import { createSubjects, subjectRoutes } from './subjects';

export interface ServerOptions {
  /** The browser build; without it only the API is served. */
  webDir?: string;
  clock?: Clock;
  log?: Logger;
  feedTimeoutMs?: number;
}

export interface Server {
  url: string;
  services: Services;
  subjects: Subject[];
  scheduler: Scheduler;
  /** Begins polling the sources and checking alerts. */
  start(): void;
  close(): Promise<void>;
}

/** Demo data has a file of its own, so that a later live run cannot serve it. */
const openStore = (settings: Settings): Database => {
  try {
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    return openDatabase(
      join(settings.DATA_DIR, isDemo(settings) ? 'demo.sqlite' : 'monitor.sqlite'),
    );
  } catch (error) {
    throw new SettingError('DATA_DIR', causeOf(error));
  }
};

/** Opens the store and listens. No agency is asked until `start`. */
export const openServer = async (
  settings: Settings,
  options: ServerOptions = {},
): Promise<Server> => {
  const clock = options.clock ?? createClock(settings.CLOCK_START);
  const services = createServices(settings, openStore(settings), clock, options.log);
  const subjects = createSubjects(services);
  const sources = subjects
    .flatMap((subject) => subject.sources)
    .filter(({ id }) => !settings.SOURCES_OFF.includes(id));
  const scheduler = createScheduler(sources, services, options.feedTimeoutMs);
  const app = await createHttpApp(
    services,
    (http) => subjectRoutes(http, services, subjects),
    options.webDir,
  );

  const url = await app
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch((error: NodeJS.ErrnoException) => {
      const portAtFault = error.code === 'EADDRINUSE' || error.code === 'EACCES';
      throw new SettingError(portAtFault ? 'PORT' : 'HOST', causeOf(error));
    });

  return {
    url,
    services,
    subjects,
    scheduler,
    start: () => {
      scheduler.start();
      subjects.forEach((subject) => subject.start?.());
    },
    close: async () => {
      await Promise.all([
        app.close(),
        scheduler.stop(),
        services.workers.close(),
        ...subjects.map((subject) => subject.stop?.()),
      ]);
      services.db.close();
    },
  };
};
