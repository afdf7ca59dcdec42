import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT = 'out/bundles';
const UNSHIPPED_FOLDERS = ['dev', 'test', 'bench', 'server'];
const BYTECODE_LIMIT_MB = 6;

// The flags of React Native's Gradle plugin, and of its Xcode script when SOURCEMAP_FILE is set.
const RELEASE_HERMES_FLAGS = ['-emit-binary', '-O', '-output-source-map'];

const hermesBuild = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const hermesc = `node_modules/react-native/sdks/hermesc/${hermesBuild}/hermesc`;

// These bundles are inspected and never installed, so a reserved address will do.
const env = { API_URL: 'https://api.sikka.example', ...process.env };
const run = (program: string, args: string[]) =>
  execFileSync(program, args, { env, stdio: ['ignore', 'ignore', 'inherit'] });

function unshippedSources(sourceMap: string) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  return sources
    .map(source => path.relative('.', source))
    .filter(source => UNSHIPPED_FOLDERS.some(folder => source.startsWith(folder + path.sep)));
}

mkdirSync(OUTPUT, { recursive: true });

for (const platform of ['android', 'ios']) {
  const stem = path.join(OUTPUT, platform);
  run('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${stem}.js`,
    `--sourcemap-output=${stem}.map`,
    `--assets-dest=${stem}`,
  ]);

  const strays = unshippedSources(`${stem}.map`);
  if (strays.length > 0) {
    throw new Error(`The ${platform} release holds files that must not ship: ${strays.join(', ')}`);
  }

  run(hermesc, [...RELEASE_HERMES_FLAGS, '-w', '-out', `${stem}.hbc`, `${stem}.js`]);
  const sizeMb = statSync(`${stem}.hbc`).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  if (sizeMb >= BYTECODE_LIMIT_MB) {
    throw new Error(`The ${platform} bytecode must be smaller than ${BYTECODE_LIMIT_MB} MB`);
  }
}
