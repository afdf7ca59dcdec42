import { MINUTE } from '@sikka/contract/time';
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { PreparedClause, SentenceBatch } from '../text/prepareClauses';
import type { Direction } from '../translator';
import { getModelDirectory, listInstalledLanguages } from './modelFiles';

export type Job = { modelDirectory: string; sentences: string[] } | { batch: SentenceBatch };
type ModelResult = { sentences: string[] };
type BatchResult = { clauses: PreparedClause[][] };
type JobFailure = { error: string };
export type JobResult = ModelResult | BatchResult | JobFailure;

interface Worker {
  child: ChildProcess;
  abortController: AbortController;
  loadedDirectories: Set<string>;
}

// Both directions of one language, or the two steps through English.
const MAX_LOADED_MODELS = 2;

// The worker is in this module's directory, both in the source tree and in the build.
const WORKER_PATH = fileURLToPath(
  new URL(`models.worker${extname(import.meta.url)}`, import.meta.url),
);

/**
 * Runs the models and the glossary in a child process that starts on demand. Unlike a thread, a
 * process has its own scheduling priority and releases all of its memory when it is killed.
 */
export function createModelProcess(
  modelsDir: string,
  { workerPath = WORKER_PATH, jobTimeoutMs = 2 * MINUTE, idleTimeoutMs = 15 * MINUTE } = {},
) {
  let worker: Worker | undefined;
  let killTimer: NodeJS.Timeout | undefined;

  function killWorker(reason: string) {
    clearTimeout(killTimer);
    worker?.abortController.abort(reason);
    worker?.child.kill('SIGKILL');
    worker = undefined;
  }

  function scheduleKill(delayMs: number, reason: string) {
    clearTimeout(killTimer);
    killTimer = setTimeout(killWorker, delayMs, reason).unref();
  }

  function startWorker(): Worker {
    const child = fork(workerPath);
    function handleExit(cause: unknown) {
      if (worker?.child === child) killWorker(`The model process exited: ${cause}`);
    }
    child.on('error', handleExit).on('exit', (code, signal) => handleExit(signal ?? code));
    return { child, abortController: new AbortController(), loadedDirectories: new Set() };
  }

  function getWorker(modelDirectory: string) {
    const loaded = worker?.loadedDirectories;
    // Unloading a model does not shrink WebAssembly memory, so eviction restarts the process.
    if (loaded?.size === MAX_LOADED_MODELS && !loaded.has(modelDirectory)) {
      killWorker('The process holds MAX_LOADED_MODELS.');
    }
    worker ??= startWorker();
    worker.loadedDirectories.add(modelDirectory);
    return worker;
  }

  async function runJob<Result extends object>(job: Job, direction: Direction) {
    const { child, abortController } = getWorker(getModelDirectory(modelsDir, direction));
    scheduleKill(jobTimeoutMs, `The job timed out after ${jobTimeoutMs} ms.`);
    child.send(job);
    const { signal } = abortController;
    const [result] = (await once(child, 'message', { signal })) as [Result | JobFailure];
    if ('error' in result) {
      // An exception leaves the WebAssembly instance in an undefined state.
      killWorker(result.error);
      throw new Error(result.error);
    }
    scheduleKill(idleTimeoutMs, `The model process was idle for ${idleTimeoutMs} ms.`);
    return result;
  }

  return {
    languages: () => listInstalledLanguages(modelsDir),

    /** Indexing the glossary, or matching a long ad against it, would block the server's requests. */
    async prepareClauses(batch: SentenceBatch) {
      return (await runJob<BatchResult>({ batch }, batch.direction)).clauses;
    },

    async run(sentences: string[], direction: Direction) {
      const modelDirectory = getModelDirectory(modelsDir, direction);
      return (await runJob<ModelResult>({ modelDirectory, sentences }, direction)).sentences;
    },

    stop: () => killWorker('The server is stopping.'),
  };
}
