import type { Cyclone } from '@tfm/core/schemas/cyclones';
import { toIso } from '@tfm/core/time';

import { startWorkers } from '../services';
import type { FileReader } from '../subject';
import type { Workers } from '../workers/pool';
import type { Bulletin, TrackFix } from './bulletin';
import { newCycloneId } from './identity';
import { withLocalFacts } from './local-facts';
import { weatherAdvisoryNews } from './news';
import type { Origin } from './record';
import { readBulletinPage } from './sources/bulletins/read-bulletin-page';
import { readTrackFile } from './sources/tracks/read-track-file';
import { outlookOf } from './sources/weather-advisories/outlook';
import { toCyclone } from './to-cyclone';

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
