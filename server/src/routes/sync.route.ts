import type { HttpBindings } from '@hono/node-server';
import {
  FORMAT_HEADER,
  lostFilesSchema,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  WIRE_LIMITS,
} from '@meters/core';
import { compress } from 'hono/compress';
import { limitBody } from '../middleware/limit-body';
import { requireAccount } from '../middleware/require-account';
import { requireFormat } from '../middleware/require-format';
import type { Services } from '../services';
import { BEARER, jsonBody, jsonReply, REFUSALS, type App } from './describe';

export function addSyncRoutes(app: App, { auth, photos, sync }: Services): void {
  const signedIn = requireAccount(auth);

  app.openapi(
    {
      method: 'post',
      path: '/sync/push',
      tags: ['Sync'],
      summary: 'Store changes',
      description: 'A change is `{ table, id, fields, updatedAt, deletedAt? }`, with only the fields that changed.',
      security: BEARER,
      middleware: [requireFormat, signedIn, limitBody(WIRE_LIMITS.pushBytes)],
      request: jsonBody(pushRequestSchema),
      responses: { 200: jsonReply(pushResponseSchema, 'Every change that is not listed is stored'), ...REFUSALS },
    },
    async (c) => {
      const { changes, seen } = c.req.valid('json');
      const isFormatOne = c.req.header(FORMAT_HEADER) === undefined;
      return c.json(await sync.push(c.var.userId, changes, { seen, isFormatOne }), 200);
    },
  );

  app.openapi(
    {
      method: 'get',
      path: '/sync/pull',
      tags: ['Sync'],
      summary: 'Get the rows that changed since the last `lastSyncAt`',
      security: BEARER,
      middleware: [requireFormat, signedIn, compress()],
      request: { query: pullQuerySchema },
      responses: { 200: jsonReply(pullResponseSchema, 'One page'), ...REFUSALS },
    },
    async (c) => {
      const page = await sync.pull(c.var.userId, c.req.valid('query'), {
        onClose: (listener) => (c.env as HttpBindings).outgoing.once('close', listener),
        checkSignIn: () => auth.refuseEndedSignIn(c.var.claims),
      });
      // The length lets `compress` pass over small pages.
      const headers = { 'Content-Type': 'application/json', 'Content-Length': String(Buffer.byteLength(page)) };
      // The page is JSON text already, which the route's types can't know.
      return c.body(page, 200, headers) as never;
    },
  );

  app.openapi(
    {
      method: 'get',
      path: '/sync/lost-files',
      tags: ['Sync'],
      summary: 'List the attachments that were uploaded and whose files are no longer on the disk',
      security: BEARER,
      middleware: [signedIn],
      responses: { 200: jsonReply(lostFilesSchema, 'Upload these again'), ...REFUSALS },
    },
    async (c) => c.json({ ids: await photos.lostIds(c.var.userId) }, 200),
  );
}
