import {
  healthSchema,
  linkOwnerSchema,
  linkSignInSchema,
  lostFilesSchema,
  signInSchema,
  uploadResponseSchema,
  type Health,
} from '@meters/core';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { ApiError, type AccountApi, type Api } from './api';
import { syncCalls } from './sync-calls';
import { createTransport, parsed, TIMEOUT_MS, type Access } from './transport';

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

const accountApi = (http: AxiosInstance): AccountApi => ({
  ...syncCalls(http, () => readHealth(http)),
  lostFiles: async () => (await parsed(lostFilesSchema, http.get('/sync/lost-files'))).ids,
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
      const access: Access = {
        token: accessToken,
        async refresh() {
          const tokens = await parsed(signInSchema, http.post('/auth/refresh', { refreshToken }));
          access.token = tokens.accessToken;
          onRefresh?.(tokens);
        },
      };
      return accountApi(createTransport(server, timeoutMs, access));
    },
  };
}
