import { isCategory } from '@tfm/core/cyclones/category';
import { parsePhTime } from '@tfm/core/time';
import { parse } from 'csv-parse/sync';

import type { TrackedCyclone } from '../../bulletin';
import { plausible } from '../bulletins/facts';

const NAME_LINE = /^([^{}]*)\{([^{}]*)\}?$/;
const TIME_FORMATS = ['YYYY-MM-DD HH:mm', 'YYYY-MM-DD H:mm', 'YYYY-MM-DD HH:mm:ss'];

const nameOf = (text: string): string | null =>
  text.replace(/["“”]/g, '').trim().toUpperCase() || null;

/** `cyclone.dat`: a line `LOCAL{INTERNATIONAL}`, then a row a fix. A row with a radius is a forecast. */
export const readTrackFile = (bytes: Uint8Array): TrackedCyclone[] => {
  const rows: string[][] = parse(Buffer.from(bytes), {
    bom: true,
    trim: true,
    quote: false,
    skip_empty_lines: true,
    relax_column_count: true,
    record_delimiter: ['\r\n', '\n'],
  });
  const cyclones: TrackedCyclone[] = [];
  let open: TrackedCyclone | null = null;
  for (const [first, date, clock, lat, lon, radiusKm] of rows) {
    const names = NAME_LINE.exec(first);
    if (names) {
      const [localName, intlName] = names.slice(1).map(nameOf);
      open = { localName, intlName, past: [], forecast: [] };
      cyclones.push(open);
      continue;
    }
    // Rows under a damaged name line are not the previous storm's.
    if (first === 'EOF') open = null;
    const timeMs = parsePhTime(`${date} ${clock}`, TIME_FORMATS);
    const position = lat && radiusKm ? plausible({ lat: Number(lat), lon: Number(lon) }) : null;
    // `EOF`, and any row that is damaged: one bad fix should not cost the rest.
    if (timeMs === null || !position) continue;
    const fix = { ...position, timeMs, category: isCategory(first) ? first : null };
    open?.[Number(radiusKm) === 0 ? 'past' : 'forecast'].push(fix);
  }
  const tracked = cyclones.filter(({ past }) => past.length > 0);
  if (tracked.length === 0) throw new Error('not a cyclone track file: it holds no named track');
  return tracked;
};
