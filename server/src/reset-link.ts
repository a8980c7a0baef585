import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { accountEmailSchema } from '@meters/core';
import { localUrl } from './config/addresses';
import { DATA, readSecret } from './config/data-folder';
import { openPostgres, openSqlite } from './config/database';
import { OperatorError } from './config/operator-error';
import type { Settings } from './config/settings';
import { createIdentity, type SendLink } from './services/identity';
import { linkMail } from './services/link-mail';

/** The text of a reset mail, for the operator to pass on. It takes no lock, so the server may be running. */
export async function writeResetMail(settings: Settings, address: string): Promise<string> {
  const { DATA_DIR, DATABASE_URL, HOST, PORT, PUBLIC_URL: server = localUrl(HOST, PORT) } = settings;
  const email = accountEmailSchema.safeParse(address).data;
  if (!email) throw new OperatorError(`${address} is not an e-mail address.`);
  const file = join(DATA_DIR, DATA.database);
  if (!DATABASE_URL && !existsSync(file)) {
    throw new OperatorError(`${DATA_DIR} holds no database. Set DATA_DIR to the server's folder.`);
  }

  let text = '';
  const keepText: SendLink = async (kind, _user, token) => void (text = (await linkMail({ kind, token, server })).text);
  const secret = await readSecret(DATA_DIR);
  const db = DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(file);
  await createIdentity(db, keepText, secret, server)
    .api.requestPasswordReset({ body: { email } })
    .finally(() => db.destroy());
  if (!text) throw new OperatorError(`${email} has no account on this server.`);
  return text;
}
