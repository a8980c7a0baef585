import { FORMAT, TABLE_NAMES } from '@meters/core';
import type { Disk, DiskWrite } from '@/lib/disk.types';
import { logError } from '@/lib/error-log';
import { parseRecord, recordKey, type HeldRecord } from './record';
import { orphanedPhotos, orphansAmong, upgradeRecords } from './upgrade';

const FORMAT_KEY = 'format';
const ASIDE_PREFIX = 'aside/';
export const META_PREFIX = 'meta/';

export class NewerFormatError extends Error {}

export interface Loaded {
  records: HeldRecord[];
  meta: Record<string, string>;
  /** The text of each record that could not be read, by the key under which it is kept. */
  setAside: Record<string, string>;
  /** What the disk refused at launch. The next save must store it too, or its records would be read as an older format. */
  unwritten: DiskWrite[];
  wasUpgraded: boolean;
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
  const loaded: Loaded = { records: [], meta: {}, setAside: {}, unwritten: [], wasUpgraded: false };
  const writes: DiskWrite[] = [];
  let format = 1;

  function take(key: string, text: string): void {
    const held = readRecord(key, text);
    if (held) loaded.records.push(held);
    else if (key === FORMAT_KEY) format = Number(text);
    else if (key.startsWith(META_PREFIX)) loaded.meta[key.slice(META_PREFIX.length)] = text;
    else if (key.startsWith(ASIDE_PREFIX)) loaded.setAside[key] = text;
    else {
      // Moved, so that a later pull of the same row cannot overwrite it.
      const asideKey = `${ASIDE_PREFIX}${nowMs}/${key}`;
      loaded.setAside[asideKey] = text;
      writes.push([asideKey, text], [key, null]);
    }
  }

  function put(key: string, text: string): void {
    writes.push([key, text]);
    take(key, text);
  }

  // Records are parsed while the disk is still being read, but none counts before the format is known.
  await disk.scan(take);
  if (format > FORMAT) throw new NewerFormatError(`The stored data has format ${format}.`);

  if (format < FORMAT) {
    const orphans = { ...orphanedPhotos.parse(loaded.meta), ...Object.fromEntries(orphansAmong(loaded.records)) };
    if (Object.keys(orphans).length > 0) {
      orphanedPhotos.write({ setMeta: (name, text) => put(META_PREFIX + name, text) }, orphans);
    }
    const upgraded = upgradeRecords(loaded.records);
    loaded.records = loaded.records.filter(({ table, id }) => !upgraded.has(recordKey(table, id)));
    upgraded.forEach((record, key) => put(key, JSON.stringify(record)));
    loaded.wasUpgraded = upgraded.size > 0;
    put(FORMAT_KEY, String(FORMAT));
  }

  try {
    if (writes.length > 0) await disk.write(writes);
  } catch (error) {
    // A full disk must not keep the app shut.
    logError('prepare the store', error);
    loaded.unwritten = writes;
  }
  return loaded;
}
