import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { smtpMailer } from '../server/src/core/mailer';
import { randomToken } from '../server/src/core/secrets';
import type { HttpServer } from '../server/src/http/httpServer';
import { startServer } from '../server/src/server';
import { readSettings } from '../server/src/settings';
import { callAs } from './samples/callAs';
import { loadSamples } from './samples/load';
import { devTranslator } from './translator';
import { MODELS_DIR } from './translator/modelsDir';

const DATA_DIR = join(import.meta.dirname, '../.data/server');
// Written last, so that it also marks a folder whose samples loaded to the end.
const SECRET_FILE = join(DATA_DIR, 'secret');

/** The real server on its own data folder, which gets the samples on the first run. */
export async function startDevServer(httpServer: HttpServer, url: string, smtpUrl: string) {
  const isFirstRun = !existsSync(SECRET_FILE);
  if (isFirstRun) rmSync(DATA_DIR, { recursive: true, force: true });

  const settings = readSettings({
    DATA_DIR,
    MODELS_DIR,
    PUBLIC_URL: url,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Sikka <hello@sikka.example>',
    APP_SECRET: isFirstRun ? randomToken() : readFileSync(SECRET_FILE, 'utf8'),
  });
  let clockBehind = 0;
  const server = await startServer(
    {
      settings,
      log: pino({ level: 'warn' }),
      now: () => Date.now() - clockBehind,
      mailer: smtpMailer(settings),
      translator: devTranslator(settings),
    },
    httpServer,
  );

  if (isFirstRun) {
    console.log('Loading the sample ads. This happens once.');
    const backdate = (ms: number) => (clockBehind = Math.round(ms));
    await loadSamples({ ...server, backdate, call: callAs(server, url) });
    backdate(0);
    await server.jobs.runAll();
    writeFileSync(SECRET_FILE, settings.secret);
  }
  return server;
}
