import { readFileSync } from 'node:fs';

import { FORECAST_BOUNDS, type Position } from '@tfm/core/geo/position';
import { squeeze } from '@tfm/core/text';
import { type Info, parse } from 'csv-parse/sync';

import { causeOf } from '../../../cause';
import { SettingError } from '../../../settings';
import { decimalOf } from '../sensor-values';

const DELIMITERS = [',', ';', '\t', '|'];

const HEADINGS = {
  id: ['id', 'siteid', 'stationid', 'code', 'obscd'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'lng', 'long', 'longitude'],
};
type Column = keyof typeof HEADINGS;

const AXES = {
  lat: {
    min: FORECAST_BOUNDS.south,
    max: FORECAST_BOUNDS.north,
    suffix: /\s*°?\s*N?$/i,
    like: 14.6,
  },
  lon: {
    min: FORECAST_BOUNDS.west,
    max: FORECAST_BOUNDS.east,
    suffix: /\s*°?\s*E?$/i,
    like: 121.1,
  },
};

interface Line {
  number: number;
  cells: string[];
}

/** A spreadsheet may write a cell as `'98` or `="98"` to keep it text. */
const cellText = (cell: string): string =>
  squeeze(cell.normalize('NFKC').replace(/[\u200b-\u200d]/g, ''))
    .replace(/^=?"(.*)"$/, '$1')
    .replace(/^'/, '');

const linesOf = (bytes: Buffer, delimiter: string): Line[] => {
  const records = parse(bytes, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    info: true,
    ltrim: true,
    comment: '#',
    comment_no_infix: true,
    relax_column_count: true,
    relax_quotes: true,
  }) as unknown as { record: string[]; info: Info }[];
  return records
    .map(({ record, info }) => ({ number: info.lines, cells: record.map(cellText) }))
    .filter(({ cells }) => cells.some(Boolean));
};

/** Where a column's headings stand in a line. A unit in brackets is no part of a heading. */
const placesOf = ({ cells }: Line, column: Column): number[] =>
  cells.flatMap((cell, index) =>
    HEADINGS[column].includes(cell.toLowerCase().replace(/\(.*\)|\[.*\]|[^a-z]/g, '')) ? index : [],
  );

const COLUMNS = Object.keys(HEADINGS) as Column[];
const isHeader = (line: Line): boolean =>
  COLUMNS.every((column) => placesOf(line, column).length > 0);

/** The lines from the header on. The delimiter is the one that yields a header. */
const tableOf = (bytes: Buffer): Line[] => {
  let failure: unknown;
  for (const delimiter of DELIMITERS) {
    try {
      const lines = linesOf(bytes, delimiter);
      if (lines.some(isHeader)) return lines.slice(lines.findIndex(isHeader));
    } catch (error) {
      failure ??= error;
    }
  }
  throw new Error(failure ? causeOf(failure) : 'no line names the columns id, lat and lon');
};

const faultIn = ({ number }: Line, reason: string): Error => new Error(`line ${number}: ${reason}`);

const degreesIn = (line: Line, axis: 'lat' | 'lon', text = ''): number => {
  const { min, max, suffix, like } = AXES[axis];
  // No coordinate has thousands, so a comma can only be the decimal mark.
  const degrees = decimalOf(text.replace(suffix, '').replace(',', '.'));
  if (degrees === null) {
    throw faultIn(line, `${axis} "${text}" is not in decimal degrees, such as ${like}`);
  }
  if (degrees < min || degrees > max) {
    throw faultIn(line, `${axis} ${text} is outside the Philippines (${min} to ${max})`);
  }
  return degrees;
};

/** Ids are whole numbers, which spreadsheets pad, group and give decimals. */
const idIn = (line: Line, text = ''): string => {
  const digits = /^\d{1,3}([,. ']\d{3})+$/.test(text) ? text.replace(/\D/g, '') : text;
  const [, id] = /^0*(\d+)(?:[.,]0{1,2})?$/.exec(digits) ?? [];
  if (!id) throw faultIn(line, `id "${text}" is not a Site ID or a gauge code, such as 5001`);
  return id;
};

/** The operator's CSV of exact positions, by the agency's id. */
export const readPositions = (bytes: Buffer): Map<string, Position> => {
  const [header, ...lines] = tableOf(bytes);
  const [idAt, latAt, lonAt] = COLUMNS.map((column) => {
    const places = placesOf(header, column);
    if (places.length > 1) throw faultIn(header, `more than one column could be ${column}`);
    return places[0];
  });
  const positions = new Map<string, Position>();
  for (const line of lines.filter((each) => each.cells.join() !== header.cells.join())) {
    const { cells } = line;
    if (cells.slice(header.cells.length).some(Boolean)) {
      throw faultIn(line, 'it has more cells than the header; quote any that holds the separator');
    }
    const id = idIn(line, cells[idAt]);
    const lat = degreesIn(line, 'lat', cells[latAt]);
    const lon = degreesIn(line, 'lon', cells[lonAt]);
    const earlier = positions.get(id);
    if (earlier && (earlier.lat !== lat || earlier.lon !== lon)) {
      throw faultIn(line, `id ${id} already has another position`);
    }
    positions.set(id, { lat, lon });
  }
  return positions;
};

export const loadPositions = (file: string | undefined): Map<string, Position> => {
  try {
    return file === undefined ? new Map() : readPositions(readFileSync(file));
  } catch (error) {
    throw new SettingError('STATION_POSITIONS', `${file}: ${causeOf(error)}`);
  }
};
