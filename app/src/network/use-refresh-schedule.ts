import type { Query } from '@tanstack/react-query';
import { MINUTE_MS } from '@tfm/core/time';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { config } from '@/config';
import { device } from '@/platform/device';
import { tick } from '@/store/clock';
import { useSetting } from '@/store/settings';

import { queryClient, refreshShown } from './query-client';
import { useIsOffline } from './request';

const TICK_MS = 20_000;

// By the clock: react-query's own `stale` filter waits on timers, which stop while a phone sleeps.
const isDue = (query: Query): boolean =>
  query.observers.some(({ options }) => query.isStaleByTime(Number(options.staleTime)));

const refreshDue = (): void =>
  void queryClient.refetchQueries({ type: 'active', predicate: isDue }, { cancelRefetch: false });

/** Refreshes what is on screen every `refreshMin`, on return to the app and on reconnecting. */
export const useRefreshSchedule = (): void => {
  const refreshMin = useSetting('refreshMin');

  useEffect(
    () =>
      device.every(refreshMin * MINUTE_MS, () => {
        // Data costs money: nothing is fetched for a screen that nobody is looking at.
        if (AppState.currentState !== 'background') refreshDue();
      }),
    [refreshMin],
  );

  useEffect(() => {
    const ticking = setInterval(tick, TICK_MS);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      tick();
      refreshDue();
    });
    const stopWatching = device.watchConnection(`${config.serverUrl}/ping`, (connected) => {
      if (!connected) useIsOffline.setState(true);
      else if (useIsOffline.getState()) void refreshShown();
    });
    return () => {
      clearInterval(ticking);
      foreground.remove();
      stopWatching();
    };
  }, []);
};
