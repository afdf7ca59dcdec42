// These tests need the output of `npm run bundle`, so `npm test` does not include them.
module.exports = {
  ...require('./jest.operations.config'),
  displayName: 'hermes',
  roots: ['<rootDir>/test/hermes'],
};
