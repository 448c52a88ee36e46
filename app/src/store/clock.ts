import { create } from 'zustand';

import { defineRecord } from './record';

/** How far a demo server's clock is ahead of real time; null while the data is live. */
export const demoOffsetRecord = defineRecord<number | null>({
  name: 'demo-clock',
  initial: null,
  quiet: true,
  salvage: (stored) => ({ value: typeof stored === 'number' ? stored : null, whole: true }),
});

export const isDemo = (): boolean => demoOffsetRecord.get() !== null;

export const useIsDemo = (): boolean => demoOffsetRecord.use((offsetMs) => offsetMs !== null);

/** The app's time, which follows a demo server's clock. Use this, never `Date.now()`, for weather. */
export const nowMs = (): number => Date.now() + (demoOffsetRecord.get() ?? 0);

/** The time as of the last tick, for screens: ages and "now" move on with no fetch. */
export const useNowMs = create(nowMs);

export const tick = (): void => useNowMs.setState(nowMs());

demoOffsetRecord.subscribe(tick);
