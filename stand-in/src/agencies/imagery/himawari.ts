import { positionSeenAt } from '@tfm/core/geo/geostationary';
import { LRUCache } from 'lru-cache';

import type { Agency } from '../../agency';
import { remember } from '../../remember';
import type { World } from '../../world';
import { himawariBuckets, type Holdings, type SegmentId } from './buckets';
import { packJoined } from './bzip2';
import { cloudFieldAt } from './clouds';
import { FULL_DISK, type Instrument, roughCountOf, writeSegment } from './hsd';

const COARSENESS = 2.5;

/**
 * A made-up imager with 5 km pixels that sees only 104°E to 151°E: a fifteenth of the real one's
 * pixels, so that a slot is made in a moment. The header carries its geometry like any other's.
 */
const INSTRUMENT: Instrument = {
  view: {
    ...FULL_DISK.view,
    columnsPerDeg: FULL_DISK.view.columnsPerDeg / COARSENESS,
    linesPerDeg: FULL_DISK.view.linesPerDeg / COARSENESS,
    nadirColumn: 735.5,
    nadirLine: 1100.5,
  },
  columns: 960,
  segmentLines: FULL_DISK.segmentLines / COARSENESS,
};
/** Small enough that these segments too are several streams. */
const STREAM_BYTES = 150_000;

/** Latitude and longitude of each pixel in turn. */
const places = new LRUCache<number, Float32Array>({
  max: 10,
  memoMethod: (segment) => {
    const { view, columns, segmentLines } = INSTRUMENT;
    const pairs = new Float32Array(2 * columns * segmentLines);
    for (let at = 0; at < columns * segmentLines; at += 1) {
      const line = (segment - 1) * segmentLines + Math.floor(at / columns) + 1;
      const { lat, lon } = positionSeenAt(view, { column: (at % columns) + 1, line });
      pairs[2 * at] = lat;
      pairs[2 * at + 1] = lon;
    }
    return pairs;
  },
});

/** A packed segment that shows a field of temperatures in kelvin; NaN is a faulty pixel. */
export const madeUpSegment = (
  id: SegmentId & { band?: number },
  kelvinAt: (lat: number, lon: number) => number,
): Promise<Buffer> => {
  const pairs = places.memo(id.segment);
  const counts = new Uint16Array(pairs.length / 2);
  for (let at = 0; at < counts.length; at += 1) {
    const kelvin = Number.isNaN(pairs[2 * at]) ? NaN : kelvinAt(pairs[2 * at], pairs[2 * at + 1]);
    counts[at] = roughCountOf(kelvin);
  }
  return packJoined(writeSegment({ ...id, instrument: INSTRUMENT, counts }), STREAM_BYTES);
};

/** The satellites' view of a world. */
export const himawariAgency = (world: World, has?: Holdings['has']): Agency =>
  himawariBuckets({
    has,
    file: (id) =>
      remember(['segment', world, id], () => madeUpSegment(id, cloudFieldAt(world, id.slotMs))),
  });
