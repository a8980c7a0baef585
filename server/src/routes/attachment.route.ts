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
      summary: 'Store a photo whose row and owner have been pushed. Safe to repeat',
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
      summary: 'Get a photo or its thumbnail',
      security: BEARER,
      middleware: requireAccount(auth),
      request: { params: z.object({ id: idSchema }), query: photoQuerySchema },
      responses: { 200: { description: 'The photo', content: { 'image/jpeg': { schema: imageSchema } } }, ...REFUSALS },
    },
    async (c) => {
      const image = await photos.read(c.var.userId, c.req.valid('param').id, c.req.valid('query').size ?? 'photo');
      return c.body(image, 200, { 'Content-Type': 'image/jpeg' });
    },
  );
}
