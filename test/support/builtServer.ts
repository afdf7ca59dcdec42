import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

export const startScriptPath = resolve('server/start.sh');

/** For a server that is killed before V8's optimising compiler could repay its cost. */
export const shortLivedServerCommand = [startScriptPath, '--no-opt'];

/** Runs an operator's command from the production build, which Jest's global setup makes. */
export const runAdminCommand = (dataDir, ...args) =>
  promisify(execFile)(process.execPath, ['server/dist/admin.js', ...args], {
    env: { DATA_DIR: dataDir },
  });
