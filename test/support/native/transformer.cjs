// With an empty cache, Babel alone takes over a minute for each platform.
const { createTransformer } = require('babel-jest');
const esbuild = require('esbuild');

/** Only Babel parses Flow, hoists `jest.mock` and compiles worklets. */
const NEEDS_BABEL = /@flow|jest\.mock\(|['"]react-native-reanimated['"]/;

const babel = createTransformer();

const createEsbuildOptions = path => ({
  loader: path.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
  format: 'cjs',
  jsx: 'automatic',
  sourcefile: path,
  sourcemap: true,
  sourcesContent: false,
  tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
});

module.exports = {
  getCacheKey: (source, path, options) =>
    NEEDS_BABEL.test(source)
      ? babel.getCacheKey(source, path, options)
      : esbuild.version + JSON.stringify(createEsbuildOptions(path)) + source,

  process: (source, path, options) =>
    NEEDS_BABEL.test(source)
      ? babel.process(source, path, options)
      : esbuild.transformSync(source, createEsbuildOptions(path)),
};
