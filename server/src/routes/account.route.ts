import { supportFieldsSchema, WIRE_LIMITS } from '@meters/core';
import { FORM_BYTES, limitBody } from '../middleware/limit-body';
import { createRateLimit } from '../middleware/rate-limit';
import { requireAccount } from '../middleware/require-account';
import type { Services } from '../services';
import { BEARER, DONE, formBody, imageSchema, type App } from './describe';

export function addAccountRoutes(app: App, { accounts, auth, background, settings, support }: Services): void {
  const limitSupport = createRateLimit(settings, 'support');

  app.openapi(
    {
      method: 'post',
      path: '/support',
      tags: ['Accounts'],
      summary: 'Store a support message and mail it. Safe to repeat',
      security: BEARER,
      middleware: [requireAccount(auth), limitBody(WIRE_LIMITS.imageBytes + FORM_BYTES)],
      request: formBody(supportFieldsSchema.extend({ screenshot: imageSchema.optional() })),
      responses: DONE,
    },
    async (c) => {
      const { screenshot, ...fields } = c.req.valid('form');
      await limitSupport(c, c.var.userId);
      await support.store(c.var.userId, fields, screenshot);
      background.run('Mailing support messages', support.deliver());
      return c.body(null, 204);
    },
  );

  app.openapi(
    {
      method: 'delete',
      path: '/account',
      tags: ['Accounts'],
      summary: 'Delete the account with all its rows, files and sign-ins',
      security: BEARER,
      middleware: requireAccount(auth),
      responses: DONE,
    },
    async (c) => {
      await accounts.delete(c.var.userId);
      return c.body(null, 204);
    },
  );
}
