import type { Unsubscribe } from '../../device/types';
import type { Services } from '../../services';
import type { State, Store } from '../store';

/** Keeps the store and a service in step for as long as the app runs. */
export type Wire = (store: Store, services: Services) => Unsubscribe[];

/** Calls `react` with a selected value now, and whenever it changes. */
export function watch<Value>(
  store: Store,
  select: (state: State) => Value,
  react: (value: Value) => void,
) {
  let last = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = select(store.getState());
    if (value === last) return;
    last = value;
    react(value);
  });
  react(last);
  return unsubscribe;
}
