import { vi } from 'vitest';

// Workers load their own copy, which this does not touch.
vi.mock('../../server/src/pagasa/markup', async (original) => ({
  ...(await original()),
  loadMarkup: () => {
    throw new Error('markup was parsed on the thread that answers requests');
  },
}));
