// Outermost first: a layer may import only those after it.
const appLayers = [['screens'], ['components', 'hooks'], ['store'], ['services'], ['device']];
const inSrc = folders => folders.map(folder => `./src/${folder}`);

const zones = [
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
