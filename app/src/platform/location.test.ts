import { Platform } from 'react-native';

import { location } from './location';

jest.replaceProperty(Platform, 'OS', 'android');

test("someone who turns down Google's accuracy service is still found, unless location is off", async () => {
  global.phoneLocation.agreesToGoogle = false;
  expect(await location.read()).toEqual({ lat: 14.650731, lon: 121.102855, accuracyKm: 2 });
  global.phoneLocation.enabled = false;
  expect(await location.read()).toBe('unavailable');
});
