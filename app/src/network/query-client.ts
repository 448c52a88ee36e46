import { QueryClient } from '@tanstack/react-query';

/** Holds the state of requests only. Their bodies are in the copies store, which outlives it. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
});

/** Asks again for everything that a mounted screen draws. */
export const refreshShown = (): Promise<void> =>
  queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
