import { FORMAT, FORMAT_HEADER, formatProblem } from '@meters/core';
import type { MiddlewareHandler } from 'hono';
import { ApiError } from '../services/api-error';

/** Exchanges nothing with an app of another format. A call that states none is served. */
export const requireFormat: MiddlewareHandler = (c, next) => {
  const problem = formatProblem(Number(c.req.header(FORMAT_HEADER) ?? FORMAT), FORMAT);
  if (!problem) return next();
  const outdated = problem === 'app-outdated' ? 'app' : 'server';
  throw new ApiError(problem, `This server has format ${FORMAT}. Update the ${outdated}.`);
};
