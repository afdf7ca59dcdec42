import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { connect } from 'node:net';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createDrain } from '../../server/src/http/drain';
import { createHttpServer } from '../../server/src/http/httpServer';
import { startScriptPath } from '../support/builtServer';
import { startServerProcess } from '../support/process';
import { startUpload } from '../support/rawHttp';
import { waitUntil } from '../support/waitUntil';

describe('under npm start', () => {
  let server;

  beforeEach(async () => {
    server = await startServerProcess({
      command: ['npm', 'start', '--no-update-notifier', '--prefix', dirname(startScriptPath)],
      prepare: filler => filler.member(),
    });
  });

  afterEach(() => server.stop());

  /** Sends `signals` during an upload, then completes it. Returns its response and the exit code. */
  async function signalDuringUpload(signals) {
    const upload = startUpload(server, server.prepared, { purpose: 'chat' });
    await waitUntil(() => expect(readdirSync(join(server.dataDir, 'uploads'))).toHaveLength(1));
    let exited;
    for (const signal of signals) {
      exited = server.kill(signal);
      await waitUntil(() => expect(fetch(`${server.url}/health`)).rejects.toThrow());
    }
    const [response] = await once(upload.end('\r\n--boundary--\r\n'), 'response');
    return { response: response.resume(), exitCode: await exited };
  }

  test('SIGTERM lets a request finish, closes its connection and exits with 0', async () => {
    const { response, exitCode } = await signalDuringUpload(['SIGTERM']);
    expect([response.statusCode, response.headers.connection, exitCode]).toEqual([200, 'close', 0]);
  });

  test('a repeated signal does not abort a request', async () => {
    const { response } = await signalDuringUpload(['SIGTERM', 'SIGTERM']);
    expect(response.statusCode).toBe(200);
  });
});

test('a connection whose response has started is closed after it', async () => {
  const { app, http } = createHttpServer();
  const drainConnections = createDrain(http);
  const closeAllConnections = jest.spyOn(http, 'closeAllConnections');
  let drained;
  app.get('/', (_request, response) => {
    response.write('first half');
    drained = drainConnections();
    setImmediate(() => response.end('second half'));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');

  const socket = connect(http.address().port, '127.0.0.1');
  socket.write('GET / HTTP/1.1\r\nHost: localhost\r\n\r\n');

  expect(await text(socket)).toContain('second half');
  await drained;
  expect(closeAllConnections).not.toHaveBeenCalled();
});
