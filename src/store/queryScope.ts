import type { UnknownAction } from '@reduxjs/toolkit';
import type { SubscriptionOptions } from '@reduxjs/toolkit/query';
import { MINUTE } from '@sikka/contract/time';
import { selectOnline } from './online';
import type { State, Store } from './store';

/** Refetching a scrolled list costs a request a page, and can move the rows that the user left. */
const SCROLLED_LIST_MAX_AGE = 5 * MINUTE;

/** What dispatching a query returns. */
interface Subscription {
  queryCacheKey: string;
  subscriptionOptions?: SubscriptionOptions;
  isSubscribed(): boolean;
  refetch(): unknown;
}

const isSubscription = (result: unknown): result is Subscription =>
  result instanceof Object && 'isSubscribed' in result;

function shouldRefetch(state: State, { queryCacheKey, subscriptionOptions }: Subscription) {
  if (!selectOnline(state) || subscriptionOptions?.refetchOnFocus === false) return false;
  const { data, fulfilledTimeStamp = 0 } = state.api.queries[queryCacheKey] ?? {};
  const pageCount = (data as { pages?: unknown[] } | undefined)?.pages?.length ?? 1;
  return pageCount <= 1 || Date.now() - fulfilledTimeStamp > SCROLLED_LIST_MAX_AGE;
}

/** A view of the store that records the queries started through it. Scopes do not nest. */
export function createQueryScope(parent: Store & { root?: Store }) {
  const root = parent.root ?? parent;
  let subscriptions: Subscription[] = [];
  const getActiveSubscriptions = () => subscriptions.filter(each => each.isSubscribed());

  function dispatch(action: UnknownAction) {
    const result = root.dispatch(action);
    if (isSubscription(result)) subscriptions = [...getActiveSubscriptions(), result];
    return result;
  }

  return {
    store: { ...root, root, dispatch: dispatch as Store['dispatch'] },
    refetchQueries() {
      for (const subscription of getActiveSubscriptions()) {
        if (shouldRefetch(root.getState(), subscription)) subscription.refetch();
      }
    },
  };
}
