import { build } from 'esbuild';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const workers = readdirSync('src', { recursive: true }).filter(file => file.endsWith('.worker.ts'));

await build({
  entryPoints: ['main.ts', 'admin.ts', ...workers].map(file => ({
    in: `src/${file}`,
    out: basename(file, '.ts'),
  })),
  // The contract is TypeScript source, so it is the one dependency that has to be bundled.
  external: Object.keys(dependencies).filter(name => name !== '@sikka/contract'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  outdir: 'dist',
  logLevel: 'info',
});
