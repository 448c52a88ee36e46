import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { createPlaceSearch } from '@tfm/core/places/search';
import type { CityMatch } from '@tfm/core/schemas/cities';
import { DAY_MS } from '@tfm/core/time';
import { useEffect, useMemo, useState } from 'react';

import { citiesEndpoint } from './cities';
import { request } from './request';
import { type Resource, useResource } from './resource';

const MOST_MATCHES = 20;
const TYPING_PAUSE_MS = 250;

export interface CityMatches extends Resource<CityMatch[]> {
  /** Never a guess. Null while `data` still belongs to what was typed before. */
  best: CityMatch | null;
  /** Towns found by a barangay, which only the server can do. */
  barangays: CityMatch[];
  barangayState: 'known' | 'asking' | 'unknown';
}

const useSettled = (text: string): string => {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
};

/**
 * The towns that match what is typed, best first. The kept list is searched on the device. Until
 * that list has arrived, which takes long on a weak signal, the server's matches are used.
 */
export const useCityMatches = (query: string): CityMatches => {
  const list = useResource(citiesEndpoint);
  const search = useMemo(() => list.data && createPlaceSearch(list.data), [list.data]);
  const kept = useMemo(() => search?.(query, MOST_MATCHES), [search, query]);

  const asked = useSettled(query);
  const remote = useQuery({
    queryKey: ['city-matches', asked],
    queryFn: () =>
      request(`/cities?q=${encodeURIComponent(asked)}`, (reply) => reply.json<CityMatch[]>()),
    enabled: asked !== '',
    staleTime: DAY_MS,
    placeholderData: keepPreviousData,
  });
  // Earlier matches may stay while the next are on their way, but not an earlier "none".
  const isBehind = remote.isPlaceholderData || asked !== query;
  const fetched = isBehind && !remote.data?.length ? undefined : remote.data;

  const data = kept ?? fetched?.filter(({ barangay }) => !barangay);
  const current = isBehind ? undefined : fetched;
  const unanswered = remote.isError && asked === query ? 'unknown' : 'asking';
  const failure = !data && remote.isError ? list.failure : null;
  return {
    ...list,
    data,
    best: [...(kept ?? []), ...(current ?? [])].find(({ guess }) => !guess) ?? null,
    barangays: current?.filter(({ barangay }) => barangay) ?? [],
    barangayState: current ? 'known' : unanswered,
    failure,
    loading: !data && !failure,
    refresh: async () => void (await Promise.all([list.refresh(), remote.refetch()])),
  };
};
