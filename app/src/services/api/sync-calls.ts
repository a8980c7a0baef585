import {
  FIRST_MARK,
  FORMAT,
  FORMAT_HEADER,
  formatProblem,
  idSchema,
  pullResponseSchema,
  pushResponseSchema,
  TABLE_NAMES,
  type Health,
  type StampedRow,
} from '@meters/core';
import type { AxiosInstance } from 'axios';
import type { AxiosAuthRefreshRequestConfig } from 'axios-auth-refresh';
import { z } from 'zod';
import { isSound, isValid } from '@/stores/rows/record';
import { ApiError, type AccountApi, type Page } from './api';
import { parsed } from './transport';

/** Under the 30 s after which many proxies give up on a silent reply. */
const WAIT_SECONDS = 25;

/** The store's own check, which is quicker on thousands of rows than their whole schema. */
function isReadable(input: unknown): input is StampedRow {
  const row = Object(input) as StampedRow;
  const hasItsParts = TABLE_NAMES.includes(row.table) && isValid(idSchema, row.id) && row.fields && row.stamps;
  return Boolean(hasItsParts) && isSound(row.table, row);
}

const pageSchema = pullResponseSchema
  .required()
  .extend({ rows: z.array(z.unknown()) })
  .transform((page): Page => {
    const rows = page.rows.filter(isReadable);
    return { ...page, rows, unreadCount: page.rows.length - rows.length };
  });

const outcomeSchema = pushResponseSchema.required();

export function syncCalls(http: AxiosInstance, readHealth: () => Promise<Health>): Pick<AccountApi, 'push' | 'pull'> {
  let isFormatChecked = false;

  /** Release 1.0 ignores the header, so its format is read first, and again after a failure: it may have been replaced. */
  async function call<T>(schema: z.ZodType<T>, request: AxiosAuthRefreshRequestConfig): Promise<T> {
    if (!isFormatChecked) {
      const problem = formatProblem(FORMAT, (await readHealth()).format);
      if (problem) throw new ApiError(problem);
      isFormatChecked = true;
    }
    return parsed(schema, http({ ...request, headers: { [FORMAT_HEADER]: FORMAT } })).catch((error: unknown) => {
      isFormatChecked = false;
      throw error;
    });
  }

  return {
    push: (changes, seen = FIRST_MARK) =>
      call(outcomeSchema, { method: 'post', url: '/sync/push', data: { changes, seen } }),
    pull: (since, seen = FIRST_MARK, signal) =>
      call(pageSchema, {
        url: '/sync/pull',
        params: { since, seen, wait: signal && WAIT_SECONDS },
        signal,
        // The library counts a refresh as fresh until the repeated call ends, and a device may sleep through a wait.
        skipAuthRefresh: signal !== undefined,
      }),
  };
}
