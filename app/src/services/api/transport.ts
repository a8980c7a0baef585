import { isKnownErrorCode, receivedErrorSchema } from '@meters/core';
import axios, { type AxiosAdapter, type AxiosInstance, type AxiosResponse } from 'axios';
import { parseJson } from '@/lib/json';
import { ApiError } from './api';

export const TIMEOUT_MS = 15_000;

const REFUSING_STATUSES = [400, 409, 413, 415, 422];

const textOf = (body: string | ArrayBuffer): string =>
  typeof body === 'string' ? body : new TextDecoder().decode(body);

function errorOf(response: AxiosResponse | undefined): ApiError {
  if (!response) return new ApiError('unreachable');
  const retryAfterMs = Number(response.headers['retry-after']) * 1000 || 0;
  const { status } = response;
  const body = parseJson(receivedErrorSchema, textOf(response.data ?? ''));
  if (body && isKnownErrorCode(body.code)) return new ApiError(body.code, body.message, retryAfterMs);
  if (body && REFUSING_STATUSES.includes(status)) return new ApiError('invalid-request', body.message);
  // A proxy answers in words of its own. Its 401 must not end a sign-in.
  const code = status === 413 ? 'too-large' : status >= 500 ? 'server-error' : 'bad-reply';
  return new ApiError(code, `HTTP ${status}`, retryAfterMs);
}

/** An axios client whose time limit counts time without progress, or a photo on a slow link would be retried for ever. */
export function createTransport(baseURL: string, timeoutMs: number): AxiosInstance {
  const send = axios.getAdapter(['xhr', 'http']);
  const adapter: AxiosAdapter = async (config) => {
    const stalled = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(() => stalled.abort(), timeoutMs);
    }
    restartTimer();
    try {
      return await send({
        ...config,
        signal: stalled.signal,
        onUploadProgress: restartTimer,
        onDownloadProgress: restartTimer,
      });
    } catch (error) {
      const response = axios.isAxiosError(error) ? error.response : undefined;
      // A success that still threw was cut off half-way.
      throw errorOf(response && response.status >= 300 ? response : undefined);
    } finally {
      clearTimeout(timer);
    }
  };
  return axios.create({ baseURL, adapter });
}
