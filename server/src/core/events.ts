import type { Events } from '../events';

export interface Listener {
  eventName: keyof Events;
  handle(event: unknown): void;
}

export const onEvent = <Name extends keyof Events>(
  eventName: Name,
  handle: (event: Events[Name]) => void,
): Listener => ({ eventName, handle });

export type EventBus = ReturnType<typeof createEventBus>;

/** Listeners run at once, inside the emitter's transaction: their writes commit with its own. */
export function createEventBus() {
  const listeners: Listener[] = [];
  return {
    listen: (listener: Listener) => listeners.push(listener),
    emit<Name extends keyof Events>(eventName: Name, event: Events[Name]) {
      for (const listener of listeners) {
        if (listener.eventName === eventName) listener.handle(event);
      }
    },
  };
}
