import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../services/api-error';

/** Room for the text of any form, with or without an image beside it. */
export const FORM_BYTES = 64 * 1024;

export const limitBody = (maxSize: number): MiddlewareHandler =>
  bodyLimit({
    maxSize,
    onError() {
      throw new ApiError('too-large', `The request is larger than ${Math.round(maxSize / 1024)} KB.`);
    },
  });
