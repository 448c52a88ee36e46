import {
  CATEGORY_COLORS,
  CATEGORY_FROM_KPH,
  CATEGORY_NAMES,
  TROPICAL_CATEGORIES,
} from '@tfm/core/cyclones/category';
import { cycloneName } from '@tfm/core/cyclones/names';
import { CYCLONE_CREDIT } from '@tfm/core/cyclones/state';
import { centreAt } from '@tfm/core/cyclones/track';
import type { Position } from '@tfm/core/geo/position';
import { VECTOR_LAYER } from '@tfm/core/layers';
import type { Cyclone } from '@tfm/core/schemas/cyclones';
import { toIso } from '@tfm/core/time';

import { vectorLayer } from '../raster/layer';
import { type Services, startWorkers } from '../services';
import type { FileReader, Subject } from '../subject';
import type { Workers } from '../workers/pool';
import type { Bulletin, TrackFix } from './bulletin';
import { newCycloneId } from './identity';
import { openCycloneLedger } from './ledger';
import { withLocalFacts } from './local-facts';
import { weatherAdvisoryNews } from './news';
import { openNewsStore } from './news-store';
import type { Origin } from './record';
import { cycloneRoutes } from './routes';
import { advisorySource } from './sources/bulletins/advisory-source';
import { bulletinSource } from './sources/bulletins/bulletin-source';
import { readBulletinPage } from './sources/bulletins/read-bulletin-page';
import { readTrackFile } from './sources/tracks/read-track-file';
import { trackSource } from './sources/tracks/track-source';
import { openRainOutlook, outlookOf, type RainOutlook } from './sources/weather-advisories/outlook';
import { weatherAdvisorySource } from './sources/weather-advisories/source';
import { toCyclone } from './to-cyclone';

export type { RainOutlook };

/** An active cyclone, as a picture follows it. */
export interface FollowedCyclone {
  id: string;
  name: string;
  /** Null where its track does not reach. */
  centreAt(timeMs: number): Position | null;
}

/** What imagery needs from cyclones. */
export interface CycloneFinder {
  activeCyclones(): FollowedCyclone[];
}

/** What warnings need from cyclones. */
export interface CycloneNotices {
  /** As in `/typhoons`. */
  cyclones(): Cyclone[];
  /** The newest Weather Advisory's table that could be read. */
  rainOutlook(): RainOutlook | null;
}

const CYCLONE_LAYER = vectorLayer({
  id: VECTOR_LAYER.cycloneUpdate,
  group: 'outlook',
  name: 'Cyclone update',
  credit: CYCLONE_CREDIT,
  unit: 'km/h',
  legendStops: TROPICAL_CATEGORIES.map((category) => ({
    value: CATEGORY_FROM_KPH[category],
    color: CATEGORY_COLORS[category],
  })),
});

export const cyclonesSubject = (services: Services): Subject & CycloneFinder & CycloneNotices => {
  const news = openNewsStore(services.db);
  const ledger = openCycloneLedger(services, news);
  const outlooks = openRainOutlook(services);
  return {
    sources: [
      bulletinSource(services, ledger),
      advisorySource(services, ledger),
      trackSource(ledger),
      weatherAdvisorySource(services, news, outlooks),
    ],
    routes: (app) => cycloneRoutes(app, services, ledger, news),
    layers: () => [CYCLONE_LAYER],
    cyclones: ledger.active,
    rainOutlook: () => outlooks.get()?.value.outlook ?? null,
    activeCyclones: () =>
      ledger.active().map((cyclone) => ({
        id: cyclone.id,
        name: cycloneName(cyclone) ?? CATEGORY_NAMES[cyclone.category],
        centreAt: (timeMs) => {
          const centre = centreAt(cyclone.track, timeMs);
          return centre && { lat: centre.lat, lon: centre.lon };
        },
      })),
  };
};

const asCyclone = (origin: Origin, bulletin: Bulletin): Cyclone => {
  const record = { id: newCycloneId(bulletin), issues: [{ [origin]: bulletin }], delistedMs: {} };
  return withLocalFacts(toCyclone(record), record, () => bulletin.prose.join('\n\n'));
};

/** A saved PDF is read within the same limits of time and memory as a fetched one. */
const inWorker = async <Result>(run: (workers: Workers) => Promise<Result>): Promise<Result> => {
  const workers = startWorkers();
  try {
    return await run(workers);
  } finally {
    await workers.close();
  }
};

const dated = ({ timeMs, ...fix }: TrackFix): object => ({ time: toIso(timeMs), ...fix });

export const cycloneReaders: Record<string, FileReader> = {
  bulletin: async (bytes) =>
    asCyclone('pdf', await inWorker((workers) => workers.run('cyclones', 'bulletinPdf', bytes))),
  'bulletin-page': (bytes) =>
    readBulletinPage(bytes).map(({ bulletin }) => asCyclone('page', bulletin)),
  'cyclone-track': (bytes) =>
    readTrackFile(bytes).map(({ past, forecast, ...names }) => ({
      ...names,
      past: past.map(dated),
      forecast: forecast.map(dated),
    })),
  'weather-advisory': async (bytes) => {
    const advisory = await inWorker((workers) =>
      workers.run('cyclones', 'weatherAdvisoryPdf', bytes),
    );
    if (!advisory) throw new Error('not a weather advisory: it has no such title');
    if (advisory === 'picture') throw new Error('the file has no text: it may be a picture');
    return { ...weatherAdvisoryNews(advisory), outlook: outlookOf(advisory) };
  },
};
