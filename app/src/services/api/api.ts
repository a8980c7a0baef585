import type {
  ApiErrorCode,
  Change,
  Credentials,
  Health,
  LinkOwner,
  LinkOwnerRequest,
  LinkSignIn,
  PullResponse,
  PushResponse,
  SignIn,
  SupportFields,
  Timestamp,
  UploadFields,
} from '@meters/core';
import type { Bytes, PhotoSize } from '@/lib/photos/types';

/** The server's own codes, no answer at all, or an answer that is not the server's, such as a Wi-Fi login page. */
export type FailureCode = ApiErrorCode | 'unreachable' | 'bad-reply';

/** Every call rejects with this. */
export class ApiError extends Error {
  readonly code: FailureCode;
  readonly retryAfterMs: number;

  constructor(code: FailureCode, message: string = code, retryAfterMs = 0) {
    super(message);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export const failedWith = (error: unknown, ...codes: FailureCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

/** The server turned down this one item, so others may still pass. */
export const isRefusal = (error: unknown): error is ApiError =>
  failedWith(
    error,
    'invalid-request',
    'invalid-change',
    'too-large',
    'storage-full',
    'disk-full',
    'too-many-photos',
    'bad-image',
  );

export type Tokens = Pick<SignIn, 'accessToken' | 'refreshToken'>;

export interface Page extends Required<PullResponse> {
  /** How many rows were left out, because this release of the app cannot read them. */
  unreadCount: number;
}

/** The calls of one signed-in account. `unauthorized` from them means that a refresh was tried and refused. */
export interface AccountApi {
  /** `seen` is the last mark that the server gave. A server that has lost it answers `rolled-back`. */
  push(changes: readonly Change[], seen?: string): Promise<Required<PushResponse>>;
  /** With a signal to end it, the pull waits a while for a change if there is none yet. */
  pull(since?: Timestamp, seen?: string, endWait?: AbortSignal): Promise<Page>;
  /** The attachments whose rows say that the server holds a file which is not on its disk. */
  lostFiles(): Promise<string[]>;
  uploadPhoto(fields: UploadFields, file: Blob): Promise<void>;
  downloadPhoto(id: string, size: PhotoSize): Promise<Bytes>;
  sendSupportMessage(fields: SupportFields, screenshot: Blob | null): Promise<void>;
  confirmOwnAddress(token: string): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** One server. */
export interface Api {
  health(): Promise<Health>;
  register(credentials: Credentials): Promise<SignIn>;
  login(credentials: Credentials): Promise<SignIn>;
  logout(refreshToken: string): Promise<void>;
  mailSignInLink(email: string): Promise<void>;
  /** Does not spend the link. */
  linkOwner(link: LinkOwnerRequest): Promise<LinkOwner>;
  loginByLink(token: string): Promise<LinkSignIn>;
  /** With no password, the account loses its password and its sign-ins. */
  confirmAddress(token: string, password?: string): Promise<void>;
  mailResetLink(email: string): Promise<void>;
  resetPassword(token: string, password: string): Promise<void>;
  account(tokens: Tokens, onRefresh?: (tokens: Tokens) => void): AccountApi;
}
