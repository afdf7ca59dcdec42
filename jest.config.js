// The server and its libraries are ES modules, so its tests run as such, with only types stripped.
const inNode = folder => ({
  displayName: folder,
  roots: [`<rootDir>/test/${folder}`],
  testEnvironment: 'node',
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': ['babel-jest', { configFile: false, presets: ['@babel/preset-typescript'] }],
  },
});

// These packages publish JSX, TypeScript or ES modules for React Native.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-array',
  'immer',
  'react-redux',
];

const createNativeProject = platform => ({
  displayName: platform,
  preset: 'react-native',
  roots: ['<rootDir>/test/native'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  runtime: '<rootDir>/test/support/native/runtime.cjs',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
});

module.exports = {
  globalSetup: '<rootDir>/test/support/buildVpic.cjs',
  testTimeout: 120_000,
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    inNode('contract'),
    inNode('server'),
    inNode('services'),
    createNativeProject('android'),
    createNativeProject('ios'),
    {
      ...inNode('browser'),
      globalSetup: '<rootDir>/test/support/buildWeb.cjs',
      setupFilesAfterEnv: ['<rootDir>/test/support/retryOnce.cjs'],
    },
  ],
};
