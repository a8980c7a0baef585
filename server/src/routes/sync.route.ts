import { pullQuerySchema, pullResponseSchema, pushRequestSchema, pushResponseSchema, WIRE_LIMITS } from '@meters/core';
import { compress } from 'hono/compress';
import { limitBody } from '../middleware/limit-body';
import { requireAccount } from '../middleware/require-account';
import { requireFormat } from '../middleware/require-format';
import type { Services } from '../services';
import { BEARER, jsonBody, jsonReply, REFUSALS, type App } from './describe';

export function addSyncRoutes(app: App, { auth, sync }: Services): void {
  app.openapi(
    {
      method: 'post',
      path: '/sync/push',
      tags: ['Sync'],
      summary: 'Store changes',
      description: 'A change is `{ table, id, fields, updatedAt, deletedAt? }`, with only the fields that changed.',
      security: BEARER,
      middleware: [requireFormat, requireAccount(auth), limitBody(WIRE_LIMITS.pushBytes)],
      request: jsonBody(pushRequestSchema),
      responses: { 200: jsonReply(pushResponseSchema, 'Every change that is not listed is stored'), ...REFUSALS },
    },
    async (c) => c.json({ refused: await sync.push(c.var.userId, c.req.valid('json').changes) }, 200),
  );

  app.openapi(
    {
      method: 'get',
      path: '/sync/pull',
      tags: ['Sync'],
      summary: 'Get the rows that changed since the last `lastSyncAt`',
      security: BEARER,
      middleware: [requireFormat, requireAccount(auth), compress()],
      request: { query: pullQuerySchema },
      responses: { 200: jsonReply(pullResponseSchema, 'One page'), ...REFUSALS },
    },
    async (c) => {
      const page = await sync.pull(c.var.userId, c.req.valid('query').since);
      // The length lets `compress` pass over small pages.
      const headers = { 'Content-Type': 'application/json', 'Content-Length': String(Buffer.byteLength(page)) };
      // The page is JSON text already, which the route's types can't know.
      return c.body(page, 200, headers) as never;
    },
  );
}
