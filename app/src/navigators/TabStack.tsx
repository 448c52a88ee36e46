import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenBoundary } from '@/components/common/ScreenBoundary';
import { AboutScreen } from '@/screens/AboutScreen';
import { CycloneScreen } from '@/screens/CycloneScreen';
import { ForecastScreen } from '@/screens/ForecastScreen';
import { HazardsScreen } from '@/screens/HazardsScreen';
import { MapScreen } from '@/screens/MapScreen';
import { MenuScreen } from '@/screens/MenuScreen';
import { NewsItemScreen } from '@/screens/NewsItemScreen';
import { NewsScreen } from '@/screens/NewsScreen';
import { SavedPlacesScreen } from '@/screens/SavedPlacesScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { SensorScreen } from '@/screens/SensorScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import { type ScreenProps, type StackParams, type Tab, TABS } from './routes';

const Stack = createStackNavigator<StackParams>();

const SCREENS: { [Name in keyof StackParams]: ComponentType<ScreenProps<Name>> } = {
  Map: MapScreen,
  Forecast: ForecastScreen,
  Hazards: HazardsScreen,
  Menu: MenuScreen,
  Search: SearchScreen,
  Cyclone: CycloneScreen,
  Sensor: SensorScreen,
  News: NewsScreen,
  NewsItem: NewsItemScreen,
  SavedPlaces: SavedPlacesScreen,
  Settings: SettingsScreen,
  About: AboutScreen,
};

const DETAILS = (Object.keys(SCREENS) as (keyof StackParams)[]).filter(
  (name) => !TABS.includes(name as Tab),
);

/** Screens draw their own title bar, through `Page`. */
export const TabStack = ({ tab }: { tab: Tab }): ReactElement => {
  const { t } = useTranslation();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: styles.card }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      {[tab, ...DETAILS].map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          component={SCREENS[name] as ComponentType}
          options={{ title: t(`screen.${name}`) }}
        />
      ))}
    </Stack.Navigator>
  );
};

const styles = StyleSheet.create({ card: { flex: 1 } });
