import { useQuery } from '@tanstack/react-query';
import type { Dating } from '@tfm/core/freshness';
import { MINUTE_MS } from '@tfm/core/time';
import { useCallback, useEffect, useMemo } from 'react';

import { type Copy, loadCopy, useCopy } from '@/store/copies';

import { queryClient } from './query-client';
import { refreshCopy } from './refresh-copy';
import { type Failure, failureOf } from './request';

const FIRST_RETRY_MS = 3000;
const NONE: string[] = [];

/** One of the server's GET addresses. */
export interface Endpoint<Body> {
  path: string;
  /** Leaves the cache last. */
  essential?: boolean;
  /** Seldom changes: ask at most this often, instead of at every refresh. */
  freshForMs?: number;
  /** True of a body that the server is still filling in, which is asked for again soon. */
  isPartial?(body: Body): boolean;
}

export interface Resource<Body> {
  /** The last good copy, however old. */
  data: Body | undefined;
  dating: Dating | null;
  /** Sources whose part of `data` is not known to be current. */
  unreadSources: string[];
  /** There is nothing to show yet, and nothing has failed. */
  loading: boolean;
  /** Why the last request failed. `data` may be present all the same. */
  failure: Failure | null;
  refresh(): Promise<void>;
}

/** By path. react-query forgets an error while it tries again, and the screen should not. */
const lastFailures = new Map<string, Failure>();

const queryFor = <Body>({ path, essential = false, freshForMs, isPartial }: Endpoint<Body>) => ({
  queryKey: [path],
  queryFn: async () => {
    const { body } = await refreshCopy<Body>(path, essential).catch((error: unknown) => {
      lastFailures.set(path, failureOf(error));
      throw error;
    });
    return { partial: isPartial?.(body) ?? false };
  },
  staleTime: freshForMs ?? MINUTE_MS,
});

/** Refreshes a copy from outside a screen. If that fails, resolves to the copy that is held. */
export const fetchCopy = async <Body>(endpoint: Endpoint<Body>): Promise<Copy<Body> | null> => {
  await queryClient.prefetchQuery(queryFor(endpoint));
  return loadCopy<Body>(endpoint.path);
};

/** Draws on the last good copy at once, and keeps it up to date. With null, it does nothing. */
export const useResource = <Body>(endpoint: Endpoint<Body> | null): Resource<Body> => {
  const path = endpoint?.path ?? '';
  const copy = useCopy<Body>(path);
  const { errorUpdatedAt, dataUpdatedAt, refetch } = useQuery({
    ...queryFor(endpoint ?? { path }),
    enabled: endpoint !== null,
    refetchInterval: ({ state }) => {
      const worthRetrying = state.error
        ? failureOf(state.error) !== 'rejected'
        : state.data?.partial;
      const tries = state.error ? state.errorUpdateCount : state.dataUpdateCount;
      return worthRetrying ? Math.min(FIRST_RETRY_MS * 1.5 ** (tries - 1), 2 * MINUTE_MS) : false;
    },
  });

  useEffect(() => {
    if (path) void loadCopy(path);
  }, [path]);

  const refresh = useCallback(async () => {
    if (path) await refetch({ cancelRefetch: false });
  }, [path, refetch]);

  const failed = errorUpdatedAt > dataUpdatedAt && copy !== undefined;
  const failure = failed ? (lastFailures.get(path) ?? null) : null;
  return useMemo(
    () => ({
      data: copy?.body,
      dating: copy?.dating ?? null,
      unreadSources: copy?.unreadSources ?? NONE,
      loading: path !== '' && !copy && !failure,
      failure,
      refresh,
    }),
    [copy, path, failure, refresh],
  );
};
