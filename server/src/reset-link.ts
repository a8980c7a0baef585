import { accountEmailSchema } from '@meters/core';
import { localUrl } from './config/addresses';
import { readSecret } from './config/data-folder';
import { openDatabase, refuseMissingDatabase } from './config/database';
import { OperatorError } from './config/operator-error';
import type { Settings } from './config/settings';
import { createIdentity, type SendLink } from './services/identity';
import { linkMail } from './services/link-mail';

/** The text of a reset mail, for the operator to pass on. It takes no lock, so the server may be running. */
export async function writeResetMail(settings: Settings, address: string): Promise<string> {
  const { DATA_DIR, HOST, PORT, PUBLIC_URL: server = localUrl(HOST, PORT) } = settings;
  const email = accountEmailSchema.safeParse(address).data;
  if (!email) throw new OperatorError(`${address} is not an e-mail address.`);
  refuseMissingDatabase(settings);

  let text = '';
  const keepText: SendLink = async (kind, _user, token) => void (text = (await linkMail({ kind, token, server })).text);
  const secret = await readSecret(DATA_DIR);
  const db = openDatabase(settings);
  await createIdentity(db, keepText, secret, server)
    .api.requestPasswordReset({ body: { email } })
    .finally(() => db.destroy());
  if (!text) throw new OperatorError(`${email} has no account on this server.`);
  return text;
}
