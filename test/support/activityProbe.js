// Runs in the page before the app, and tracks the work that the app has started and not finished.

/** Covers every debounce. Longer timers are polls, pings and timeouts, which are always pending. */
const MAX_TRACKED_DELAY_MS = 1000;

const { requestAnimationFrame: requestUntrackedFrame, scheduler, document } = globalThis;
const pendingTasks = new Set();

/** Returns the function that ends the task. */
function startTask(description) {
  const task = { description };
  pendingTasks.add(task);
  return () => pendingTasks.delete(task);
}

function trackUntilEvent(description, target, ...eventTypes) {
  const endTask = startTask(description);
  for (const type of eventTypes) target.addEventListener(type, endTask, { once: true });
}

function trackCallbacks(scheduleName, cancelName) {
  const { [scheduleName]: schedule, [cancelName]: cancel } = globalThis;
  const endTaskById = new Map();
  globalThis[scheduleName] = (callback, delayMs, ...rest) => {
    if (delayMs > MAX_TRACKED_DELAY_MS) return schedule(callback, delayMs, ...rest);
    const endTask = startTask(scheduleName);
    const runCallback = (...args) => {
      endTask();
      callback(...args);
    };
    const id = schedule(runCallback, delayMs, ...rest);
    endTaskById.set(id, endTask);
    return id;
  };
  globalThis[cancelName] = id => {
    endTaskById.get(id)?.();
    cancel(id);
  };
}

function observeInstances(className, onCreate) {
  globalThis[className] = class extends globalThis[className] {
    constructor(...args) {
      super(...args);
      onCreate(this);
    }
  };
}

trackCallbacks('setTimeout', 'clearTimeout');
trackCallbacks('requestAnimationFrame', 'cancelAnimationFrame');
trackCallbacks('requestIdleCallback', 'cancelIdleCallback');

observeInstances('XMLHttpRequest', request =>
  request.addEventListener('loadstart', () => trackUntilEvent('request', request, 'loadend')),
);

// The server's first frame is `ready`, on which the app refetches its chats and notifications.
observeInstances('WebSocket', socket => trackUntilEvent('handshake', socket, 'message', 'close'));

// react-native-web sets `src` at once, and renders again when the image is decoded.
observeInstances('Image', image => {
  const endTask = startTask('image');
  queueMicrotask(() => image.decode().then(endTask, endTask));
});

// React schedules its renders and effects through a channel.
observeInstances('MessageChannel', ({ port1, port2 }) => {
  const postMessage = port2.postMessage.bind(port2);
  port2.postMessage = message => {
    trackUntilEvent('render', port1, 'message');
    postMessage(message);
  };
});

/** Returns the tasks that are pending before or after one frame, whose layout can start more. */
globalThis.listPendingTasks = async () => {
  await document.fonts.ready;
  const tasksBeforeFrame = [...pendingTasks];
  await new Promise(requestUntrackedFrame);
  await scheduler.postTask(() => {});
  return [...tasksBeforeFrame, ...pendingTasks].map(({ description }) => description);
};
