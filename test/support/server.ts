import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { loadShippedCatalogue } from '../../server/src/catalogue/shipped';
import { databasePath, openDatabase } from '../../server/src/core/db';
import { createHttpServer } from '../../server/src/http/httpServer';
import { startServer } from '../../server/src/server';
import { readSettings } from '../../server/src/settings';
import { clientOf } from './client';

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'sikka-'));

export const testEnvironment = (url, dataDir) => ({
  DATA_DIR: dataDir,
  PUBLIC_URL: url,
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Sikka <hello@sikka.example>',
  APP_SECRET: 'a secret that only the tests ever use',
});

/** The bytes of a migrated database that holds only the shipped catalogue. */
async function buildTemplateDatabase() {
  const dataDir = scratchFolder();
  const db = await openDatabase(dataDir);
  loadShippedCatalogue(db);
  const bytes = db.connection.serialize();
  db.connection.close();
  rmSync(dataDir, { recursive: true });
  return bytes;
}

export async function createDataDirectory() {
  // A global, so that all of a worker's test files share it.
  globalThis.templateDatabase ??= await buildTemplateDatabase();
  const dataDir = scratchFolder();
  writeFileSync(databasePath(dataDir), globalThis.templateDatabase);
  return dataDir;
}

/**
 * The real server on a free port, with a clock that tests can move and a mailer that they can read.
 * `env` adds settings, and the other options replace parts. No job runs from its timer, so none can
 * race an assertion: call `jobs.runAll()`.
 */
export async function startTestServer({ env = {}, ...parts } = {}) {
  const dataDir = env.DATA_DIR ?? (await createDataDirectory());
  const { app, http } = createHttpServer();
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${http.address().port}`;
  const settings = readSettings({ ...testEnvironment(url, dataDir), ...env });
  const mails = [];
  const people = [];
  let clockAhead = 0;

  const server = await startServer(
    {
      settings,
      log: pino({ level: 'error' }),
      now: () => Date.now() + clockAhead,
      mailer: { send: async mail => mails.push(mail) },
      ...parts,
    },
    { app, http },
  ).catch(error => {
    http.close();
    throw error;
  });
  server.jobs.stopTimers();
  // The tests of an existing data directory may observe its unfinished start-up jobs.
  if (!env.DATA_DIR) await server.jobs.runAll();

  /** One more device for the user at this address. */
  function signIn(email) {
    const { id } = server.users.findOrCreate(email);
    const person = clientOf(url, { id, email, ...server.sessions.start(id) });
    people.push(person);
    return person;
  }

  return {
    ...server,
    http,
    url,
    mails,
    guest: clientOf(url),
    signIn,

    /** A client for a new user who has finished signing up. */
    member({ role = 'user', ...profile } = {}) {
      const number = people.length + 1;
      const person = signIn(`member${number}.${http.address().port}@example.com`);
      server.users.update(person.id, {
        displayName: `Member ${number}`,
        acceptTerms: true,
        ...profile,
      });
      server.db.run('UPDATE users SET role = ? WHERE id = ?', role, person.id);
      return person;
    },

    /** Moves the clock on. Clients from `member` and `signIn` get fresh tokens. */
    travel(ms) {
      clockAhead += ms;
      server.db.transaction(() => {
        for (const person of people.filter(({ id }) => server.users.find(id))) {
          Object.assign(person, server.sessions.start(person.id));
        }
      });
    },

    /** The names of all stored and half-uploaded files. */
    storedFiles: () =>
      readdirSync(settings.dataDir, { recursive: true, withFileTypes: true })
        .filter(entry => entry.isFile() && !entry.name.includes('.db'))
        .map(entry => entry.name),

    async stop() {
      const stopped = server.stop();
      http.closeAllConnections();
      await stopped;
      if (!env.DATA_DIR) rmSync(settings.dataDir, { recursive: true, force: true });
    },
  };
}

/** Starts a server that stops after the file's last test. Await it at the top of the file. */
export async function serverForFile(options) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
