import { createLogger } from './core/logger';
import { smtpMailer } from './core/mailer';
import { startServer } from './server';
import { readSettings } from './settings';
import { neuralTranslator } from './translation/neuralTranslator';

try {
  const settings = readSettings(process.env);
  const log = createLogger(settings);
  const server = await startServer({
    settings,
    log,
    now: Date.now,
    mailer: smtpMailer(settings),
    translator: neuralTranslator(settings.modelsDir),
  });
  log.info({ host: settings.host, port: settings.port }, 'listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await server.stop();
      log.info({ signal }, 'stopped');
    });
  }
} catch (error) {
  console.error(`Sikka cannot start. ${(error as Error).message}`);
  process.exit(1);
}
