import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { selectModelFiles } from '../../server/src/translation/models/registry';
import { scratchFolder } from '../support/server';

let modelsDir, host, registry, bodiesByUrl;

beforeEach(async () => {
  modelsDir = scratchFolder();
  bodiesByUrl = new Map();
  host = createServer(({ url }, response) => {
    const body = url === '/models.json' ? JSON.stringify(registry) : bodiesByUrl.get(url);
    response.writeHead(body ? 200 : 404).end(body);
  });
  await once(host.listen(0, '127.0.0.1'), 'listening');
  registry = {
    baseUrl: `http://127.0.0.1:${host.address().port}`,
    models: {
      'ar-en': [publishModel('aren')],
      'en-ar': [publishModel('enar')],
      'zh-en': [publishModel('zhen')],
      'en-zh': [publishModel('enzh', ['srcVocab', 'trgVocab'])],
    },
  };
});

afterEach(() => {
  host.close();
  rmSync(modelsDir, { recursive: true });
});

/** Serves a gzip file whose content is its own path. */
function publishFile(path) {
  bodiesByUrl.set(`/${path}`, gzipSync(path));
  return { path };
}

/** Returns an entry in the format of Mozilla's models.json. */
function publishModel(prefix, vocabularyKeys = ['vocab']) {
  const { path } = publishFile(`${prefix}/model`);
  const uncompressedHash = createHash('sha256').update(path).digest('hex');
  const files = { model: { path, uncompressedSize: path.length, uncompressedHash } };
  for (const key of ['lexicalShortlist', ...vocabularyKeys]) {
    files[key] = publishFile(`${prefix}/${key}`);
  }
  return { architecture: 'base-memory', releaseStatus: 'Release', files };
}

function fetchModels(...languages) {
  const args = ['fetch-models', '--registry', `${registry.baseUrl}/models.json`, ...languages];
  return promisify(execFile)(process.execPath, ['server/dist/admin.js', ...args], {
    env: { DATA_DIR: modelsDir, MODELS_DIR: modelsDir },
  });
}

const readInstalledFile = path => readFileSync(join(modelsDir, path), 'utf8');

test('a download prints its progress', async () => {
  const { stdout } = await fetchModels();
  expect(stdout).toMatch('ar-en: 50% of');
});

test('the Arabic pair is installed by default', async () => {
  await fetchModels();
  expect(readdirSync(modelsDir)).toEqual(['ar-en', 'en-ar']);
  expect(readInstalledFile('ar-en/model.bin')).toBe('aren/model');
  expect(readInstalledFile('ar-en/shortlist.bin')).toBe('aren/lexicalShortlist');
  expect(readInstalledFile('ar-en/source.spm')).toBe('aren/vocab');
  expect(readInstalledFile('ar-en/target.spm')).toBe('aren/vocab');
});

test('a split vocabulary is installed as separate source and target files', async () => {
  await fetchModels('zh');
  expect(readInstalledFile('en-zh/source.spm')).toBe('enzh/srcVocab');
  expect(readInstalledFile('en-zh/target.spm')).toBe('enzh/trgVocab');
});

test('an installed model is not downloaded again', async () => {
  mkdirSync(join(modelsDir, 'ar-en'));
  const { stdout } = await fetchModels('ar');
  expect(stdout).not.toMatch('ar-en');
  expect(stdout).toMatch('en-ar: 100%');
});

test.each([
  ['a checksum mismatch', '/aren/model', gzipSync('altered'), 'aren/model has SHA-256'],
  ['a truncated file', '/aren/vocab', gzipSync('vocab').subarray(0, -4), 'unexpected end of file'],
  ['a missing file', '/aren/vocab', undefined, 'aren/vocab returned HTTP 404'],
])('%s is reported and nothing is installed', async (_, url, body, expectedMessage) => {
  bodiesByUrl.set(url, body);
  await expect(fetchModels('ar')).rejects.toThrow(expectedMessage);
  expect(readdirSync(modelsDir)).toEqual([]);
});

test('an unsupported language is rejected with the list of supported ones', async () => {
  await expect(fetchModels('fr')).rejects.toThrow('ar, ru, hi, zh');
});

test('base-memory is preferred among released architectures', () => {
  registry.models['ar-en'] = [
    { ...publishModel('desktop'), architecture: 'base', releaseStatus: 'Release Desktop' },
    { ...publishModel('android'), architecture: 'base-memory', releaseStatus: 'Release Android' },
  ];
  expect(selectModelFiles(registry, 'ar-en').model.path).toBe('android/model');
});

test.each([null, 'Nightly'])('a model with releaseStatus %s is not selected', releaseStatus => {
  registry.models['ar-en'] = [{ ...publishModel('aren'), releaseStatus }];
  expect(() => selectModelFiles(registry, 'ar-en')).toThrow('no released model for ar-en');
});
