import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import { createSignInEntries, launchChromium, serveWebBuild } from '../../dev/chromium';
import { waitUntil } from './waitUntil';

const ACTIVITY_PROBE_PATH = fileURLToPath(new URL('activityProbe.js', import.meta.url));

const IGNORED_CONSOLE_ERRORS = [
  // Chromium logs every failed request, including those that a test expects.
  'Failed to load resource',
  // Playwright's proxy can relay a frame after `setOffline` has closed the socket. A send by the
  // app on a closed socket throws instead, and is reported as a page error.
  'WebSocket is already in CLOSING or CLOSED state',
];

// A test's page closes before V8's optimizing compilers and parallel collector repay their cost.
const V8_FLAGS = '--js-flags=--no-turbofan --no-maglev --single-threaded-gc';

/**
 * Runs in the page. A sheet looks stable to Playwright until its entrance starts, and would then move
 * between a click's press and release. Playwright waits while an element takes no pointer events.
 */
function blockClicksDuringSheetEntrance() {
  const styleSheet = new globalThis.CSSStyleSheet();
  styleSheet.replaceSync(
    '[role=dialog] > [style*="opacity: 0"] * { pointer-events: none !important }',
  );
  globalThis.document.adoptedStyleSheets = [styleSheet];
}

async function closeContext(context) {
  // A route handler that is still serving a font or an image would fail the test as it closes.
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await context.close();
}

/** Chromium, ready to open the app against this server on any number of phones. */
export async function startBrowser(server) {
  const web = await serveWebBuild(server.url);
  const { origin } = web;
  const browser = await launchChromium([V8_FLAGS]);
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
        origins: [{ origin, localStorage: user ? createSignInEntries(server, user.id) : [] }],
      },
    });

    // Going offline leaves an open WebSocket alive, so it is passed through here and cut by hand.
    const sockets = [];
    let offline = false;
    await context.routeWebSocket(/\/ws$/, socket => {
      if (offline) return socket.close();
      sockets.push(socket, socket.connectToServer());
    });

    // The headless shell fires no event on `navigator.connection`. Without that object, NetInfo
    // listens to the window's `online` and `offline` events.
    await context.addInitScript('delete Navigator.prototype.connection');
    await context.addInitScript(blockClicksDuringSheetEntrance);
    await context.addInitScript({ path: ACTIVITY_PROBE_PATH });

    const page = await context.newPage();
    page.on('pageerror', error => errors.push(error.stack || String(error)));
    page.on('console', message => {
      const isIgnored = IGNORED_CONSOLE_ERRORS.some(prefix => message.text().startsWith(prefix));
      if (message.type() === 'error' && !isIgnored) errors.push(message.text());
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

      /** Waits until no request, socket handshake, image, debounce, animation or render is pending. */
      waitUntilIdle: () =>
        waitUntil(async () => assert.deepEqual(await page.evaluate('listPendingTasks()'), [])),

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
        // Chromium treats a fulfilled document as public, and would block its WebSocket to loopback.
        await context.grantPermissions(['local-network-access']);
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

  const closePages = () => Promise.all(browser.contexts().map(closeContext));

  return {
    open,
    /** Uncaught errors and console errors, from every page. */
    errors,
    closePages,
    async stop() {
      await closePages();
      await browser.close();
      web.stop();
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
