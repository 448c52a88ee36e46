import type { PdfText } from '../formats/pdf/lines';
import type { Bulletin } from './bulletin';
import { readBulletinPdf } from './sources/bulletins/read-bulletin-pdf';
import { TABLE_PAGE } from './sources/bulletins/signal-table';
import {
  readWeatherAdvisory,
  type WeatherAdvisory,
} from './sources/weather-advisories/read-advisory';

export { readAdvisoryPage as advisoryPage } from './sources/bulletins/read-advisory-page';
export { readAdvisoryListing as advisoryListing } from './sources/weather-advisories/read-listing';
export { readBulletinPage as bulletinPage } from './sources/bulletins/read-bulletin-page';

/** pdf.js is large, and for most of the year there is no PDF to read. */
const textOf = async (bytes: Uint8Array, ruledIf?: RegExp): Promise<PdfText> =>
  (await import('../formats/pdf/extract')).extractPdfText(bytes, ruledIf);

export const bulletinPdf = async (bytes: Uint8Array): Promise<Bulletin> =>
  readBulletinPdf(await textOf(bytes, TABLE_PAGE));

export const weatherAdvisoryPdf = async (
  bytes: Uint8Array,
): Promise<WeatherAdvisory | 'picture' | null> => readWeatherAdvisory(await textOf(bytes));

declare module '../workers/pool' {
  interface TaskGroups {
    cyclones: typeof import('./tasks');
  }
}
