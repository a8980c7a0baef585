import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../services/api-error';

/** Room for the text of any form, with or without an image beside it. */
export const FORM_BYTES = 64 * 1024;

export function limitBody(maxSize: number): MiddlewareHandler {
  const limit = bodyLimit({
    maxSize,
    onError() {
      throw new ApiError('too-large', `The request is larger than ${Math.round(maxSize / 1024)} KB.`);
    },
  });
  // Node reads no more than the stated length, and Hono's check would turn every body into a stream.
  return (c, next) => (Number(c.req.header('Content-Length')) <= maxSize ? next() : limit(c, next));
}
