import {
  CHANGED_FIELDS,
  FORMAT,
  FORMAT_HEADER,
  formatProblem,
  healthSchema,
  linkOwnerSchema,
  linkSignInSchema,
  pullResponseSchema,
  pushResponseSchema,
  signInSchema,
  stampedRowSchema,
  uploadResponseSchema,
  type Health,
  type StampedRow,
} from '@meters/core';
import axios, { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { ApiError, failedWith, type AccountApi, type Api, type Page } from './api';
import { createTransport, TIMEOUT_MS } from './transport';

function isReadable(row: unknown): row is StampedRow {
  const { data } = stampedRowSchema.safeParse(row);
  return data !== undefined && z.validate(CHANGED_FIELDS[data.table], data.fields);
}

const pageSchema = pullResponseSchema.extend({ rows: z.array(z.unknown()) }).transform((page): Page => {
  const rows = page.rows.filter(isReadable);
  return { ...page, rows, unreadCount: page.rows.length - rows.length };
});

async function parsed<T>(schema: z.ZodType<T>, call: Promise<AxiosResponse>): Promise<T> {
  const { success, data } = schema.safeParse((await call).data);
  if (!success) throw new ApiError('bad-reply');
  return data;
}

/** A server that cannot write still has rows to give and a support address to tell. */
const readHealth = (http: AxiosInstance): Promise<Health> =>
  parsed(healthSchema, http.get('/health', { params: { check: 'reads' } }));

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

function syncApi(http: AxiosInstance): Pick<AccountApi, 'push' | 'pull'> {
  let isFormatChecked = false;

  /** Release 1.0 ignores the header, so its format is read first, and again after a failure: it may have been replaced. */
  async function call<T>(schema: z.ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    if (!isFormatChecked) {
      const problem = formatProblem(FORMAT, (await readHealth(http)).format);
      if (problem) throw new ApiError(problem);
      isFormatChecked = true;
    }
    return parsed(schema, http({ ...request, headers: { [FORMAT_HEADER]: FORMAT } })).catch((error: unknown) => {
      isFormatChecked = false;
      throw error;
    });
  }

  return {
    push: async (changes) =>
      (await call(pushResponseSchema, { method: 'post', url: '/sync/push', data: { changes } })).refused,
    pull: (since) => call(pageSchema, { url: '/sync/pull', params: { since } }),
  };
}

const accountApi = (http: AxiosInstance): AccountApi => ({
  ...syncApi(http),
  async uploadPhoto(fields, file) {
    await parsed(uploadResponseSchema, http.post('/attachments', formOf(fields, 'file', file)));
  },
  async downloadPhoto(id, size) {
    const params = size === 'thumb' ? { size } : {};
    const { data, headers } = await http.get<ArrayBuffer>(`/attachments/${id}`, {
      params,
      responseType: 'arraybuffer',
    });
    if (!['image/jpeg', 'application/pdf'].includes(String(headers['content-type']))) throw new ApiError('bad-reply');
    return new Uint8Array(data);
  },
  sendSupportMessage: (fields, screenshot) => accepted(http.post('/support', formOf(fields, 'screenshot', screenshot))),
  confirmOwnAddress: (token) => accepted(http.post('/auth/verify', { token })),
  deleteAccount: () => accepted(http.delete('/account')),
});

export function httpApi(server: string, timeoutMs = TIMEOUT_MS): Api {
  const http = createTransport(server, timeoutMs);
  return {
    health: () => readHealth(http),
    register: (credentials) => parsed(signInSchema, http.post('/auth/register', credentials)),
    login: (credentials) => parsed(signInSchema, http.post('/auth/login', credentials)),
    logout: (refreshToken) => accepted(http.post('/auth/logout', { refreshToken })),
    mailSignInLink: (email) => accepted(http.post('/auth/magic-link', { email })),
    linkOwner: (link) => parsed(linkOwnerSchema, http.post('/auth/link-owner', link)),
    loginByLink: (token) => parsed(linkSignInSchema, http.post('/auth/magic-link/verify', { token })),
    confirmAddress: (token, password) => accepted(http.post('/auth/verify', { token, password })),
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
