const {getDefaultConfig} = require('@react-native/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // babel.config.js inlines this value, and Metro's cache key does not cover the environment.
  cacheVersion: `ANALYSIS_SERVER_URL=${process.env.ANALYSIS_SERVER_URL ?? ''}`,
};
