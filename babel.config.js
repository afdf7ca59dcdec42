const path = require('node:path');

const releaseEntry = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // One file only, so that no library can copy the build machine's variables into the app.
      test: file => file === releaseEntry,
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
