const { expect } = require('expect');
const { fn, spyOn } = require('jest-mock');
const { default: Runtime } = require('jest-runtime');
const importInNode = require('./importInNode.cjs');

/** Runs test files outside Jest's sandbox. */
module.exports = class NodeRuntime extends Runtime {
  setGlobalsForRuntime(globals) {
    // The sandbox's `expect` would not recognize this realm's classes, as in `expect.any(String)`.
    Object.assign(globalThis, globals, { expect, jest: { fn, spyOn } });
  }

  unstable_shouldLoadAsEsm(path) {
    return path.endsWith('.ts');
  }

  unstable_importModule(path) {
    return importInNode(path);
  }
};
