import { setTimeout as sleep } from 'node:timers/promises';
import { createNetwork } from './network';
import { buildScript, startVm, type AppMessage } from './vm';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 16;
/** Just over the 2 seconds after which Hermes reports an unhandled rejection. */
const SETTLE_FRAME_COUNT = 130;

export interface StorageEntry {
  name: string;
  value: string;
}

interface LaunchOptions {
  platform: 'android' | 'ios';
  /** The link that starts the app. */
  initialUrl?: string;
  /** From `createSignInEntries`. Without them the user is a guest. */
  signInEntries?: StorageEntry[];
}

/** A new VM that runs `script` and then `statements` sends the same `messages`, without a server. */
export interface Recording {
  script: string;
  statements: string[];
  messages: AppMessage[];
}

/** Loads a release bundle into a new VM, whose network requests go to `serverUrl`. */
export async function loadBundle(bundlePath: string, serverUrl: string) {
  const script = buildScript(bundlePath);
  const statements: string[] = [];
  const messages: AppMessage[] = [];
  const network = createNetwork(serverUrl, (...event) => runCommand('emitEvent', ...event));
  const vm = startVm(message => {
    messages.push(message);
    if (message.type !== 'error') network.handleMessage(message);
  });

  function runCommand(...args: unknown[]): Promise<unknown> {
    const statement = `runCommand(...${JSON.stringify(args)})`;
    statements.push(`${statement};`);
    return vm.evaluate(statement);
  }

  /** The virtual clock pauses during a request, so a slow machine causes no timeout in the app. */
  async function advanceFrames(count: number) {
    for (let frame = 0; frame < count; frame++) {
      await network.waitForResponses();
      await runCommand('advanceFrame');
    }
  }

  const findTag = (label: string) => vm.evaluate(`findTagByLabel(${JSON.stringify(label)})`);

  /** Uncaught errors, unhandled rejections, and logged errors and warnings. */
  const listErrors = () => messages.flatMap(each => (each.type === 'error' ? each.message : []));

  await vm.evaluate(`globalThis.eval(${JSON.stringify(script)})`);

  return {
    recording: { script, statements, messages },
    listErrors,
    advanceFrames,
    launch: (options: LaunchOptions) =>
      runCommand('launchApp', { ...options, startTime: Date.now() }),
    readStorage: async (): Promise<StorageEntry[]> =>
      JSON.parse(await vm.evaluate('readStorage()')),
    openLink: (url: string) => runCommand('emitEvent', 'url', { url }),
    tapView: async (label: string) => runCommand('tapView', await findTag(label)),
    changeText: async (label: string, text: string) =>
      runCommand('changeText', await findTag(label), text),

    async waitForText(expectedText: string) {
      const deadline = Date.now() + TIMEOUT_MS;
      for (;;) {
        const text = await vm.evaluate('readText()');
        if (text.includes(expectedText)) return;
        if (listErrors().length > 0) throw new Error(listErrors().join('\n'));
        if (Date.now() > deadline) throw new Error(`Expected "${expectedText}" in:\n${text}`);
        await sleep(POLL_INTERVAL_MS);
        await advanceFrames(1);
      }
    },

    /** Advances the virtual clock, so that deferred work runs. */
    waitUntilSettled: () => advanceFrames(SETTLE_FRAME_COUNT),

    async close() {
      await network.waitForResponses();
      network.closeSockets();
      await vm.stop();
    },
  };
}
