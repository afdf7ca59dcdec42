import type { Unsubscribe } from '../device/types';

/** Listens for several things, and gives the value of whichever settles first. */
export const firstOf = <Value>(listen: (settle: (value: Value) => void) => Unsubscribe[]) =>
  new Promise<Value>(resolve => {
    const unsubscribes = listen(value => {
      unsubscribes.forEach(unsubscribe => unsubscribe());
      resolve(value);
    });
  });
