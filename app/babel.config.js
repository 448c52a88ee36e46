const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    [
      'module-resolver',
      { alias: { '@': path.join(__dirname, 'src') }, extensions: ['.ts', '.tsx'] },
    ],
  ],
  // Metro runs import() itself, and Jest cannot.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
