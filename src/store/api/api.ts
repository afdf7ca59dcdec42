import { createApi } from '@reduxjs/toolkit/query/react';
import type { Endpoint, Input, List, Reply } from '@sikka/contract/endpoint';
import { baseQuery, type Request } from './baseQuery';

/** The cache of the server's data. Each area adds its endpoints from a file of its own. */
export const api = createApi({
  baseQuery,
  // `Ad` is one ad, by id. `AdList` is any list or count of ads.
  tagTypes: ['Ad', 'AdList'],
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});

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
