import type { Sensor } from '@tfm/core/schemas/sensors';
import { createSensorSearch } from '@tfm/core/sensors/search';
import { useMemo } from 'react';

import { useSensors } from '@/network/sensors';

const MOST_MATCHES = 10;

/** The gauges and stations that match what is typed, from the kept lists, rivers first. */
export const useSensorMatches = (query: string): Sensor[] => {
  const stream = useSensors('stream').data;
  const tide = useSensors('tide').data;
  const rain = useSensors('rain').data;
  const weather = useSensors('weather').data;
  const search = useMemo(
    () => createSensorSearch([stream, tide, rain, weather].flatMap((list) => list ?? [])),
    [stream, tide, rain, weather],
  );
  return useMemo(() => search(query).slice(0, MOST_MATCHES), [search, query]);
};
