// These tests need `caddy` and `litestream` on the PATH, so `npm test` does not include them.
const { projects, ...options } = require('./jest.config');

module.exports = {
  ...options,
  ...projects.find(project => project.displayName === 'server'),
  displayName: 'operations',
  roots: ['<rootDir>/test/operations'],
};
