import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseMailedLink, type LinkKind, type MailedLink } from '@meters/core';

/** The mail that a server with no SMTP_URL wrote, oldest first. */
export async function readMail(dataDir: string): Promise<string[]> {
  const folder = join(dataDir, 'mail');
  const names = await readdir(folder).catch(() => []);
  // A mail may go with its account between the two reads.
  return Promise.all(names.sort().map((name) => readFile(join(folder, name), 'utf8').catch(() => '')));
}

export type FoundLink = MailedLink & { url: string };

/** The web link of a mail comes first, then the phone's. */
export const linksIn = (text: string): FoundLink[] =>
  text.split(/\s+/).flatMap((url) => {
    const link = parseMailedLink(url);
    return link ? [{ ...link, url }] : [];
  });

/** The web link in the newest such mail. It is on the disk by the time the request for it is answered. */
export async function readLink(dataDir: string, email: string, kind: LinkKind): Promise<FoundLink> {
  const mails = (await readMail(dataDir)).filter((mail) => mail.startsWith(`To: ${email}\n`)).reverse();
  const link = mails.flatMap(linksIn).find((found) => found.kind === kind);
  if (!link) throw new Error(`No ${kind} link was mailed to ${email}`);
  return link;
}
