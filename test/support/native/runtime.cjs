const { default: Runtime } = require('jest-runtime');

// The server's tests need --experimental-vm-modules, with which Jest refuses to require ES modules.
// React Native's preset, like Metro, compiles every module to CommonJS.
module.exports = class CommonJsRuntime extends Runtime {
  unstable_shouldLoadAsEsm() {
    return false;
  }
};
