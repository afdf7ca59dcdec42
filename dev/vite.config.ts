import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const fromRoot = (path: string) => join(import.meta.dirname, '..', path);

// Libraries ship their browser halves as `.web.js`. Sikka has no such files of its own.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Reanimated needs its Babel plugin on the web too, in its own files as well as its users'. */
const worklets = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /['"](react-native-reanimated|worklet)['"]/ },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: ['react-native-reanimated/plugin'],
      });
      return { code: result?.code ?? source, map: null };
    },
  },
});

const libraries = {
  // Reanimated ships JSX in `.js` files.
  moduleTypes: { '.js': 'jsx' as const },
  // The icon package requires this only when it runs inside Expo Go.
  external: ['expo-font'],
};

export default defineConfig(({ mode }) => ({
  root: fromRoot('dev/web'),
  logLevel: 'warn',
  plugins: [react(), worklets()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  server: { fs: { allow: ['src', 'contract', 'dev', 'assets', 'node_modules'].map(fromRoot) } },
  optimizeDeps: {
    rolldownOptions: { ...libraries, resolve: { extensions }, plugins: [worklets()] },
  },
  build: {
    outDir: fromRoot('out/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { ...libraries, checks: { pluginTimings: false } },
  },
}));
