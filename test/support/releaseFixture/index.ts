import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder, startTestServer } from '../server';

export const FIXTURES_DIRECTORY = 'test/fixtures/releases';
/** Replaces the recording server's URL in the fixture's JSON files. */
export const URL_PLACEHOLDER = '{PUBLIC_URL}';

export const listFixtureVersions = () => readdirSync(FIXTURES_DIRECTORY);

/** Starts the current server on a copy of a release's data, with the clock at the recording time. */
export async function openReleaseFixture(version) {
  const directory = join(FIXTURES_DIRECTORY, version);
  const readText = fileName => readFileSync(join(directory, fileName), 'utf8');
  const { recordedAt } = JSON.parse(readText('server.json'));

  const dataDir = scratchFolder();
  cpSync(join(directory, 'data'), dataDir, { recursive: true });
  const server = await startTestServer({ env: { DATA_DIR: dataDir }, now: () => recordedAt });

  return {
    server,
    directory,
    readJson: fileName => JSON.parse(readText(fileName).replaceAll(URL_PLACEHOLDER, server.url)),
    async close() {
      await server.stop();
      rmSync(dataDir, { recursive: true });
    },
  };
}
