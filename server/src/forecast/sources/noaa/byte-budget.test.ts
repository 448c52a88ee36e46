import { setImmediate } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { byteBudget } from './byte-budget';

it('runs what fits together and what is too large alone, and frees the share of work that fails', async () => {
  const within = byteBudget(10);
  const heldAtStart: number[] = [];
  let held = 0;
  const work = (bytes: number) =>
    within(bytes, async () => {
      heldAtStart.push((held += bytes));
      await setImmediate();
      held -= bytes;
      throw new Error('failed');
    });
  await Promise.allSettled([4, 6, 25, 3].map(work));
  expect(heldAtStart).toEqual([4, 10, 25, 3]);
});
