/**
 * Waits until the stored `slice` contains `text`. redux-persist writes asynchronously, and a test
 * restarts faster than a user can.
 */
export const waitUntilPersisted = (app, slice, text) =>
  app.waitForFunction(
    ([keyPrefix, expected]) =>
      Object.entries(globalThis.localStorage).some(
        ([key, json]) => key.startsWith(keyPrefix) && json.includes(expected),
      ),
    [`sikka.${slice}`, text],
  );
