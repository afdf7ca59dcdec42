import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { modelProcess } from '../../server/src/translation/models/modelProcess';
import { waitUntil } from '../support/waitUntil';
import { scratchFolder } from '../support/server';

let folder, models;
beforeEach(() => {
  folder = scratchFolder();
});
afterEach(() => {
  models?.stop();
  rmSync(folder, { recursive: true });
});

const start = limits =>
  (models = modelProcess(folder, { script: 'test/support/modelsWorker.js', ...limits }));
const run = async order => Number(await models.run([order], { from: 'ar', to: 'en' }));
const ends = pid => waitUntil(() => expect(() => process.kill(pid, 0)).toThrow());

test('a language is offered from the moment that it has both its models', () => {
  start();
  mkdirSync(join(folder, 'opus-mt-ar-en'));
  expect(models.languages()).toEqual([]);
  mkdirSync(join(folder, 'opus-mt-en-ar'));
  expect(models.languages()).toEqual(['en', 'ar']);
});

test('one process serves every job, is replaced after a crash, and ends with the server', async () => {
  start();
  const first = await run('work');
  expect(await run('work')).toBe(first);
  await expect(run('crash')).rejects.toMatchObject({ cause: "The models' process ended: 1" });
  const second = await run('work');
  const cutShort = run('hang');
  models.stop();
  await expect(cutShort).rejects.toMatchObject({ cause: 'The server is stopping.' });
  await ends(second);
});

test('a model that hangs is ended', async () => {
  start({ jobLimitMs: 200 });
  await expect(run('hang')).rejects.toMatchObject({ cause: 'The model took too long.' });
});

test('idle models give their memory back, and load again when needed', async () => {
  start({ idleMs: 20 });
  const first = await run('work');
  await ends(first);
  expect(await run('work')).not.toBe(first);
});

describe('with a model hub that refuses', () => {
  let hub, requests;
  beforeEach(async () => {
    requests = [];
    hub = createServer((request, response) => {
      requests.push(request.url);
      response.writeHead(403).end();
    });
    await once(hub.listen(0, '127.0.0.1'), 'listening');
  });
  afterEach(() => {
    hub.close();
  });

  const failureOf = (...args) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', ...args], {
      env: {
        DATA_DIR: folder,
        MODELS_DIR: folder,
        HF_ENDPOINT: `http://127.0.0.1:${hub.address().port}`,
      },
    }).then(
      () => 'It succeeded.',
      ({ stderr }) => stderr,
    );

  test('fetch-models names the cause and installs nothing', async () => {
    expect(await failureOf('server/src/admin.ts', 'fetch-models')).toMatch(
      /Could not install Xenova\/opus-mt-ar-en: Forbidden/,
    );
    expect(await failureOf('server/src/admin.ts', 'fetch-models', 'fr')).toMatch('ar, ru, hi, zh');
    expect(readdirSync(folder)).toEqual([]);
  });

  test("the models' process never looks there for a missing file", async () => {
    for (const name of ['opus-mt-ar-en', 'opus-mt-en-ar']) mkdirSync(join(folder, name));
    expect(await failureOf('dev/translator/score.ts')).toMatch('opus-mt-ar-en/config.json');
    expect(requests).toEqual([]);
  });
});
