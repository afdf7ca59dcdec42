import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { languageOf } from '../../src/device/portable/language';
import { uploadSize } from '../../src/device/portable/shrinking';

const read = path => readFileSync(path, 'utf8');

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [800, 600, 800, 600],
  [10_000, 1, 2048, 1],
])('a photo of %i by %i is uploaded at %i by %i', (width, height, newWidth, newHeight) => {
  expect(uploadSize({ width, height })).toEqual({ width: newWidth, height: newHeight });
});

test('only an Arabic phone starts in Arabic', () => {
  expect(['ar', 'ar-AE', 'ar_EG'].map(languageOf)).toEqual(['ar', 'ar', 'ar']);
  expect(['en-AE', 'es-AR', 'arn-CL'].map(languageOf)).toEqual(['en', 'en', 'en']);
});

test.each(['', 'http://api.sikka.example'])(
  'a release is not bundled for the server "%s"',
  API_URL => {
    const { status, stderr } = spawnSync(
      'node_modules/.bin/react-native',
      ['bundle', '--dev=false', '--entry-file=index.js', '--bundle-output=out/refused.js'],
      { env: { ...process.env, API_URL }, encoding: 'utf8' },
    );
    expect(stderr).toContain('A release needs API_URL');
    expect(status).toBe(1);
  },
);

describe('the iOS project', () => {
  const plist = read('ios/Sikka/Info.plist');

  test('registers every bundled font', () => {
    const fonts = readdirSync('assets/fonts').filter(file => file.endsWith('.ttf'));
    expect(plist.match(/(?<=fonts\/).+\.ttf/g).sort()).toEqual(fonts.sort());
  });

  test.each(['en', 'ar'])('words every permission in %s', language => {
    const permissionsIn = text => text.match(/NS\w+UsageDescription/g).sort();
    const wording = read(`ios/Sikka/${language}.lproj/InfoPlist.strings`);
    expect(permissionsIn(wording)).toEqual(permissionsIn(plist));
  });
});
