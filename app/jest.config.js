const SHIPPED_UNCOMPILED = [
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  'supercluster',
  'kdbush',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  moduleNameMapper: { '\\.svg$': '<rootDir>/jest/svg.js' },
  transformIgnorePatterns: [`node_modules/(?!(${SHIPPED_UNCOMPILED.join('|')}))`],
  testTimeout: 60_000,
};
