import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { writePrivateFile } from '../config/data-folder';
import type { Database } from '../config/tables';

/** Anyone may ask for the check, and it waits for the disk, so a result serves this long. */
export const WRITE_CHECK_MS = 5000;

/** More than a page of either database, so that it does not fit into room that a full one has left over. */
const FILLER = 'x'.repeat(10_000);

/** Finds out whether the database and the data folder still take writes, by making one to each. */
export class WriteCheck {
  private last?: { at: number; result: Promise<void> };

  constructor(
    private readonly db: Database,
    private readonly dataDir: string,
  ) {}

  /** Rejects with the error of the write that failed. */
  run(): Promise<void> {
    const now = Date.now();
    if (!this.last || now < this.last.at || now >= this.last.at + WRITE_CHECK_MS) {
      this.last = { at: now, result: this.write() };
    }
    return this.last.result;
  }

  private async write(): Promise<void> {
    await this.db.transaction().execute(async (transaction) => {
      await transaction.insertInto('write_check').values({ filler: FILLER }).execute();
      await transaction.deleteFrom('write_check').execute();
    });
    const file = join(this.dataDir, 'write-check');
    await writePrivateFile(file, FILLER);
    await rm(file, { force: true });
  }
}
