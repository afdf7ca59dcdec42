const { randomUUID } = require('node:crypto');
const { register } = require('node:module');
const { pathToFileURL } = require('node:url');

process.setSourceMapsEnabled(true);
register('./moduleHooks.js', pathToFileURL(__filename));

/**
 * Imports a new instance of `path` with Node's own loader, so that a worker loads the server and
 * Playwright once. Jest's sandbox would load them for every file, which outlasts most files' tests.
 */
module.exports = function importInNode(path) {
  // Jest's formatter knows only the source maps of its own transforms.
  Error.prepareStackTrace = undefined;
  return import(`${pathToFileURL(path)}?instance=${randomUUID()}`);
};
