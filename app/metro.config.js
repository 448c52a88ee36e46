const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);
const { assetExts, sourceExts } = defaults.resolver;

module.exports = mergeConfig(defaults, {
  watchFolders: ['core', 'node_modules'].map((dir) => path.join(__dirname, '..', dir)),
  transformer: {
    babelTransformerPath: require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: assetExts.filter((ext) => ext !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
});
