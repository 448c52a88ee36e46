import { useQuery } from '@tanstack/react-query';
import type * as townAreas from '@tfm/core/map/town-areas';
import type * as outlines from '@tfm/core/places/outlines';

type Outlines = typeof outlines;

/** The towns' outlines, which are part of the app but are not run, or fetched, until asked for. */
export const loadOutlines = (): Promise<Outlines> => import('@tfm/core/places/outlines');

type TownAreas = typeof townAreas;

const loadTownAreas = (): Promise<TownAreas> => import('@tfm/core/map/town-areas');

/** What draws towns, once it is `wanted` and has loaded. A browser that fails to fetch it says so. */
export const useTownAreas = (wanted: boolean): { areas?: TownAreas; failed: boolean } => {
  const { data, isError } = useQuery({
    queryKey: ['town-areas'],
    queryFn: loadTownAreas,
    enabled: wanted,
    staleTime: Infinity,
    structuralSharing: false,
    networkMode: 'always',
  });
  return { areas: data, failed: isError };
};
