import { idSchema, photoQuerySchema, uploadFieldsSchema, uploadResponseSchema, WIRE_LIMITS } from '@meters/core';
import { z } from 'zod';
import { FORM_BYTES, limitBody } from '../middleware/limit-body';
import { requireAccount } from '../middleware/require-account';
import type { Services } from '../services';
import { BEARER, formBody, imageSchema, jsonReply, REFUSALS, type App } from './describe';

export function addAttachmentRoutes(app: App, { auth, photos }: Services): void {
  app.openapi(
    {
      method: 'post',
      path: '/attachments',
      tags: ['Photos'],
      summary: 'Store a photo, or a PDF if its row has a `pageCount`, once row and owner are pushed. Safe to repeat',
      security: BEARER,
      middleware: [requireAccount(auth), limitBody(WIRE_LIMITS.imageBytes + FORM_BYTES)],
      request: formBody(uploadFieldsSchema.extend({ file: imageSchema })),
      responses: { 200: jsonReply(uploadResponseSchema, 'Stored'), ...REFUSALS },
    },
    async (c) => {
      const { file, ...fields } = c.req.valid('form');
      return c.json({ storagePath: await photos.store(c.var.userId, fields, file) }, 200);
    },
  );

  app.openapi(
    {
      method: 'get',
      path: '/attachments/{id}',
      tags: ['Photos'],
      summary: 'Get a photo, its thumbnail or a PDF',
      security: BEARER,
      middleware: requireAccount(auth),
      request: { params: z.object({ id: idSchema }), query: photoQuerySchema },
      responses: {
        200: {
          description: 'The file',
          content: { 'image/jpeg': { schema: imageSchema }, 'application/pdf': { schema: imageSchema } },
        },
        ...REFUSALS,
      },
    },
    async (c) => {
      const { id } = c.req.valid('param');
      const { content, isPdf } = await photos.read(c.var.userId, id, c.req.valid('query').size);
      // A PDF can hold script, so no browser is to open it under this server's address.
      if (isPdf) c.header('Content-Disposition', `attachment; filename="${id}.pdf"`);
      return c.body(content, 200, { 'Content-Type': isPdf ? 'application/pdf' : 'image/jpeg' });
    },
  );
}
