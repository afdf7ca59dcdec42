import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { chatEndpoints } from '@sikka/contract/chat';
import { mediaEndpoints } from '@sikka/contract/media';
import { searchEndpoints } from '@sikka/contract/search';
import { execFileSync } from 'node:child_process';
import { closeSync, openSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { aPlate, photoFile, publishCar } from '../support/ads';
import { newChat, say, trySending } from '../support/chat';
import { startServerProcess } from '../support/process';
import { scratchFolder, serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const DISK_FULL = { status: 507, code: 'diskFull' };

const inProcessServer = await serverForFile({ log: pino({ level: 'silent' }) });

test('a write past SQLite’s page limit is refused until the limit is raised', async () => {
  const { connection } = inProcessServer.db;
  const seller = inProcessServer.member();
  const largeDraft = aPlate({ description: 'س'.repeat(4000) });
  await inProcessServer.jobs.runAll();
  // Removes the free pages. SQLite raises a lower `max_page_count` to the current page count.
  connection.exec('VACUUM');
  connection.pragma('max_page_count = 1');
  expect(await seller.refusal(adEndpoints.create, largeDraft)).toMatchObject(DISK_FULL);

  connection.pragma('max_page_count = 1000000');
  expect(await seller.call(adEndpoints.create, largeDraft)).toMatchObject({ status: 'draft' });
});

test('/health answers 503 only while free space is under MIN_FREE_DISK_MB', async () => {
  const statuses = [];
  for (const minFreeDiskMb of [Infinity, 0]) {
    Object.assign(inProcessServer.settings, { minFreeDiskMb });
    await inProcessServer.jobs.runAll();
    statuses.push((await fetch(`${inProcessServer.url}/health`)).status);
  }
  expect(statuses).toEqual([503, 200]);
});

test('a write with RETURNING throws when its commit fails', () => {
  const { db } = inProcessServer;
  db.run('CREATE TABLE deferred (userId TEXT REFERENCES users DEFERRABLE INITIALLY DEFERRED)');
  expect(() => db.one(`INSERT INTO deferred VALUES ('nobody') RETURNING *`)).toThrow('FOREIGN KEY');
});

// `prlimit` changes a running process's limits without root, and exists only on Linux.
const describeOnLinux = process.platform === 'linux' ? describe : describe.skip;

describeOnLinux('while a file-size limit of 0 fails every write, including the log', () => {
  let logDirectory;
  let server;
  let buyer;

  const setFileSizeLimit = bytes =>
    execFileSync('prlimit', [`--pid=${server.getPid()}`, `--fsize=${bytes}:`]);

  beforeAll(async () => {
    logDirectory = scratchFolder();
    const stdout = openSync(join(logDirectory, 'log'), 'a');
    server = await startServerProcess({ prepare: newChat, stdout });
    closeSync(stdout);
    buyer = server.as(server.prepared.buyer);
  });

  beforeEach(() => {
    setFileSizeLimit(0);
  });

  afterAll(async () => {
    await server.stop();
    rmSync(logDirectory, { recursive: true });
  });

  test('/health answers 503', () =>
    waitUntil(async () => expect((await fetch(`${server.url}/health`)).status).toBe(503)));

  test('search works', async () => {
    expect((await buyer.call(searchEndpoints.plates)).total).toBe(1);
  });

  test('an ad can be opened', async () => {
    const { id } = server.prepared.ad;
    expect(await buyer.call(adEndpoints.get, { id })).toMatchObject({ id });
  });

  test('an edit is refused and not applied', async () => {
    expect(await buyer.refusal(accountEndpoints.update, { displayName: 'Noor' })).toMatchObject(
      DISK_FULL,
    );
    expect((await buyer.call(accountEndpoints.me)).displayName).toBe('Layla Haddad');
  });

  test('an upload is refused and leaves no temporary file', async () => {
    const file = await photoFile();
    expect(await buyer.refusal(mediaEndpoints.upload, { file })).toMatchObject(DISK_FULL);
    expect(readdirSync(join(server.dataDir, 'uploads'))).toHaveLength(0);
  });

  test('a refused message is stored once when it is resent after the limit is lifted', async () => {
    const { chat } = server.prepared;
    const message = { kind: 'text', body: 'Hello', clientId: 'resent' };
    expect(await trySending(server, buyer, chat, message)).toMatchObject({ code: 'diskFull' });

    setFileSizeLimit('unlimited');
    await say(server, buyer, chat, message);
    expect((await buyer.call(chatEndpoints.messages, { id: chat.id })).items).toHaveLength(1);
  });

  test('publishing resumes after the limit is lifted', async () => {
    await expect(publishCar(buyer)).rejects.toThrow('diskFull');
    setFileSizeLimit('unlimited');
    expect(await publishCar(buyer)).toMatchObject({ status: 'active' });
  });

  test('logging resumes after the limit is lifted', async () => {
    await buyer.call(accountEndpoints.me);
    setFileSizeLimit('unlimited');
    await buyer.call(chatEndpoints.blocks);
    await waitUntil(() =>
      expect(readFileSync(join(logDirectory, 'log'), 'utf8')).toContain('/blocks'),
    );
  });
});
