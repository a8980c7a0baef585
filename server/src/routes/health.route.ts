import { FORMAT, healthSchema } from '@meters/core';
import type { Services } from '../services';
import { jsonReply, type App } from './describe';

export function addHealthRoute(app: App, { db, settings }: Services): void {
  app.openapi(
    {
      method: 'get',
      path: '/health',
      tags: ['Server'],
      summary: 'Check the server and its database, and get its format and support address',
      responses: { 200: jsonReply(healthSchema, 'Working') },
    },
    async (c) => {
      await db.selectFrom('server_state').select('epoch').execute();
      return c.json({ status: 'ok' as const, format: FORMAT, supportEmail: settings.SUPPORT_EMAIL ?? null }, 200);
    },
  );
}
