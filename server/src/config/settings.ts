import { resolve } from 'node:path';
import { accountEmailSchema, describeIssue } from '@meters/core';
import { z } from 'zod';
import { isLoopback } from './addresses';
import { OperatorError } from './operator-error';

const wholeNumber = z.coerce.number().int().min(0);
const folder = z.string().transform((path) => resolve(path));
const origin = z
  .url({ protocol: /^https?$/, error: 'expected an address such as https://meters.example.com', abort: true })
  .refine((url) => new URL(url).pathname === '/', 'expected an address with no path')
  .transform((url) => new URL(url).origin);
const registration = z
  .string()
  .trim()
  .toLowerCase()
  .transform((text) => (text === 'open' || text === 'first' ? text : text.split(/[\s,;]+/).filter(Boolean)))
  .refine(
    (allowed) => !Array.isArray(allowed) || allowed.every((email) => accountEmailSchema.safeParse(email).success),
    'expected open, first, or e-mail addresses with commas between them',
  );

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1').describe('Address to listen on (127.0.0.1); 0.0.0.0 lets phones in'),
  PORT: wholeNumber.max(65_535).default(3000).describe('Port to listen on (3000); 0 picks a free one'),
  PUBLIC_URL: origin.optional().describe('Address that devices use, for mailed links'),
  REGISTRATION: registration
    .optional()
    .describe('Who may register: open, first, or e-mail addresses (first; open on this machine alone)'),
  DATA_DIR: folder.prefault('data').describe('Folder for the database, photos and secret (./data)'),
  WEB_DIR: folder.optional().describe('Folder of the web app (the one that ships with the server)'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected postgres://user:password@host/database')
    .optional()
    .describe('PostgreSQL address; without it, SQLite in DATA_DIR'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'expected smtp:// or smtps://user:password@host' })
    .optional()
    .describe('Mail server; without it, mail is written to DATA_DIR/mail'),
  MAIL_FROM: z
    .email()
    .default('no-reply@localhost')
    .describe('Sender of mail; most mail servers need their own domain here'),
  SUPPORT_EMAIL: z.email().optional().describe('Where support messages go'),
  TRUSTED_PROXIES: wholeNumber.default(0).describe('Number of reverse proxies in front of the server (0)'),
  ACCOUNT_STORAGE_MB: wholeNumber.min(1).default(2048).describe('Storage for each account (2048)'),
  RATE_LIMITS: z.stringbool().default(true).describe('on or off (on)'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent (info)'),
});
export type Settings = z.output<typeof settingsSchema> & { REGISTRATION: z.output<typeof registration> };

export const SETTINGS_HELP = Object.entries(settingsSchema.shape)
  .map(([name, { description }]) => `  ${name.padEnd(20)}${description}`)
  .join('\n');

/** An empty variable counts as unset, which is how Compose passes one that is missing. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const { data, error } = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (error) throw new OperatorError(`Wrong setting ${describeIssue(error)}`);
  const isPrivate = isLoopback(data.HOST) && !data.PUBLIC_URL && data.TRUSTED_PROXIES === 0;
  return { ...data, REGISTRATION: data.REGISTRATION ?? (isPrivate ? 'open' : 'first') };
}
