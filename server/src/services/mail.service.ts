import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { AccountUser, LinkKind } from '@meters/core';
import { tryGetContext } from 'hono/context-storage';
import { createTransport, type Transporter } from 'nodemailer';
import type { Language } from '../../../app/src/locales/languages';
import { isLoopback } from '../config/addresses';
import { DATA, makePrivateFolder, writePrivateFile } from '../config/data-folder';
import type { Logger } from '../config/logger';
import type { Settings } from '../config/settings';
import type { Background } from './background';
import { linkMail } from './link-mail';

export const APP_NAME = 'Household Meter Reading';

/** Left to itself, nodemailer sends the password and the links in the clear to a mail server that offers no TLS. */
function requiringTls(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const isLocalRelay = isLoopback(url.hostname) && !url.password;
  if (!isLocalRelay && !url.searchParams.has('requireTLS')) url.searchParams.set('requireTLS', 'true');
  return url.href;
}

export interface Mail {
  /** The account that it is to or from. */
  userId: string;
  /** With no recipient, it goes to the mail folder. */
  to: string | undefined;
  replyTo?: string;
  subject: string;
  text: string;
  imagePath?: string;
}

export class MailService {
  private readonly smtp?: Transporter;
  private readonly folder: string;

  constructor(
    private readonly settings: Settings,
    private readonly publicUrl: string,
    private readonly background: Background,
    private readonly log: Logger,
  ) {
    this.folder = join(settings.DATA_DIR, DATA.mail);
    const timeouts = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };
    if (settings.SMTP_URL) this.smtp = createTransport({ url: requiringTls(settings.SMTP_URL), ...timeouts });
    else log.info({ folder: this.folder }, 'SMTP_URL is not set, so mail is written to a folder');
  }

  async send(mail: Mail): Promise<void> {
    const { to, replyTo, subject, text, imagePath } = mail;
    if (!this.smtp || !to) return this.writeToFolder(mail);
    const from = { name: APP_NAME, address: this.settings.MAIL_FROM };
    const attachments = imagePath ? [{ filename: 'screenshot.jpg', path: imagePath }] : [];
    await this.smtp.sendMail({ from, to, replyTo, subject, text, attachments });
  }

  async sendLink(kind: LinkKind, user: AccountUser, token: string): Promise<void> {
    const language = tryGetContext<{ Variables: { language: Language } }>()?.get('language');
    const mail = await linkMail({ kind, token, server: this.publicUrl }, language);
    const sending = this.send({ userId: user.id, to: user.email, ...mail });
    // The reply does not wait for a mail server, whose delay or refusal would tell that the account exists.
    if (this.smtp) this.background.run('Sending a link', sending);
    else await sending;
  }

  async removeAll(userId: string): Promise<void> {
    await makePrivateFolder(this.folder);
    const names = (await readdir(this.folder)).filter((name) => name.includes(userId));
    await Promise.all(names.map((name) => rm(join(this.folder, name), { force: true })));
  }

  /** Plain text, because the encoding of a real message would break its links across lines. */
  private async writeToFolder({ userId, to, replyTo, subject, text, imagePath }: Mail): Promise<void> {
    const file = join(this.folder, `${Date.now()}-${userId}-${randomUUID().slice(0, 8)}.txt`);
    const headers = Object.entries({ To: to, 'Reply-To': replyTo, Subject: subject, Attachment: imagePath })
      .filter(([, value]) => value)
      .map(([name, value]) => `${name}: ${value}\n`);
    await writePrivateFile(file, `${headers.join('')}\n${text}`);
    this.log.info({ file }, 'Mail written');
  }
}
