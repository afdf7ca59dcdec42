import getPort from 'get-port';
import { once } from 'node:events';
import { join } from 'node:path';
import { createServer as createViteServer, type Plugin } from 'vite';
import { createHttpServer } from '../server/src/http/httpServer';
import { startMailbox } from './mailbox';
import { startDevServer } from './server';

const host = process.env.DEV_HOST ?? '127.0.0.1';
const port = await getPort({ host, port: 47100 });
const serverUrl = `http://${host}:${port}`;

const mailbox = await startMailbox();
const httpServer = createHttpServer();
await once(httpServer.http.listen(port, host), 'listening');
const server = await startDevServer(httpServer, serverUrl, mailbox.url);

const mailboxRoute: Plugin = {
  name: 'mailbox',
  configureServer({ middlewares }) {
    middlewares.use('/mailbox', (_request, response) =>
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(mailbox.mails)),
    );
  },
};

const web = await createViteServer({
  configFile: join(import.meta.dirname, 'vite.config.ts'),
  plugins: [mailboxRoute],
  server: {
    host,
    proxy: { '/api': { target: serverUrl, ws: true, rewrite: path => path.slice('/api'.length) } },
  },
});
await web.listen();

const appUrl = web.resolvedUrls?.local[0] ?? web.resolvedUrls?.network[0];
console.log(`
  Sikka is running at ${appUrl}

  API      ${serverUrl}/openapi.json
  Mailbox  ${appUrl}mailbox (also beside the app, in a wide window)
`);

process.once('SIGINT', async () => {
  await Promise.all([web.close(), server.stop(), mailbox.stop()]);
  process.exit();
});
