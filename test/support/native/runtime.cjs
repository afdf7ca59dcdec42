const { default: Runtime } = require('jest-runtime');
const importInNode = require('../node/importInNode.cjs');

module.exports = class CommonJsRuntime extends Runtime {
  constructor(config, environment, ...otherArgs) {
    super(config, environment, ...otherArgs);
    environment.global.importInNode = importInNode;
  }

  // The server's tests need --experimental-vm-modules, with which Jest refuses to require ES modules.
  // React Native's preset, like Metro, compiles every module to CommonJS.
  unstable_shouldLoadAsEsm() {
    return false;
  }
};
