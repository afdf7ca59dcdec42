import { APP_VERSION_HEADER } from '@sikka/contract/appVersion';
import { describeRequest, type Endpoint, type Input, type Reply } from '@sikka/contract/endpoint';
import { parseReply } from '@sikka/contract/reply';
import { SECOND } from '@sikka/contract/time';
import axios, { type AxiosRequestConfig } from 'axios';
import { APP_VERSION } from './appVersion';
import { toRequestError } from './requestError';

const TIMEOUT = 10 * SECOND;

/** Calls endpoints of the contract and checks their replies. A failure is a `RequestError`. */
export function createTransport(apiUrl: string) {
  const client = axios.create({
    baseURL: apiUrl,
    headers: { [APP_VERSION_HEADER]: APP_VERSION },
    timeout: TIMEOUT,
    transitional: { clarifyTimeoutError: true },
  });

  async function call<E extends Endpoint>(
    endpoint: E,
    input: Input<E>,
    config?: AxiosRequestConfig,
  ) {
    const { url, body } = describeRequest(endpoint, input);
    try {
      const { data } = await client.request<unknown>({
        method: endpoint.method,
        url,
        data: body,
        ...config,
      });
      return (endpoint.reply && parseReply(endpoint.reply, data)) as Reply<E>;
    } catch (error) {
      throw toRequestError(error);
    }
  }

  return { client, call };
}
