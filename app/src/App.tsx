import '@/assets/translations';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useTheme } from '@/assets/theme';
import { SnackHost } from '@/components/common/Snack';
import { useAlerts } from '@/hooks/alerts/use-alerts';
import { RootNavigator } from '@/navigators/RootNavigator';
import { preloadScreens } from '@/navigators/screens';
import { loadFirstCopies } from '@/network/first-copies';
import { queryClient } from '@/network/query-client';
import { whenLineIsQuiet } from '@/network/quiet-line';
import { useCyclonePrefetch } from '@/network/use-cyclone-prefetch';
import { useRefreshSchedule } from '@/network/use-refresh-schedule';
import { loadRecords } from '@/store/record';

const Running = (): ReactElement => {
  const { dark } = useTheme();
  useRefreshSchedule();
  useCyclonePrefetch();
  useAlerts();
  return (
    <>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <RootNavigator />
      <SnackHost />
    </>
  );
};

export const App = (): ReactElement => {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    void loadRecords()
      .then(loadFirstCopies)
      .then(() => setLoaded(true));
    void whenLineIsQuiet().then(preloadScreens);
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>{loaded && <Running />}</QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });
