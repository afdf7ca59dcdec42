const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const babelConfig = require('./babel.config');

const { API_URL = '' } = process.env;
const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // Metro's cache key covers neither the address, which is written into index.js, nor Babel's options.
  cacheVersion: JSON.stringify([API_URL, babelConfig]),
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
