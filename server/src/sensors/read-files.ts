import { townAt } from '@tfm/core/places/outlines';
import type { Sample } from '@tfm/core/sensors/kinds';
import { STATION_SITES } from '@tfm/core/sensors/station-sites';
import { isoOrNull, toIso } from '@tfm/core/time';

import type { FileReader } from '../subject';
import {
  readRainHistory,
  readRainList,
  readStreamHistory,
  readStreamList,
} from './sources/flood-system/read';
import { readPositions } from './sources/stations/positions';
import { readStationTable } from './sources/stations/read';
import { readTideRecord } from './sources/tides/read';

const printed = (samples: Sample[]): { time: string; value: number }[] =>
  samples.map(({ timeMs, value }) => ({ time: toIso(timeMs), value }));

export const sensorReaders: Record<string, FileReader> = {
  'stream-gauges': (bytes) =>
    readStreamList(bytes).map(({ stampMs, levels, ...gauge }) => ({
      ...gauge,
      time: toIso(stampMs),
      levels: printed(levels),
    })),
  'stream-history': (bytes) => printed(readStreamHistory(bytes)),
  'rain-gauges': readRainList,
  'rain-history': (bytes) => printed(readRainHistory(bytes)),
  stations: (bytes) =>
    readStationTable(bytes).map(({ timeMs, ...row }) => {
      const position = STATION_SITES.get(row.code) ?? null;
      const town = position && townAt(position);
      return {
        ...row,
        time: isoOrNull(timeMs),
        position,
        town: town && `${town.name}, ${town.province}`,
      };
    }),
  tides: (bytes) => {
    const { instrument, levels } = readTideRecord(bytes);
    return { instrument, levels: printed(levels) };
  },
  'station-positions': (bytes) =>
    [...readPositions(bytes)].map(([id, position]) => ({ id, ...position })),
};
