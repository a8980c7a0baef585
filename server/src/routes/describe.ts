import type { OpenAPIHono } from '@hono/zod-openapi';
import { apiErrorSchema } from '@meters/core';
import { z } from 'zod';
import type { AppEnv } from '../middleware/require-account';

export type App = OpenAPIHono<AppEnv>;

type Content<Type extends string, Schema> = { content: Record<Type, { schema: Schema }> };
type Body<Type extends string, Schema> = { body: Content<Type, Schema> & { required: true } };

export const jsonBody = <Schema extends z.ZodType>(schema: Schema): Body<'application/json', Schema> => ({
  body: { required: true, content: { 'application/json': { schema } } },
});

export const formBody = <Schema extends z.ZodType>(schema: Schema): Body<'multipart/form-data', Schema> => ({
  body: { required: true, content: { 'multipart/form-data': { schema } } },
});

export const jsonReply = <Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): Content<'application/json', Schema> & { description: string } => ({
  description,
  content: { 'application/json': { schema } },
});

export const imageSchema = z.instanceof(File).meta({ type: 'string', format: 'binary' });

export const REFUSALS = { '4XX': jsonReply(apiErrorSchema, 'Refused') };
export const DONE = { 204: { description: 'Done' }, ...REFUSALS };
export const BEARER = [{ bearer: [] }];
