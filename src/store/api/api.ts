import { createApi } from '@reduxjs/toolkit/query/react';
import type { Endpoint, Input, List, Reply } from '@sikka/contract/endpoint';
import { HOUR, SECOND } from '@sikka/contract/time';
import { baseQuery, type Request } from './baseQuery';

/** The cache of the server's data. Each area adds its endpoints from a file of its own. */
export const api = createApi({
  baseQuery,
  // `Ad` is one ad, by id. `AdList` is any list or count of ads.
  tagTypes: ['Ad', 'AdList'],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Hook options for a reply that seldom changes, and is large or used by every row of a list. */
export const RARELY_CHANGING = { refetchOnMountOrArgChange: HOUR / SECOND, refetchOnFocus: false };

/** Hook options for a count that changes with no frame to announce it. */
export const POLLED = { pollingInterval: 15 * SECOND, skipPollingIfUnfocused: true };

type Argument<Fields> = keyof Fields extends never ? void : Fields;

/** The part of a query's or a mutation's definition that comes from the contract. */
export const calls = <E extends Endpoint>(endpoint: E) => ({
  query: (input: Argument<Input<E>>): Request => ({ endpoint, input: input ?? {} }),
  transformResponse: (reply: unknown) => reply as Reply<E>,
});

/** The same for an infinite query, which follows a list's `nextCursor`. */
export const pagesThrough = <E extends Endpoint>(endpoint: E) => ({
  ...calls(endpoint),
  query: (page: {
    queryArg: Argument<Omit<Input<E>, 'page' | 'after'>>;
    pageParam: string;
  }): Request => ({
    endpoint,
    input: { ...page.queryArg, after: page.pageParam || undefined },
  }),
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (last: Reply<E>) => (last as List<unknown>).nextCursor,
  },
});

/** An item whose sort key changed between two requests can be on both pages. */
export function getUniqueItems<Item extends { id: string }>(pages: List<Item>[]) {
  return [...new Map(pages.flatMap(page => page.items).map(item => [item.id, item])).values()];
}
