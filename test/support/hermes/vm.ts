import { buildSync } from 'esbuild';
import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

const BUILD = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
export const HERMES_PATH = `node_modules/hermes-engine-cli/${BUILD}/hermes`;

export interface HttpRequest {
  id: number;
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export type NetworkMessage =
  | ({ type: 'request' } & HttpRequest)
  | { type: 'socketConnect'; id: number; url: string }
  | { type: 'socketSend'; id: number; data: string }
  | { type: 'socketClose'; id: number };

export type AppMessage = NetworkMessage | { type: 'error'; message: string };

type VmMessage = AppMessage | { type: 'result'; value?: string };

/** The bundle as a function, on its original line numbers, followed by the code in runtime/. */
export function buildScript(bundlePath: string) {
  const { outputFiles } = buildSync({
    entryPoints: ['test/support/hermes/runtime/index.ts'],
    bundle: true,
    write: false,
    supported: { 'async-await': false },
  });
  const bundle = readFileSync(bundlePath, 'utf8');
  // Metro's first line declares globals, which must stay outside the function.
  return `${bundle.replace('\n', 'function evaluateBundle() {\n')}\n}\n${outputFiles[0]?.text}`;
}

/** Starts the VM as a REPL, the only mode in which it reads input. */
export function startVm(onMessage: (message: AppMessage) => void) {
  const child = spawn(HERMES_PATH, ['-w', '-prompt=', '-prompt2='], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  let queue: Promise<unknown> = Promise.resolve();

  async function exchangeLines(expression: string) {
    child.stdin.write(`print(JSON.stringify({ type: 'result', value: ${expression} }))\n`);
    for (;;) {
      const { value: line, done } = await lines.next();
      if (done) throw new Error('The Hermes VM exited before it returned a result');
      // The REPL also prints the value of each expression.
      if (line === 'undefined') continue;
      if (!line.startsWith('{"type"')) throw new Error(`Unexpected Hermes output: ${line}`);
      const message: VmMessage = JSON.parse(line);
      if (message.type === 'result') return message.value ?? '';
      onMessage(message);
    }
  }

  return {
    /** Returns the value of a one-line `expression`, which runs after all earlier ones. */
    evaluate(expression: string) {
      const result = queue.then(() => exchangeLines(expression));
      queue = result;
      return result;
    },
    stop: () => queue.finally(() => child.kill()),
  };
}
