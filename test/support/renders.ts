import { fileURLToPath } from 'node:url';

const PROBE_PATH = fileURLToPath(new URL('renderProbe.js', import.meta.url));

/** Opens the app with a hook that records React's renders. */
export async function openWithRenderProbe(browser, path, user) {
  const app = await browser.createPage({ user });
  await app.addInitScript({ path: PROBE_PATH });
  await app.goto(path);
  return app;
}

/** Returns how many of the current matches of `locator` contain a component that `action` renders. */
export async function countRerendered(locator, action) {
  const app = locator.page();
  await locator.first().waitFor();
  await app.waitUntilIdle();
  const matches = await locator.elementHandles();
  await app.evaluate(() => (globalThis.renderContainers = []));
  await action();
  return app.evaluate(elements => {
    const hasRendered = element => globalThis.renderContainers.some(node => element.contains(node));
    return elements.filter(hasRendered).length;
  }, matches);
}
