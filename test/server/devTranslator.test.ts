import childProcess from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { devTranslator } from '../../dev/translator';

const SAMPLE_PASSAGE = { text: 'السلام عليكم، كم آخر سعر؟', names: [] };

let execFile;
let modelsDir;
let translator;

beforeEach(() => {
  jest.spyOn(console, 'log').mockReturnValue();
  execFile = jest.spyOn(childProcess, 'execFile').mockReturnValue();
  syncBuiltinESMExports();
  delete process.env.DEV_NO_DOWNLOAD;
  modelsDir = mkdtempSync(join(tmpdir(), 'sikka-'));
  translator = devTranslator({ modelsDir });
});

afterEach(() => {
  console.log.mockRestore();
  execFile.mockRestore();
  syncBuiltinESMExports();
  rmSync(modelsDir, { recursive: true });
});

test('starting and listing the languages download nothing', () => {
  expect(translator.languages()).toEqual(['en', 'ar']);
  expect(execFile).not.toHaveBeenCalled();
});

test('only the first translation starts a download', async () => {
  await translator.translate(SAMPLE_PASSAGE, 'en');
  await translator.translate(SAMPLE_PASSAGE, 'en');
  expect(execFile.mock.calls.map(([, args]) => args.slice(-2))).toEqual([['fetch-models', 'ar']]);
});

test('with DEV_NO_DOWNLOAD, the stand-in translates and nothing is downloaded', async () => {
  process.env.DEV_NO_DOWNLOAD = '1';
  const { text } = await translator.translate(SAMPLE_PASSAGE, 'en');
  expect(text).toMatch('final price');
  expect(execFile).not.toHaveBeenCalled();
});

test('installed models are not downloaded again', async () => {
  for (const modelName of ['ar-en', 'en-ar']) mkdirSync(join(modelsDir, modelName));
  await translator.translate({ text: '', names: [] }, 'en');
  expect(execFile).not.toHaveBeenCalled();
});
