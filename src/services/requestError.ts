import { errorReply, type ErrorBody } from '@sikka/contract/endpoint';
import { isAxiosError } from 'axios';
import { ZodError } from 'zod';

/** Why a request failed. Plain data, so that the store can hold it. No status means no answer. */
export interface RequestError extends ErrorBody {
  status?: number;
}

export function toRequestError(error: unknown): RequestError {
  const message = String(error);
  if (error instanceof ZodError) return { code: 'badReply', message };
  if (!isAxiosError(error)) return { code: 'network', message };
  if (!error.response) return { code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network', message };

  // A proxy's error page is not one of our errors.
  const refusal = errorReply.safeParse(error.response.data).data?.error;
  return { status: error.response.status, ...(refusal ?? { code: 'serverError', message }) };
}

/** Whether the server gave no verdict, so that the same request can succeed later. */
export function isTransient(error: unknown) {
  const { code, status = 0 } = error as RequestError;
  return code === 'network' || code === 'timeout' || status === 429 || status >= 500;
}

export const hasCode = (error: unknown, code: string) =>
  (error as RequestError | undefined)?.code === code;
