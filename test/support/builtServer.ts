import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

export const startScriptPath = resolve('server/start.sh');

/** Runs an operator's command from the production build, which Jest's global setup makes. */
export const runAdminCommand = (dataDir, ...args) =>
  promisify(execFile)(process.execPath, ['server/dist/admin.js', ...args], {
    env: { DATA_DIR: dataDir },
  });
