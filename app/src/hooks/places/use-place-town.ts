import { useQuery } from '@tanstack/react-query';
import type { Position } from '@tfm/core/geo/position';
import type { TownName } from '@tfm/core/places/boundaries/packed';
import { isSamePosition } from '@tfm/core/places/chosen-position';
import type { Fix } from '@tfm/core/places/fix';
import { useMemo } from 'react';

import { useForecast } from '@/network/forecast';
import { fixAt, fixRecord } from '@/store/fix';
import { loadOutlines } from '@/store/outlines';
import { useSavedPlaces } from '@/store/places';
import { useRecentSearches } from '@/store/recent-searches';

/** A position, under the name of its town. */
export interface PlaceTown extends TownName, Position {
  /** The other towns that the accuracy of the device's fix reaches, nearest first. */
  neighbours: readonly TownName[];
}

const NONE: TownName[] = [];

/** The town under which the user reached a position. */
const useRememberedTown = (
  position: Position | null,
  fix: Fix | null,
): TownName | null | undefined => {
  const isHere = (place: Position): boolean => !!position && isSamePosition(place, position);
  const saved = useSavedPlaces().find((place) => place.kind === 'city' && isHere(place));
  const searched = useRecentSearches().find(isHere);
  if (fix) return fix.town;
  if (saved?.townId === null) return null;
  if (saved?.townId) return { id: saved.townId, name: saved.name, province: saved.province ?? '' };
  return searched;
};

/**
 * The town of a position: null outside the Philippines, and undefined until it is known. It needs
 * no connection. The outlines are loaded only for a position that is new and is no town's centre.
 */
export const usePlaceTown = (position: Position | null): PlaceTown | null | undefined => {
  const { lat, lon } = position ?? {};
  const fix = fixRecord.use((last) => position && fixAt(position, last));
  const remembered = useRememberedTown(position, fix);
  const unknown = remembered === undefined ? position : null;
  const { data, loading } = useForecast(unknown);
  const outlined = useQuery({
    queryKey: ['town-at', lat, lon],
    queryFn: async () => (await loadOutlines()).townAt(unknown!),
    enabled: unknown !== null && !loading && !(data && isSamePosition(data.place, unknown)),
    staleTime: Infinity,
    networkMode: 'always',
  }).data;

  const town = [remembered, outlined, data?.place].find((found) => found !== undefined);
  const { id, name, province } = town ?? {};
  const placed = useMemo(
    () =>
      id === undefined
        ? undefined
        : ({ id, name, province, lat, lon, neighbours: fix?.neighbours ?? NONE } as PlaceTown),
    [id, name, province, lat, lon, fix],
  );
  return town === null ? null : placed;
};
