import type { SavedPlace } from '@tfm/core/places/saved-place';
import { TOWNS } from '@tfm/server/places/towns';

/** A town as the app stores it once saved. */
export const savedCity = (town = 'Marikina', sortOrder = 0): SavedPlace => {
  const { id, name, province, lat, lon } = TOWNS.find((other) => other.name === town)!;
  return {
    ...{ id, name, province, lat, lon, sortOrder },
    kind: 'city',
    customLabel: null,
    stationId: null,
    alertsOn: false,
    createdAt: '2026-11-01T00:00:00Z',
  };
};
