import { QueryClient } from '@tanstack/react-query';

/** Holds the state of requests only. Their bodies are in the copies store, which outlives it. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
});
