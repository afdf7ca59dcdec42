import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { clientOf } from './client';
import { reservePort } from './reservePort';
import { createDataDirectory, scratchFolder, startTestServer, testEnvironment } from './server';
import { waitUntil } from './waitUntil';

/**
 * The production build in a process of its own, which can be killed and started again on the same
 * port and data. `prepare` first fills the data through a test server, and gives `prepared`.
 */
export async function startServerProcess({
  env = {},
  prepare,
  command = [process.execPath, 'server/dist/main.js'],
  stdout = 'ignore',
} = {}) {
  const dataDir = prepare ? await createDataDirectory() : scratchFolder();
  const filler = prepare && (await startTestServer({ env: { DATA_DIR: dataDir } }));
  const prepared = await prepare?.(filler);
  await filler?.stop();

  const port = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = { ...testEnvironment(url, dataDir), PORT: String(port), ...env };
  let child;
  let exited;

  async function start() {
    child = spawn(command[0], command.slice(1), {
      env: { PATH: process.env.PATH, ...settings },
      stdio: ['ignore', stdout, 'inherit'],
    });
    exited = once(child, 'exit');
    await waitUntil(() => child.exitCode !== null || fetch(`${url}/health`), 90_000);
    assert.equal(child.exitCode, null, 'The server did not start');
  }

  /** Gives the exit code. */
  async function kill(signal = 'SIGKILL') {
    child.kill(signal);
    return (await exited)[0];
  }

  await start();
  return {
    url,
    dataDir,
    prepared,
    start,
    kill,
    getPid: () => child.pid,
    /** A client for someone whom `prepare` signed in. */
    as: user => clientOf(url, user),
    async stop() {
      await kill();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
