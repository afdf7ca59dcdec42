const { expect } = require('expect');
const { fn, spyOn } = require('jest-mock');
const { default: Runtime } = require('jest-runtime');
const { register } = require('node:module');
const { pathToFileURL } = require('node:url');

process.setSourceMapsEnabled(true);
register('./moduleHooks.js', pathToFileURL(__filename));

/**
 * Imports test files with Node's own loader, so that a worker loads the server and Playwright once.
 * Jest's sandbox would load them again for every file, which takes longer than most files' tests.
 */
module.exports = class NodeRuntime extends Runtime {
  setGlobalsForRuntime(globals) {
    // The sandbox's `expect` would not recognize this realm's classes, as in `expect.any(String)`.
    Object.assign(globalThis, globals, { expect, jest: { fn, spyOn } });
  }

  unstable_importModule(path) {
    // Jest's formatter knows only the source maps of its own transforms.
    Error.prepareStackTrace = undefined;
    return import(`${pathToFileURL(path)}?testFile=${path}`);
  }
};
