import { isKnownErrorCode, receivedErrorSchema } from '@meters/core';
import axios, { type AxiosAdapter, type AxiosInstance, type AxiosResponse } from 'axios';
import { createAuthRefresh } from 'axios-auth-refresh';
import i18next from 'i18next';
import type { z } from 'zod';
import { parseJson } from '@/lib/json';
import { ApiError } from './api';

export const TIMEOUT_MS = 15_000;

const REFUSING_STATUSES = [400, 409, 413, 415, 422];

const textOf = (body: unknown): string =>
  body instanceof ArrayBuffer || ArrayBuffer.isView(body)
    ? new TextDecoder().decode(body as ArrayBuffer)
    : JSON.stringify(body);

function errorOf(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const response = axios.isAxiosError(error) ? error.response : undefined;
  // A success that still threw was cut off half-way.
  if (!response || response.status < 300) return new ApiError('unreachable');
  const retryAfterMs = Number(response.headers['retry-after']) * 1000 || 0;
  const { status } = response;
  const body = parseJson(receivedErrorSchema, textOf(response.data));
  if (body && isKnownErrorCode(body.code)) return new ApiError(body.code, body.message, retryAfterMs);
  if (body && REFUSING_STATUSES.includes(status)) return new ApiError('invalid-request', body.message);
  // A proxy answers in words of its own. Its 401 must not end a sign-in.
  const code = status === 413 ? 'too-large' : status >= 500 ? 'server-error' : 'bad-reply';
  return new ApiError(code, `HTTP ${status}`, retryAfterMs);
}

/** The time limit counts time without progress, or a photo on a slow link would be retried for ever. */
function stallLimitedAdapter(timeoutMs: number): AxiosAdapter {
  const send = axios.getAdapter(['xhr', 'http']);
  return async (config) => {
    const call = new AbortController();
    const abort = (): void => call.abort();
    const askedWaitMs = Number(config.params?.wait ?? 0) * 1000;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(abort, timeoutMs + askedWaitMs);
    }
    if (config.signal?.aborted) abort();
    config.signal?.addEventListener?.('abort', abort);
    restartTimer();
    try {
      return await send({
        ...config,
        signal: call.signal,
        onUploadProgress: restartTimer,
        onDownloadProgress: restartTimer,
      });
    } finally {
      clearTimeout(timer);
    }
  };
}

export interface Access {
  token: string;
  /** Replaces `token`. */
  refresh(): Promise<void>;
}

/** An axios client that rejects with `ApiError`. With `access`, a refused call is repeated once, after a refresh. */
export function createTransport(baseURL: string, timeoutMs: number, access?: Access): AxiosInstance {
  // The API has no cookies, and in a browser each call would first wait for one to be looked up.
  const http = axios.create({ baseURL, adapter: stallLimitedAdapter(timeoutMs), withXSRFToken: false });
  http.interceptors.request.use(
    (config) => {
      // The server writes its mail in this language.
      config.headers.set('Accept-Language', i18next.language);
      if (access) config.headers.setAuthorization(`Bearer ${access.token}`);
      return config;
    },
    null,
    // The call leaves at once, so the server works while its caller stores the last reply.
    { synchronous: true },
  );
  if (access) {
    createAuthRefresh(http, access.refresh, {
      shouldRefresh: (error) => errorOf(error).code === 'unauthorized',
      // Calls that are refused together share one refresh either way. With this on, all but the first would fail.
      deduplicateRefresh: false,
      retryInstance: http,
    });
  }
  http.interceptors.response.use(undefined, (error) => Promise.reject(errorOf(error)));
  return http;
}

export async function parsed<T>(schema: z.ZodType<T>, call: Promise<AxiosResponse>): Promise<T> {
  const { success, data } = schema.safeParse((await call).data);
  if (!success) throw new ApiError('bad-reply');
  return data;
}
