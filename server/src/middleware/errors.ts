import { API_ERROR_STATUS, type ApiErrorBody } from '@meters/core';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from '../config/logger';
import { ApiError } from '../services/api-error';

export function answerErrors(log: Logger): ErrorHandler {
  const describe = (error: Error): ApiErrorBody => {
    if (error instanceof ApiError) return { code: error.code, message: error.message };
    if (error instanceof HTTPException && error.status < 500)
      return { code: 'invalid-request', message: error.message };
    log.error({ error }, 'Request failed');
    return { code: 'server-error', message: 'The server could not do this. Try again later.' };
  };
  return (error, c) => {
    const body = describe(error);
    return c.json(body, API_ERROR_STATUS[body.code]);
  };
}
