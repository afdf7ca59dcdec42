import type { Endpoint, Input } from '@sikka/contract/endpoint';
import { SECOND } from '@sikka/contract/time';
import { isAxiosError, type AxiosProgressEvent } from 'axios';
import type { RequestError } from './requestError';
import type { Session } from './session';
import { createSignal } from './signal';
import { createTransport } from './transport';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Renews the token that the request carries. False once that has been tried. */
    renewToken?: (() => Promise<string | undefined>) | false;
  }
}

const STALL = 45 * SECOND;
const STALLED: RequestError = { code: 'timeout', message: 'The upload stalled.' };

interface UploadOptions {
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export type Http = ReturnType<typeof createHttp>;

/** Requests as the signed-in user. A 401 renews the token and tries once more. */
export function createHttp(apiUrl: string, session: Session) {
  const { client, call } = createTransport(apiUrl);
  const updateRequired = createSignal();

  client.interceptors.request.use(config => {
    const credential = config.renewToken === undefined && session.credential();
    if (!credential) return config;
    config.headers.setAuthorization(`Bearer ${credential.accessToken}`);
    return { ...config, renewToken: credential.renew };
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (isAxiosError(error) && error.status === 426) updateRequired.emit();
    const config = isAxiosError(error) && error.status === 401 ? error.config : undefined;
    const accessToken = config?.renewToken && (await config.renewToken());
    if (!accessToken) throw error;
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    return client.request({ ...config, renewToken: false });
  });

  /** An upload may take any time, so long as it keeps moving. */
  async function upload<E extends Endpoint>(
    endpoint: E,
    input: Input<E>,
    form: FormData,
    { onProgress, signal }: UploadOptions = {},
  ) {
    const stop = new AbortController();
    const abort = () => stop.abort();
    let watchdog = setTimeout(abort, STALL);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);

    function onUploadProgress({ progress = 0 }: AxiosProgressEvent) {
      clearTimeout(watchdog);
      watchdog = setTimeout(abort, STALL);
      onProgress?.(progress);
    }

    try {
      const headers = { 'Content-Type': 'multipart/form-data' };
      return await call(endpoint, input, {
        data: form,
        headers,
        timeout: 0,
        signal: stop.signal,
        onUploadProgress,
      });
    } catch (error) {
      throw stop.signal.aborted && !signal?.aborted ? STALLED : error;
    } finally {
      clearTimeout(watchdog);
    }
  }

  return { call, upload, onUpdateRequired: updateRequired.listen };
}
