import { apiErrorSchema, FORMAT, healthSchema } from '@meters/core';
import { z } from 'zod';
import type { Services } from '../services';
import { jsonReply, type App } from './describe';

const querySchema = z.object({
  check: z.literal('reads').optional().describe('Leaves out the test writes. The app asks so, since it can still pull'),
});

export function addHealthRoute(app: App, { db, settings, writeCheck }: Services): void {
  const mails = { links: Boolean(settings.SMTP_URL), support: Boolean(settings.SMTP_URL && settings.SUPPORT_EMAIL) };
  app.openapi(
    {
      method: 'get',
      path: '/health',
      tags: ['Server'],
      summary: 'Check that the server can read and write, and get what the app needs to know of it',
      request: { query: querySchema },
      responses: {
        200: jsonReply(healthSchema, 'Working'),
        500: jsonReply(apiErrorSchema, 'A read or a write failed'),
      },
    },
    async (c) => {
      const { id: serverId } = await db.selectFrom('server_state').select('id').executeTakeFirstOrThrow();
      if (!c.req.valid('query').check) await writeCheck.run();
      return c.json(
        { status: 'ok' as const, format: FORMAT, serverId, mails, supportEmail: settings.SUPPORT_EMAIL ?? null },
        200,
      );
    },
  );
}
