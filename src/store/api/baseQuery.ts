import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { describeRequest, type Endpoint, type PageQuery } from '@sikka/contract/endpoint';
import type { Services } from '../../services';
import { hasCode, type RequestError } from '../../services/requestError';
import { isKeptOffline, replied, selectCopy } from '../offlineCopies';

export interface Request {
  endpoint: Endpoint;
  input: object;
}

/** Asks the server. With no network, it answers from the copy of an earlier reply if it has one. */
export const baseQuery: BaseQueryFn<Request, unknown, RequestError> = async (
  { endpoint, input },
  { extra, signal, dispatch, getState },
) => {
  const address = { path: endpoint.path, url: describeRequest(endpoint, input).url };
  const cursor = (input as PageQuery).after;
  const isKept = endpoint.method === 'GET' && isKeptOffline(endpoint.path);

  function keep(reply: unknown) {
    // Signing out aborts the requests under way, whose replies are not the next user's to see.
    if (isKept && !signal.aborted) dispatch(replied({ ...address, reply, cursor }));
  }

  /** Checked like a fresh reply, so that a copy from an older version is never misread. */
  const readCopy = () =>
    endpoint.reply?.safeParse(selectCopy(getState() as Parameters<typeof selectCopy>[0], address))
      .data;

  try {
    const reply: unknown = await (extra as Services).http.call(endpoint, input, { signal });
    keep(reply);
    // RTK Query takes an undefined reply for a mistake.
    return { data: reply ?? null };
  } catch (error) {
    if (hasCode(error, 'notFound')) keep(undefined);
    const data = isKept && hasCode(error, 'network') && readCopy();
    return data ? { data } : { error: error as RequestError };
  }
};
