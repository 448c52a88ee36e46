jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getTimeZone: () => 'Asia/Manila',
}));
jest.mock('react-native-config', () => ({
  SERVER_URL: 'http://127.0.0.1:9',
  GOOGLE_MAPS_API_KEY: 'test-key',
}));
jest.mock('react-native-background-timer', () => ({
  setInterval: (run, ms) => global.systemTimers().setInterval(run, ms),
  clearInterval: (id) => clearInterval(id),
}));
