import { positionSeenAt, viewPointOf } from '@tfm/core/geo/geostationary';
import type { Position } from '@tfm/core/geo/position';
import { toIso } from '@tfm/core/time';

import { valueOf } from './calibration';
import type { Scan } from './scan';

interface Pixel {
  x: number;
  y: number;
  count: number;
  lat: number | null;
  lon: number | null;
  kelvin?: number | null;
  albedoPercent?: number | null;
}

export interface ScanDescription extends Pick<
  Scan,
  'satellite' | 'area' | 'band' | 'segment' | 'segments' | 'columns' | 'lines'
> {
  slot: string;
  scanStart: string;
  missingPixels: number;
  coldest: Pixel | null;
  at?: Pixel;
}

const rounded = (value: number, digits: number): number | null =>
  Number.isNaN(value) ? null : Number(value.toFixed(digits));

const pixelOf = (scan: Scan, index: number): Pixel => {
  const [x, y] = [index % scan.columns, Math.floor(index / scan.columns)];
  const { lat, lon } = positionSeenAt(scan.view, { column: x + 1, line: y + scan.firstLine });
  const count = scan.counts[index];
  const measure = scan.calibration.kind === 'infrared' ? 'kelvin' : 'albedoPercent';
  const value = rounded(valueOf(scan.calibration, count), 2);
  return { x, y, count, lat: rounded(lat, 4), lon: rounded(lon, 4), [measure]: value };
};

const indexAt = (scan: Scan, position: Position): number => {
  const { column, line } = viewPointOf(scan.view, position);
  const [x, y] = [Math.round(column) - 1, Math.round(line) - scan.firstLine];
  if (!(x >= 0 && x < scan.columns && y >= 0 && y < scan.lines)) {
    throw new Error(`${position.lat},${position.lon} is outside this scan`);
  }
  return y * scan.columns + x;
};

/** What `read himawari` prints: the header, the coldest pixel, and the one nearest a place. */
export const describeScan = (scan: Scan, at?: Position): ScanDescription => {
  const { satellite, area, band, segment, segments, columns, lines } = scan;
  const values = Float64Array.from({ length: 2 ** 16 }, (_, count) =>
    valueOf(scan.calibration, count),
  );
  let missingPixels = 0;
  let lowest = { index: -1, value: Infinity };
  scan.counts.forEach((count, index) => {
    if (Number.isNaN(values[count])) missingPixels += 1;
    else if (values[count] < lowest.value) lowest = { index, value: values[count] };
  });
  return {
    satellite,
    area,
    band,
    slot: toIso(scan.slotMs),
    scanStart: toIso(scan.scanStartMs),
    segment,
    segments,
    columns,
    lines,
    missingPixels,
    coldest:
      lowest.index < 0 || scan.calibration.kind === 'visible' ? null : pixelOf(scan, lowest.index),
    ...(at && { at: pixelOf(scan, indexAt(scan, at)) }),
  };
};
