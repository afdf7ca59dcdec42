// A virtual clock and a seeded `Math.random` make a run depend on its commands alone.
import { reportError } from './sendToHost';

const FRAME_MS = 16;

const microtasks = [];
const timers = new Map();
let lastTimerId = 0;
let now = 0;
let randomState = 1;

function addTimer(callback, delayMs, intervalMs) {
  timers.set(++lastTimerId, { callback, dueAt: now + (delayMs || 0), intervalMs });
  return lastTimerId;
}

const removeTimer = id => timers.delete(id);

export const enqueueMicrotask = callback => microtasks.push(callback);

/** Runs `task`, and then the microtasks that it queues. */
export function runTask(task) {
  microtasks.push(task);
  while (microtasks.length > 0) {
    try {
      microtasks.shift()();
    } catch (error) {
      reportError(error);
    }
  }
}

export function runDueTimers() {
  timers.forEach((timer, id) => {
    if (timer.dueAt > now) return;
    if (timer.intervalMs === undefined) timers.delete(id);
    else timer.dueAt = now + timer.intervalMs;
    runTask(timer.callback);
  });
}

export function setClock(time) {
  now = time;
}

export const advanceFrame = () => setClock(now + FRAME_MS);

Date.now = () => now;
globalThis.Date = new Proxy(Date, {
  construct: (NativeDate, args) =>
    args.length > 0 ? new NativeDate(...args) : new NativeDate(now),
});
// The Park-Miller generator.
Math.random = () => (randomState = (randomState * 48_271) % 2_147_483_647) / 2_147_483_647;

Object.assign(globalThis, {
  setTimeout: (callback, delayMs, ...args) => addTimer(() => callback(...args), delayMs),
  setInterval: (callback, intervalMs) => addTimer(callback, intervalMs, intervalMs),
  requestAnimationFrame: callback => addTimer(() => callback(now), FRAME_MS),
  clearTimeout: removeTimer,
  clearInterval: removeTimer,
  cancelAnimationFrame: removeTimer,
  // The VM's `Promise` schedules its reactions with this.
  setImmediate: enqueueMicrotask,
});
