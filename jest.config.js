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

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    inNode('contract'),
    inNode('server'),
    inNode('services'),
    { ...inNode('browser'), globalSetup: '<rootDir>/test/support/buildWeb.cjs' },
  ],
};
