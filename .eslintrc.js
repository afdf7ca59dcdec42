const { readdirSync } = require('node:fs');
const { join } = require('node:path');

// Outermost first: a layer may import only those after it.
const appLayers = [['screens'], ['components', 'hooks'], ['store'], ['services'], ['device']];
const inSrc = folders => folders.map(folder => `./src/${folder}`);

// The server directories that others import, outermost first: each may import only those after it.
// A directory that is not listed may import all of these, and only the entry points import it.
const sharedServerDirectories = [
  ...['share', 'reviews', 'alerts', 'search', 'ads', 'accounts', 'catalogue'],
  ...['language', 'media', 'sheets', 'live', 'http', 'core'],
];

const serverZones = readdirSync(join(__dirname, 'server/src'), { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name)
  .map((directory, _index, directories) => {
    const allowed = sharedServerDirectories.slice(sharedServerDirectories.indexOf(directory) + 1);
    const forbidden = directories.filter(other => other !== directory && !allowed.includes(other));
    return {
      target: `./server/src/${directory}`,
      from: forbidden.map(other => `./server/src/${other}`),
    };
  });

const zones = [
  ...serverZones,
  ...appLayers.slice(1).map((layer, index) => ({
    target: inSrc(layer),
    from: inSrc(appLayers.slice(0, index + 1).flat()),
  })),
  { target: inSrc(appLayers.slice(0, -1).flat()), from: './src/device/native' },
  {
    target: ['./index.js', './src', './server', './contract'],
    from: ['./dev', './test', './bench'],
  },
  { target: ['./src', './contract'], from: './server' },
  { target: ['./server', './contract'], from: './src' },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  parserOptions: { ecmaVersion: 'latest' },
  settings: { 'import/ignore': ['node_modules'] },
  env: { es2022: true, node: true },
  ignorePatterns: ['out/', 'server/dist/', '!.*.js'],
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones }],
    'no-void': ['error', { allowAsStatement: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    { files: ['src/**', 'contract/**'], rules: { 'no-console': 'error' } },
    { files: ['src/**'], rules: { 'react-native/no-color-literals': 'error' } },
  ],
};
