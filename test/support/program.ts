import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts a program from the PATH. It inherits no proxy or credential from the environment. */
export async function startProgram(command, args, homeDirectory) {
  const child = spawn(command, args, {
    env: { PATH: process.env.PATH, HOME: homeDirectory },
    stdio: 'ignore',
  });
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  return {
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
