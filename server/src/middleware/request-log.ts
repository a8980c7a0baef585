import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from '../config/logger';

/** Logs the route's pattern and never the URL, which is the caller's text. */
export const requestLog =
  (log: Logger): MiddlewareHandler =>
  async (c, next) => {
    const start = performance.now();
    await next();
    const route = routePath(c);
    const entry = { method: c.req.method, route, status: c.res.status, ms: Math.round(performance.now() - start) };
    log[route === '/*' || route === '/health' ? 'debug' : 'info'](entry, 'Request');
  };
