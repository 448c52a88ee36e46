import type { Background } from './background.types';

/** A closed page runs nothing. */
export const background: Background = {
  define: () => undefined,
  setWanted: async () => undefined,
};
