import { TABLE_NAMES } from '@meters/core';
import type { Disk, DiskWrite } from '@/lib/disk.types';
import { logError, logFailure } from '@/lib/error-log';
import { parseRecord, type HeldRecord } from './record';

/** Raise this, with a migration in `loadRecords`, whenever the shape of a record changes. */
export const FORMAT_VERSION = 1;

const FORMAT_KEY = 'format';
const ASIDE_PREFIX = 'aside/';
export const META_PREFIX = 'meta/';

export class NewerFormatError extends Error {}

export interface Loaded {
  records: HeldRecord[];
  meta: Record<string, string>;
  /** The text of each record that could not be read, by the key under which it is kept. */
  setAside: Record<string, string>;
}

/** Gives the name's own constant, which is quicker to look things up by than a part of a key. */
const TABLE_NAMED = new Map<string, HeldRecord['table']>(TABLE_NAMES.map((table) => [table, table]));

function readRecord(key: string, text: string): HeldRecord | null {
  const slash = key.indexOf('/');
  const table = TABLE_NAMED.get(key.slice(0, slash));
  try {
    return table ? parseRecord(table, key.slice(slash + 1), text) : null;
  } catch (error) {
    logError('read a record', error);
    return null;
  }
}

export async function loadRecords(disk: Disk, nowMs: number): Promise<Loaded> {
  const loaded: Loaded = { records: [], meta: {}, setAside: {} };
  const repairs: DiskWrite[] = [];
  let format: string | undefined;
  await disk.scan((key, text) => {
    const held = readRecord(key, text);
    if (held) loaded.records.push(held);
    else if (key === FORMAT_KEY) format = text;
    else if (key.startsWith(META_PREFIX)) loaded.meta[key.slice(META_PREFIX.length)] = text;
    else if (key.startsWith(ASIDE_PREFIX)) loaded.setAside[key] = text;
    else {
      // Moved, so that a later pull of the same row cannot overwrite it.
      const asideKey = `${ASIDE_PREFIX}${nowMs}/${key}`;
      loaded.setAside[asideKey] = text;
      repairs.push([asideKey, text], [key, null]);
    }
  });

  if (Number(format) > FORMAT_VERSION) throw new NewerFormatError(`The stored data has format ${format}.`);
  if (format === undefined) repairs.push([FORMAT_KEY, String(FORMAT_VERSION)]);
  // A full disk must not keep the app shut. The next launch tries again.
  if (repairs.length > 0) await disk.write(repairs).catch(logFailure('set records aside'));
  return loaded;
}
