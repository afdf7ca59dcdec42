import assert from 'node:assert/strict';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { FIXTURES_DIRECTORY, URL_PLACEHOLDER } from '.';
import { createBackup } from '../../../server/src/backup/createBackup';
import { startTestServer } from '../server';
import { recordPhoneState } from './recordPhoneState';
import { seedServer } from './seedServer';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const outputDirectory = join(FIXTURES_DIRECTORY, version);
let recordedAt;
const server = await startTestServer({ now: () => recordedAt ?? Date.now() });

/** A notification's title and body are generated on each read, so a later release may reword them. */
function omitNotificationText(key, value) {
  return 'link' in this && ['title', 'body'].includes(key) ? undefined : value;
}

async function recordReplies({ users, pathsByUser }) {
  const replies = [];
  for (const [userName, paths] of Object.entries(pathsByUser)) {
    for (const path of paths) {
      const response = await users[userName].fetch('GET', path);
      assert.equal(response.status, 200, `GET ${path} as ${userName}`);
      const body = JSON.parse(await response.text(), omitNotificationText);
      replies.push({ userName, path, body });
    }
  }
  return replies;
}

async function writeJson(fileName, value) {
  const filepath = join(outputDirectory, fileName);
  const json = JSON.stringify(value).replaceAll(server.url, URL_PLACEHOLDER);
  writeFileSync(filepath, await format(json, { ...(await resolveConfig(filepath)), filepath }));
}

try {
  const seed = await seedServer(server);
  const phoneState = await recordPhoneState(server, seed);
  // Signed URLs depend on the time, so the clock stops here, and the tests set it to this value.
  recordedAt = Date.now();
  await server.jobs.runAll();

  rmSync(outputDirectory, { recursive: true, force: true });
  await createBackup(server.settings.dataDir, join(outputDirectory, 'data'));
  const { users, barredEmail } = seed;
  await writeJson('server.json', {
    recordedAt,
    users,
    barredEmail,
    replies: await recordReplies(seed),
  });
  await writeJson('phone.json', phoneState);
  console.log(`Recorded ${outputDirectory}`);
} finally {
  await server.stop();
}
