/* eslint-disable no-extend-native */
// Add only what the app's Hermes has and 0.12 lacks: any other polyfill would hide a crash.

Promise.allSettled = promises =>
  Promise.all(
    Array.from(promises, promise =>
      Promise.resolve(promise).then(
        value => ({ status: 'fulfilled', value }),
        reason => ({ status: 'rejected', reason }),
      ),
    ),
  );

function getElementAt(index) {
  return this[index < 0 ? this.length + index : index];
}
Object.defineProperty(Array.prototype, 'at', { value: getElementAt });
Object.defineProperty(String.prototype, 'at', { value: getElementAt });

globalThis.Intl = {
  DateTimeFormat: function () {
    return { resolvedOptions: () => ({ locale: 'en-AE' }) };
  },
};

// Escapes and character classes are matched too, so that a parenthesis in one is not counted.
const GROUP_START = /\\.|\[(?:\\.|[^\]])*\]|\(\?<(\w+)>|\((?!\?)/g;

function createRegExpWithNamedGroups(pattern, flags) {
  const groupNames = [];
  const numberedPattern = pattern.replace(GROUP_START, (token, name) => {
    if (!token.startsWith('(')) return token;
    groupNames.push(name);
    return '(';
  });
  const regExp = new RegExp(numberedPattern, flags);
  regExp.exec = text => {
    const match = RegExp.prototype.exec.call(regExp, text);
    if (!match) return null;
    const groups = groupNames.map((name, index) => [name, match[index + 1]]);
    return Object.assign(match, { groups: Object.fromEntries(groups.filter(([name]) => name)) });
  };
  return regExp;
}

// Babel rewrites named groups in literals, but React Navigation builds its patterns at run time.
globalThis.RegExp = new Proxy(RegExp, {
  construct: (NativeRegExp, [pattern, flags]) =>
    typeof pattern === 'string' && /\(\?<\w+>/.test(pattern)
      ? createRegExpWithNamedGroups(pattern, flags)
      : new NativeRegExp(pattern, flags),
});
