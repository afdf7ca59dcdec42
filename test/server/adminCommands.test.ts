import { copyFileSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { databasePath } from '../../server/src/core/db';
import { runAdminCommand } from '../support/builtServer';
import { scratchFolder } from '../support/server';

const RELEASED_DATABASE_PATH = databasePath('test/fixtures/releases/0.1.0/data');

const dataDir = scratchFolder();

afterAll(() => rmSync(dataDir, { recursive: true }));

describe.each([
  ['grant-moderator', 'layla@example.com'],
  ['import-catalogue', resolve('server/data/catalogue/makes.csv')],
])('%s', (command, argument) => {
  test('refuses a DATA_DIR without a database, and creates nothing', async () => {
    const mistypedDir = join(dataDir, 'mistyped');
    await expect(runAdminCommand(mistypedDir, command, argument)).rejects.toThrow('Check DATA_DIR');
    expect(existsSync(mistypedDir)).toBe(false);
  });

  test('refuses the database of an older release, and leaves it unchanged', async () => {
    copyFileSync(RELEASED_DATABASE_PATH, databasePath(dataDir));
    await expect(runAdminCommand(dataDir, command, argument)).rejects.toThrow('schema version 15');
    const bytes = readFileSync(databasePath(dataDir));
    expect(bytes.equals(readFileSync(RELEASED_DATABASE_PATH))).toBe(true);
  });
});
