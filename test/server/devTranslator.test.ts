import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const { jest } = import.meta;
const execFile = jest.fn();
jest.unstable_mockModule('node:child_process', () => ({ execFile, fork: jest.fn() }));
const { devTranslator } = await import('../../dev/translator');

const SAMPLE_PASSAGE = { text: 'السلام عليكم، كم آخر سعر؟', names: [] };

let modelsDir;
let translator;

beforeEach(() => {
  execFile.mockClear();
  jest.spyOn(console, 'log').mockReturnValue();
  delete process.env.DEV_NO_DOWNLOAD;
  modelsDir = mkdtempSync(join(tmpdir(), 'sikka-'));
  translator = devTranslator({ modelsDir });
});

afterEach(() => rmSync(modelsDir, { recursive: true }));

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
  expect(await translator.translate(SAMPLE_PASSAGE, 'en')).toMatch('final price');
  expect(execFile).not.toHaveBeenCalled();
});

test('installed models are not downloaded again', async () => {
  for (const modelName of ['ar-en', 'en-ar']) mkdirSync(join(modelsDir, modelName));
  await translator.translate({ text: '', names: [] }, 'en');
  expect(execFile).not.toHaveBeenCalled();
});
