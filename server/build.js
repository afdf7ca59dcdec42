import { build } from 'esbuild';
import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'node:path';
import './vpic/build.js';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const workers = readdirSync('src', { recursive: true }).filter(file =>
  /\.worker\.[jt]s$/.test(file),
);

await build({
  entryPoints: ['main.ts', 'admin.ts', ...workers].map(file => ({
    in: `src/${file}`,
    out: parse(file).name,
  })),
  // The contract is TypeScript source, so it is the one dependency that has to be bundled.
  external: Object.keys(dependencies).filter(name => name !== '@sikka/contract'),
  // The contract would otherwise use the app's tsconfig, which extends a development dependency.
  tsconfig: 'tsconfig.json',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Node keeps a source map in memory, and stack traces need only its positions.
  sourcesContent: false,
  outdir: 'dist',
  logLevel: 'info',
});
