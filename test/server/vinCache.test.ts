import { mkdirSync, readdirSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { cachedCut } from '../../server/src/vin/cutCache';
import { openVpic } from '../../server/src/vin/vpic';
import { scratchFolder } from '../support/server';

const root = scratchFolder();
afterAll(() => rmSync(root, { recursive: true }));

// No folder can be made under a file, not even by root.
writeFileSync(join(root, 'install'), '');
const readOnly = join(root, 'install/vpic');
const writable = join(root, 'data/vpic');

test('racing servers of a read-only install leave one whole cut, which the next reuses', async () => {
  const abandoned = join(writable, 'left-by-a-killed-server');
  mkdirSync(abandoned, { recursive: true });
  utimesSync(abandoned, 0, 0);

  const folders = [readOnly, writable];
  const [path, samePath] = await Promise.all([cachedCut(folders), cachedCut(folders)]);
  expect(samePath).toBe(path);
  expect(readdirSync(writable)).toEqual([basename(path)]);

  const vpic = openVpic(path);
  expect(vpic.makes('1HGCM82633A004352')).toEqual(['Honda']);
  vpic.close();

  const { ino } = statSync(path);
  expect(statSync(await cachedCut(folders)).ino).toBe(ino);
});

test('with nowhere to write, the error names the folders', async () => {
  await expect(cachedCut([readOnly])).rejects.toThrow(readOnly);
});
