import { squeeze } from '@tfm/core/text';
import { parsePhTime } from '@tfm/core/time';

import { compassDeg } from '../../../pagasa/compass';
import { loadMarkup } from '../../../pagasa/markup';
import { possibleValue, type Quantity } from '../sensor-values';

/** One row of the table. A value that is missing or impossible is null. */
export interface StationRow {
  code: string;
  name: string;
  timeMs: number | null;
  tempC: number | null;
  humidityPct: number | null;
  pressureHpa: number | null;
  windKph: number | null;
  windFromDeg: number | null;
  /** The past hour's rain. */
  hourRainMm: number | null;
}

const REQUIRED_COLUMNS = ['site id', 'site name', 'last updated'];
const TIME_FORMATS = ['MMMM D, YYYY, h:mm a', 'MMMM DD, YYYY, hh:mm a'];
/** There are about 120. */
const MAX_ROWS = 2000;

const rowOf = (cell: (column: string) => string): StationRow => {
  // Only the expected unit is dropped, so that a value in any other is missing rather than wrong.
  const measured = (quantity: Quantity, column: string, unit: RegExp): number | null =>
    possibleValue(quantity, cell(column).replace(unit, ''));
  const windKph = measured('windKph', 'wind speed', /km\/hr?$/i);
  return {
    code: cell('site id'),
    name: cell('site name') || cell('site id'),
    timeMs: parsePhTime(cell('last updated'), TIME_FORMATS),
    tempC: measured('tempC', 'temperature', /[°º]C$/i),
    humidityPct: measured('humidityPct', 'humidity', /%$/),
    pressureHpa: measured('pressureHpa', 'pressure', /hPa$/i),
    windKph,
    // In a calm the table says north.
    windFromDeg: windKph ? compassDeg(cell('wind direction')) : null,
    hourRainMm: measured('hourRainMm', 'precipitation', /mm\/hr?$/i),
  };
};

/** PAGASA's table of automated weather stations. Columns are found by their headings. */
export const readStationTable = (bytes: Uint8Array): StationRow[] => {
  const $ = loadMarkup(bytes);
  for (const table of $('table')) {
    const [headings = [], ...lines] = $(table)
      .find('tr')
      .toArray()
      .map((row) => [...$(row).children('th, td')].map((cell) => squeeze($(cell).text())));
    const columns = headings.map((heading) => heading.toLowerCase());
    if (!REQUIRED_COLUMNS.every((column) => columns.includes(column))) continue;
    if (lines.length > MAX_ROWS) throw new Error(`the station table has ${lines.length} rows`);
    const rows = lines
      .filter((cells) => cells.length === columns.length)
      .map((cells) => rowOf((column) => cells[columns.indexOf(column)] ?? ''))
      .filter(({ code }) => /^\w{1,20}$/.test(code));
    if (rows.some(({ timeMs }) => timeMs !== null)) return rows;
    throw new Error('the station table has no row with a Site ID and a readable time');
  }
  throw new Error(
    'this is not the station table: no table has Site ID, Site Name and Last Updated',
  );
};
