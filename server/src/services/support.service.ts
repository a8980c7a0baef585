import type { SupportFields } from '@meters/core';
import type { Database } from '../config/tables';
import type { AccountFiles } from './account-files';
import { ApiError } from './api-error';
import { readImage } from './images';
import { APP_NAME, type MailService } from './mail.service';
import { LockedAccount } from './locked-account';

const RETRY_MS = 5 * 60_000;

interface Content extends Omit<SupportFields, 'id'> {
  hasScreenshot: boolean;
}

export class SupportService {
  constructor(
    private readonly db: Database,
    private readonly files: AccountFiles,
    private readonly mail: MailService,
    private readonly maxBytes: number,
    private readonly address: string | undefined,
  ) {}

  async store(userId: string, { id, text, appVersion }: SupportFields, screenshot: File | undefined): Promise<void> {
    const image = screenshot && (await readImage(screenshot)).full;
    await LockedAccount.open(this.db, userId, async (account) => {
      const content = JSON.stringify({ text, appVersion, hasScreenshot: Boolean(image) } satisfies Content);
      const isNew = await account.db
        .insertInto('support_message')
        .values({ user_id: userId, id, content, received_at: Date.now(), mail_at: 0 })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      // The text is taken even from a full account, which may be just what the message is about.
      if (!isNew || !image) return;
      account.usedBytes += image.length;
      if (account.usedBytes > this.maxBytes) {
        throw new ApiError('storage-full', 'This account has no room for a screenshot. Send the message without it.');
      }
      await this.files.write(userId, id, 'screenshot', image);
    });
  }

  /** Mails the messages that wait. Each is claimed first, so that of several processes one sends it. */
  async deliver(): Promise<void> {
    const claimed = await this.db
      .updateTable('support_message')
      .set({ mail_at: Date.now() + RETRY_MS })
      .where('mail_at', '<=', Date.now())
      .returning(['user_id', 'id', 'content'])
      .execute();
    const failures: unknown[] = [];
    for (const { user_id, id, content } of claimed) {
      await this.send(user_id, id, JSON.parse(content) as Content).catch((error: unknown) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  }

  private async send(userId: string, id: string, { text, appVersion, hasScreenshot }: Content): Promise<void> {
    const user = await this.db.selectFrom('user').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
    const sender = user.emailVerified ? user.email : `${user.email} (address not confirmed)`;
    await this.mail.send({
      userId,
      to: this.address,
      replyTo: user.email,
      subject: `${APP_NAME}: support message`,
      text: `From: ${sender}\nApp version: ${appVersion}\n\n${text}\n`,
      imagePath: hasScreenshot ? this.files.pathOf(userId, id, 'screenshot') : undefined,
    });
    await this.db
      .updateTable('support_message')
      .set({ mail_at: null })
      .where('user_id', '=', userId)
      .where('id', '=', id)
      .execute();
  }
}
