import { execFile, execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { scratchFolder } from './server';

/**
 * Runs the production build in a temporary mirror of `server/`, so that test files running in
 * parallel do not share `server/dist`. Call it at the top of the file.
 */
export function buildServerForFile() {
  const rootDirectory = scratchFolder();
  const serverDirectory = join(rootDirectory, 'server');
  afterAll(() => rmSync(rootDirectory, { recursive: true }));

  mkdirSync(serverDirectory);
  for (const name of ['assets', 'node_modules']) {
    symlinkSync(resolve(name), join(rootDirectory, name));
  }
  for (const name of readdirSync('server').filter(entry => entry !== 'dist')) {
    symlinkSync(resolve('server', name), join(serverDirectory, name));
  }
  execFileSync(process.execPath, ['build.js'], { cwd: serverDirectory, stdio: 'pipe' });

  return {
    startScriptPath: join(serverDirectory, 'start.sh'),
    runAdminCommand: (dataDir, ...args) =>
      promisify(execFile)(process.execPath, [join(serverDirectory, 'dist/admin.js'), ...args], {
        env: { DATA_DIR: dataDir },
      }),
  };
}
