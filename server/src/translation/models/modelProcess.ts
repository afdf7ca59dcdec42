import type { TextLanguage } from '@sikka/contract/textLanguage';
import { MINUTE } from '@sikka/contract/time';
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Models } from '../translator';
import { installedLanguages, modelFolder } from './opusMt';

export interface Job {
  folder: string;
  sentences: string[];
  to: TextLanguage;
}
export type Answer = { sentences: string[] } | { error: string };

// Beside this module, both as source and built.
const WORKER = fileURLToPath(new URL(`models.worker${extname(import.meta.url)}`, import.meta.url));

/**
 * Runs the models in a process that starts on demand. Unlike a thread, a process can be ended in
 * the middle of native code, gives all its memory back, and crashes alone.
 */
export function modelProcess(
  modelsDir: string,
  { script = WORKER, jobLimitMs = 2 * MINUTE, idleMs = 15 * MINUTE } = {},
): Models {
  let running: { child: ChildProcess; ended: AbortController } | undefined;
  let timer: NodeJS.Timeout | undefined;

  function end(why: string) {
    clearTimeout(timer);
    running?.ended.abort(why);
    running?.child.kill('SIGKILL');
    running = undefined;
  }

  function endAfter(ms: number, why: string) {
    clearTimeout(timer);
    timer = setTimeout(end, ms, why).unref();
  }

  function start() {
    const child = fork(script);
    const died = (cause: unknown) =>
      running?.child === child && end(`The models' process ended: ${cause}`);
    child.on('error', died).on('exit', (code, signal) => died(signal ?? code));
    return { child, ended: new AbortController() };
  }

  return {
    languages: () => installedLanguages(modelsDir),

    async run(sentences, direction) {
      const { child, ended } = (running ??= start());
      const job: Job = { folder: modelFolder(modelsDir, direction), sentences, to: direction.to };
      endAfter(jobLimitMs, 'The model took too long.');
      child.send(job);
      const [answer] = (await once(child, 'message', { signal: ended.signal })) as [Answer];
      endAfter(idleMs, 'The models are idle.');
      if ('error' in answer) throw new Error(answer.error);
      return answer.sentences;
    },

    stop: () => end('The server is stopping.'),
  };
}
