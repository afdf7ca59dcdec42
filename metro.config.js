const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { API_URL = '' } = process.env;
const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // The address is written into index.js, so a cached copy for another address must not be used.
  cacheVersion: API_URL,
  transformer: {
    getTransformOptions(entryFiles, { dev }) {
      if (!dev && !(API_URL.startsWith('https://') && URL.canParse(API_URL))) {
        throw new Error(
          `A release needs API_URL to be the server's https:// address, but it is "${API_URL}"`,
        );
      }
      return defaults.transformer.getTransformOptions();
    },
  },
});
