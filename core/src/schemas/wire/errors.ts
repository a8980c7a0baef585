import { z } from 'zod';

/** Every error code, with the HTTP status that carries it. */
export const API_ERROR_STATUS = {
  'invalid-request': 400,
  /** A one-time link that is unknown, spent or expired. */
  'bad-link': 401,
  'wrong-credentials': 401,
  /** The token is missing, expired or revoked: refresh once, then sign in. */
  unauthorized: 401,
  'account-gone': 401,
  'registration-closed': 403,
  'not-found': 404,
  'email-taken': 409,
  'too-many-photos': 409,
  /** The mark that a sync call showed is not in the server's history. */
  'rolled-back': 409,
  'too-large': 413,
  'storage-full': 413,
  /** The server keeps what is left of its disk for rows. */
  'disk-full': 413,
  'bad-image': 415,
  'invalid-change': 422,
  'app-outdated': 426,
  'server-outdated': 426,
  'rate-limited': 429,
  'server-error': 500,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUS) as [ApiErrorCode, ...ApiErrorCode[]]),
  message: z.string(),
});
export type ApiErrorBody = z.output<typeof apiErrorSchema>;

/** An error as a client reads it: a later release of the server may give a code that is not listed here. */
export const receivedErrorSchema = apiErrorSchema.extend({ code: z.string() });

export const isKnownErrorCode = (code: string): code is ApiErrorCode => Object.hasOwn(API_ERROR_STATUS, code);

/** The first thing that is wrong, with the name of its field. */
export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
