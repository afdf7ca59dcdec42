import { execFile } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { listInstalledLanguages } from '../../server/src/translation/models/modelFiles';
import { createModelProcess } from '../../server/src/translation/models/modelProcess';
import { scratchFolder } from '../support/server';
import { waitUntil } from '../support/waitUntil';

let modelsDir, models;
beforeEach(() => {
  modelsDir = scratchFolder();
});
afterEach(() => {
  models?.stop();
  rmSync(modelsDir, { recursive: true });
});

function startModels(timeouts) {
  models = createModelProcess(modelsDir, {
    workerPath: 'test/support/modelsWorker.js',
    ...timeouts,
  });
}

function createModelDirectories(...names) {
  for (const name of names) mkdirSync(join(modelsDir, name));
}

const runJob = (command, from = 'ar') => models.run([command], { from, to: 'en' });
const getWorkerPid = async from => Number(await runJob('succeed', from));
const waitForExit = pid => waitUntil(() => expect(() => process.kill(pid, 0)).toThrow());

test('a language is offered only if both of its directions are installed', () => {
  createModelDirectories('ar-en', 'en-ar', 'ru-en', 'en-ru.partial');
  expect(listInstalledLanguages(modelsDir)).toEqual(['en', 'ar']);
});

test('sentences are prepared in the process that runs the model', async () => {
  startModels();
  const batch = { sentences: ['صبغ وكالة'], direction: { from: 'ar', to: 'en' }, names: [] };
  const [[{ source }]] = await models.prepareClauses(batch);
  expect(Number(source)).toBe(await getWorkerPid('ar'));
});

test('two models share one process', async () => {
  startModels();
  const firstPid = await getWorkerPid('ar');
  expect(await getWorkerPid('ru')).toBe(firstPid);
  expect(await getWorkerPid('ar')).toBe(firstPid);
});

test('a third model replaces the process, which bounds its memory', async () => {
  startModels();
  const firstPid = await getWorkerPid('ar');
  await getWorkerPid('ru');
  expect(await getWorkerPid('zh')).not.toBe(firstPid);
  await waitForExit(firstPid);
});

test.each(['crash', 'throw'])('the process is replaced after a job makes it %s', async command => {
  startModels();
  const firstPid = await getWorkerPid();
  await expect(runJob(command)).rejects.toThrow();
  expect(await getWorkerPid()).not.toBe(firstPid);
});

test('stop kills the process during a job', async () => {
  startModels();
  const pid = await getWorkerPid();
  const job = runJob('hang');
  models.stop();
  await expect(job).rejects.toMatchObject({ cause: 'The server is stopping.' });
  await waitForExit(pid);
});

test('a job is rejected after jobTimeoutMs', async () => {
  startModels({ jobTimeoutMs: 200 });
  await expect(runJob('hang')).rejects.toMatchObject({ cause: 'The job timed out after 200 ms.' });
});

test('the process exits after idleTimeoutMs and restarts on demand', async () => {
  startModels({ idleTimeoutMs: 20 });
  const firstPid = await getWorkerPid();
  await waitForExit(firstPid);
  expect(await getWorkerPid()).not.toBe(firstPid);
});

test('the real worker starts Bergamot and reports the path of a missing model file', async () => {
  createModelDirectories('ar-en', 'en-ar');
  const scoreRun = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/translator/check.ts'],
    { env: { MODELS_DIR: modelsDir } },
  );
  await expect(scoreRun).rejects.toThrow(join(modelsDir, 'ar-en', 'source.spm'));
});
