import { HOUR, SECOND } from '@sikka/contract/time';

/** The app's timers, which a test can tell apart only by their delays. */
export const TIMERS = {
  doubleTapGuard: 400,
  autosave: SECOND,
  toast: 4 * SECOND,
  banner: 8 * SECOND,
  poll: 15 * SECOND,
};

// Only on a slow machine would a toast expire or a poll fire in a test. A banner covers the header.
const DEFAULT_DELAYS = { [TIMERS.toast]: HOUR, [TIMERS.poll]: HOUR, [TIMERS.banner]: 0 };

/** The `timerDelays` of a test that reads banners. */
export const PERMANENT_BANNERS = { [TIMERS.banner]: HOUR };

/** Runs in the page. */
function replaceDelays(newDelays) {
  const { setTimeout, XMLHttpRequest } = globalThis;
  globalThis.setTimeout = (callback, delayMs, ...args) =>
    setTimeout(callback, newDelays[delayMs] ?? delayMs, ...args);
  delete XMLHttpRequest.prototype.timeout;
}

/** Removes the timeout of requests. `timerDelays` maps values of `TIMERS` to new delays. */
export const overrideTimers = (page, timerDelays) =>
  page.addInitScript(replaceDelays, { ...DEFAULT_DELAYS, ...timerDelays });
