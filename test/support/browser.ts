import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { chromium } from 'playwright-core';

/** The built browser app, with `/api` leading to the server. */
async function serveWeb(server) {
  const api = createProxyMiddleware({
    target: server.url,
    pathFilter: '/api',
    pathRewrite: { '^/api': '' },
  });
  const web = express()
    .use(api, express.static('out/web'))
    .use((_request, response) => response.sendFile('index.html', { root: 'out/web' }))
    .listen(0, '127.0.0.1')
    .on('upgrade', api.upgrade);
  await once(web, 'listening');
  return web;
}

/** What the app would have saved after this user signed in. */
function savedSignIn(server, { id, email }) {
  const { accessToken, refreshToken } = server.signIn(email);
  const user = JSON.stringify(server.users.toAccount(server.users.get(id)));
  return [
    { name: 'sikka.keychain', value: JSON.stringify({ accessToken, refreshToken }) },
    { name: 'sikka.account', value: JSON.stringify({ user, _persist: '{"version":1}' }) },
  ];
}

/** Chromium, ready to open the app against this server on any number of phones. */
export async function startBrowser(server) {
  const web = await serveWeb(server);
  const origin = `http://127.0.0.1:${web.address().port}`;
  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM ??
      execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim(),
    args: ['--disable-gpu', '--disable-quic'],
  });
  const errors = [];

  /** A page at phone size, with short ways to do what a user does. */
  async function open(
    path = '/',
    { user, language = 'en', dark = false, width = 390, height = 844 } = {},
  ) {
    const context = await browser.newContext({
      baseURL: origin,
      viewport: { width, height },
      locale: `${language}-AE`,
      timezoneId: 'Asia/Dubai',
      colorScheme: dark ? 'dark' : 'light',
      storageState: {
        cookies: [],
        origins: [{ origin, localStorage: user ? savedSignIn(server, user) : [] }],
      },
    });

    // Going offline leaves an open WebSocket alive, so it is passed through here and cut by hand.
    const sockets = [];
    let offline = false;
    await context.routeWebSocket(/\/ws$/, socket => {
      if (offline) return socket.close();
      sockets.push(socket, socket.connectToServer());
    });

    const page = await context.newPage();
    page.on('pageerror', error => errors.push(error.stack || String(error)));
    page.on('console', message => {
      const isRefusedRequest = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isRefusedRequest) errors.push(message.text());
    });
    await page.goto(path);

    // Screens further back in the stack stay in the document, unseen, and a sheet comes last.
    const shown = locator => locator.filter({ visible: true });
    const texts = text => shown(page.getByText(text, { exact: true }));
    const control = (name, role = 'button') =>
      shown(page.getByRole(role, { name, exact: true })).last();

    return Object.assign(page, {
      control,
      field: name => control(name, 'textbox'),
      push: (name, role) => control(name, role).click(),
      sees: text => texts(text).first().waitFor(),
      stopsSeeing: text => texts(text).first().waitFor({ state: 'detached' }),

      /** Presses a button that opens a picker, and picks these `{name, bytes, mimeType}` files. */
      async pick(name, files) {
        const [picker] = await Promise.all([page.waitForEvent('filechooser'), page.push(name)]);
        await picker.setFiles(
          files.map(({ bytes, ...file }) => ({
            mimeType: 'image/jpeg',
            buffer: Buffer.from(bytes),
            ...file,
          })),
        );
      },

      /** Starts the app again. A phone has the app's own files even when it is offline. */
      async restart(at = page.url()) {
        await context.route(
          url => url.origin === origin && !url.pathname.startsWith('/api'),
          async route => route.fulfill({ response: await route.fetch() }),
        );
        await page.goto(at);
      },

      async setOffline(value) {
        offline = value;
        await context.setOffline(value);
        if (offline) await Promise.all(sockets.splice(0).map(socket => socket.close()));
      },
    });
  }

  return {
    open,
    /** Uncaught errors and console errors, from every page. */
    errors,
    closePages: () => Promise.all(browser.contexts().map(context => context.close())),
    async stop() {
      await browser.close();
      web.close().closeAllConnections();
    },
  };
}

/** Starts a browser for a test file. Any error in a page fails the test that caused it. */
export async function browserForFile(server) {
  const browser = await startBrowser(server);
  afterEach(async () => {
    await browser.closePages();
    expect(browser.errors.splice(0)).toEqual([]);
  });
  afterAll(() => browser.stop());
  return browser;
}
