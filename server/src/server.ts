import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Logger } from 'pino';

import { createAreas } from './areas';
import type { Area } from './areas/area';
import { causeOf } from './cause';
import { type Clock, createClock } from './clock';
import { createScheduler, type Scheduler } from './feeds/scheduler';
import { createHttpApp } from './http/app';
import { createServices, type Services } from './services';
import { isDemo, SettingError, type Settings } from './settings';
import { type Database, openDatabase } from './store/database';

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
  areas: Area[];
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
  const areas = createAreas(services);
  const sources = areas
    .flatMap((area) => area.sources)
    .filter(({ id }) => !settings.SOURCES_OFF.includes(id));
  const scheduler = createScheduler(sources, services, options.feedTimeoutMs);
  const app = await createHttpApp(services, areas, options.webDir);

  const url = await app
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch((error: NodeJS.ErrnoException) => {
      const portAtFault = error.code === 'EADDRINUSE' || error.code === 'EACCES';
      throw new SettingError(portAtFault ? 'PORT' : 'HOST', causeOf(error));
    });

  return {
    url,
    services,
    areas,
    scheduler,
    start: () => {
      scheduler.start();
      areas.forEach((area) => area.start?.());
    },
    close: async () => {
      await Promise.all([
        app.close(),
        scheduler.stop(),
        services.workers.close(),
        ...areas.map((area) => area.stop?.()),
      ]);
      services.db.close();
    },
  };
};
