import type { Unsubscribe } from '../device/types';

/** Something that happens, and those who want to hear of it. */
export function createSignal<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => [...listeners].forEach(listener => listener(value)),
    listen(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
