import {
  CHANGED_FIELDS,
  healthSchema,
  linkSignInSchema,
  pullResponseSchema,
  pushResponseSchema,
  signInSchema,
  uploadResponseSchema,
} from '@meters/core';
import axios, { type AxiosAdapter, type AxiosInstance, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { ApiError, failedWith, type AccountApi, type Api } from './api';
import { createTransport, TIMEOUT_MS } from './transport';

const pageSchema = pullResponseSchema.refine(({ rows }) =>
  rows.every(({ table, fields }) => CHANGED_FIELDS[table].safeParse(fields).success),
);

async function parsed<T>(schema: z.ZodType<T>, call: Promise<AxiosResponse>): Promise<T> {
  const { success, data } = schema.safeParse((await call).data);
  if (!success) throw new ApiError('bad-reply');
  return data;
}

/** A Wi-Fi login page answers 200 to anything, and must not pass for "stored". */
async function accepted(call: Promise<AxiosResponse>): Promise<void> {
  if ((await call).status !== 204) throw new ApiError('bad-reply');
}

function formOf(fields: Record<string, string>, fileName: string, file: Blob | null): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  if (file) form.append(fileName, file);
  return form;
}

/** Adds the access token to each call. A refused call is repeated once, after a refresh that all such calls share. */
function authorize(http: AxiosInstance, accessToken: string, refresh: () => Promise<string>): AxiosInstance {
  const send = axios.getAdapter(http.defaults.adapter);
  let token = accessToken;
  let refreshing: Promise<unknown> | undefined;

  const adapter: AxiosAdapter = async (config) => {
    const attempt = (): Promise<AxiosResponse> =>
      send({ ...config, headers: config.headers.concat({ Authorization: `Bearer ${token}` }) });
    const used = token;
    try {
      return await attempt();
    } catch (error) {
      if (!failedWith(error, 'unauthorized')) throw error;
    }
    if (used === token) {
      await (refreshing ??= refresh()
        .then((fresh) => (token = fresh))
        .finally(() => (refreshing = undefined)));
    }
    return attempt();
  };
  return http.create({ adapter });
}

const accountApi = (http: AxiosInstance): AccountApi => ({
  push: async (changes) => (await parsed(pushResponseSchema, http.post('/sync/push', { changes }))).refused,
  pull: (since) => parsed(pageSchema, http.get('/sync/pull', { params: { since } })),
  async uploadPhoto(fields, file) {
    await parsed(uploadResponseSchema, http.post('/attachments', formOf(fields, 'file', file)));
  },
  async downloadPhoto(id, size) {
    const params = size === 'thumb' ? { size } : {};
    const { data, headers } = await http.get<ArrayBuffer>(`/attachments/${id}`, {
      params,
      responseType: 'arraybuffer',
    });
    if (headers['content-type'] !== 'image/jpeg') throw new ApiError('bad-reply');
    return new Uint8Array(data);
  },
  sendSupportMessage: (fields, screenshot) => accepted(http.post('/support', formOf(fields, 'screenshot', screenshot))),
  deleteAccount: () => accepted(http.delete('/account')),
});

export function httpApi(server: string, timeoutMs = TIMEOUT_MS): Api {
  const http = createTransport(server, timeoutMs);
  return {
    health: () => parsed(healthSchema, http.get('/health')),
    register: (credentials) => parsed(signInSchema, http.post('/auth/register', credentials)),
    login: (credentials) => parsed(signInSchema, http.post('/auth/login', credentials)),
    logout: (refreshToken) => accepted(http.post('/auth/logout', { refreshToken })),
    mailSignInLink: (email) => accepted(http.post('/auth/magic-link', { email })),
    loginByLink: (token) => parsed(linkSignInSchema, http.post('/auth/magic-link/verify', { token })),
    confirmAddress: (token) => accepted(http.post('/auth/verify', { token })),
    mailResetLink: (email) => accepted(http.post('/auth/reset', { email })),
    resetPassword: (token, password) => accepted(http.post('/auth/reset/confirm', { token, password })),
    account({ accessToken, refreshToken }, onRefresh) {
      async function refresh(): Promise<string> {
        const tokens = await parsed(signInSchema, http.post('/auth/refresh', { refreshToken }));
        onRefresh?.(tokens);
        return tokens.accessToken;
      }
      return accountApi(authorize(http, accessToken, refresh));
    },
  };
}
