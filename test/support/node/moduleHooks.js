// tsx would load the app as CommonJS, with a second copy of the contract, and would add helper
// calls to the functions that Playwright sends to a page.
import { transform } from 'esbuild';
import { existsSync, readFileSync } from 'node:fs';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

const TEST_DIRECTORY_URL = new URL('../..', import.meta.url).href;
const REACT_NATIVE_STUB_URL = new URL('reactNative.ts', import.meta.url).href;

function addExtension(specifier, parentUrl) {
  const candidates = specifier.startsWith('.') ? [`${specifier}.ts`, `${specifier}/index.ts`] : [];
  return candidates.find(candidate => existsSync(new URL(candidate, parentUrl))) ?? specifier;
}

export async function resolve(specifier, { parentURL }, nextResolve) {
  if (specifier === 'react-native') return nextResolve(REACT_NATIVE_STUB_URL);

  const resolved = await nextResolve(addExtension(specifier, parentURL));
  // By inheriting the query, each test file gets its own instances of the modules in test/.
  const query = resolved.url.startsWith(TEST_DIRECTORY_URL) ? new URL(parentURL).search : '';
  return { ...resolved, url: resolved.url + query };
}

export async function load(url, _context, nextLoad) {
  const path = url.startsWith('file:') ? fileURLToPath(url) : '';
  const loader = extname(path).slice(1);
  if (!['ts', 'json'].includes(loader)) return nextLoad(url);

  const { code } = await transform(readFileSync(path), {
    loader,
    format: 'esm',
    sourcefile: path,
    sourcemap: 'inline',
    sourcesContent: false,
  });
  return { format: 'module', source: code, shortCircuit: true };
}
