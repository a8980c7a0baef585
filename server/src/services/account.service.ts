import { checkpoint } from '../config/database';
import type { Database } from '../config/tables';
import type { AccountFiles } from './account-files';
import { revokeLinks } from './identity';
import type { MailService } from './mail.service';
import { LockedAccount } from './locked-account';

export class AccountService {
  constructor(
    private readonly db: Database,
    private readonly files: AccountFiles,
    private readonly mail: MailService,
  ) {}

  /** The lock lets an upload in progress finish first, and turns away any that follows. */
  async delete(userId: string): Promise<void> {
    await LockedAccount.open(this.db, userId, async ({ db }) => {
      const user = await db.deleteFrom('user').where('id', '=', userId).returningAll().executeTakeFirstOrThrow();
      await revokeLinks(db, user);
      await db.insertInto('pending_erasure').values({ user_id: userId }).execute();
    });
    await this.eraseFiles();
  }

  /**
   * Also finishes what a crash cut short. It goes by a list of deletions and never by "no such account", or starting
   * on the wrong database would wipe every photo.
   */
  async eraseFiles(): Promise<void> {
    for (const { user_id } of await this.db.selectFrom('pending_erasure').selectAll().execute()) {
      await this.files.removeAll(user_id);
      await this.mail.removeAll(user_id);
      await this.db.deleteFrom('pending_erasure').where('user_id', '=', user_id).execute();
      // The journal still holds old copies of the account's rows.
      await checkpoint(this.db);
    }
  }
}
