import { createLogger } from './core/logger';
import { smtpMailer } from './core/mailer';
import { startServer } from './server';
import { readSettings } from './settings';
import { neuralTranslator } from './translation/neuralTranslator';

// New files and directories are accessible only to their owner.
process.umask(0o077);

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

  // The listeners stay: under npm, a signal to the process group arrives twice.
  const firstSignal = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  void firstSignal.then(async signal => {
    await server.stop();
    log.info({ signal }, 'stopped');
  });
} catch (error) {
  console.error(`Sikka cannot start. ${(error as Error).message}`);
  process.exit(1);
}
