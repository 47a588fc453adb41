// For size measurement only: a bundle built with this configuration does not run.
const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../metro.config');

const lookupTablePattern = /\.generated\.json$|\/@rapideditor\/country-coder\//;

module.exports = mergeConfig(appConfig, {
  serializer: {
    processModuleFilter: ({path}) => !lookupTablePattern.test(path),
  },
});
