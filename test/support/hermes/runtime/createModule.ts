const doNothing = () => {};

/** A native module with `constants` and `methods`. Every other method does nothing. */
export const createModule = (constants = {}, methods = {}) =>
  new Proxy(
    { getConstants: () => constants, ...constants, ...methods },
    {
      get: (members, name) =>
        name in members || name === '__esModule' ? members[name] : doNothing,
    },
  );
