import type { SavedPlace } from '@tfm/core/places/saved-place';
import type { City } from '@tfm/core/schemas/cities';
import { TOWNS } from '@tfm/server/places/towns';

/** A town as the app stores it once saved. */
export const savedTown = (
  { id, name, province, lat, lon }: Pick<City, 'id' | 'name' | 'province' | 'lat' | 'lon'>,
  sortOrder = 0,
): SavedPlace => ({
  ...{ id, name, province, lat, lon, sortOrder },
  kind: 'city',
  customLabel: null,
  stationId: null,
  alertsOn: false,
  createdAt: '2026-11-01T00:00:00Z',
});

export const savedCity = (name = 'Marikina', sortOrder = 0) =>
  savedTown(
    TOWNS.find((town) => town.name === name)!,
    sortOrder,
  );
