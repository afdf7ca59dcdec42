const path = require('node:path');

const releaseEntry = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Only Expo's CLI tells the preset that the engine is Hermes. Without the profile, the preset
    // replaces syntax that Hermes supports, such as spread, with slower helpers.
    production: {
      presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
    },
  },
  overrides: [
    {
      // One file only, so that no library can copy the build machine's variables into the app.
      test: file => file === releaseEntry,
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
