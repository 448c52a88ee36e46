import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { OnceInFront } from './OnceInFront';

const Stack = createStackNavigator();
const Named = ({ route }) => <Text>{route.name}</Text>;
const drawn = (name) => screen.queryByText(name, { includeHiddenElements: true });

it('draws the screen under a link once it is gone back to, and then keeps it', async () => {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'Map' }, { name: 'Cyclone' }] }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'none' }}
        screenLayout={({ children }) => <OnceInFront>{children}</OnceInFront>}
      >
        <Stack.Screen name="Map" component={Named} />
        <Stack.Screen name="Cyclone" component={Named} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  expect(drawn('Cyclone')).not.toBeNull();
  expect(drawn('Map')).toBeNull();

  await act(async () => navigation.goBack());
  expect(drawn('Map')).not.toBeNull();

  await act(async () => navigation.navigate('Cyclone'));
  expect(drawn('Map')).not.toBeNull();
});
