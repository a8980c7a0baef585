import type { Generated, Kysely } from 'kysely';

/** The columns that our own queries use. better-auth owns the first four tables. Times are milliseconds. */
export interface Tables {
  user: { id: string; email: string; emailVerified: boolean };
  session: { id: string; userId: string; token: string };
  account: { userId: string; password: string | null };
  verification: { value: string };

  server_state: { id: string; epoch: string };
  /** Every write to an account locks its row here first. */
  account_state: {
    user_id: string;
    last_stamp: Generated<number>;
    used_bytes: Generated<number>;
    mark: Generated<string>;
  };
  /** The marks of an account's latest commits. A new one takes the slot of the oldest. */
  account_mark: { user_id: string; slot: number; mark: string };
  synced_row: {
    /** Account, table and id in one column, so that no query plan can scan an account to find a row. */
    key: string;
    user_id: string;
    stamp: number;
    /** The row as a pull sends it. */
    json: string;
    json_bytes: number;
    deleted: 0 | 1;
    /** An attachment's note, reading or payment, by which its photos are counted. Null in other tables. */
    owner_id: string | null;
    /** Set while the server holds an attachment's photo. */
    file_bytes: number | null;
  };
  support_message: {
    user_id: string;
    id: string;
    /** JSON, because PostgreSQL takes no NUL in text. */
    content: string;
    received_at: number;
    /** When to try mailing it next. Null once it has been mailed. */
    mail_at: number | null;
  };
  /** Deleted accounts whose files may still be on the disk. */
  pending_erasure: { user_id: string };
  /** Empty, apart from the moment in which the health check writes to it. */
  write_check: { filler: string };
}

export type Database = Kysely<Tables>;
