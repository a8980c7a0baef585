import { FORMAT, TABLE_NAMES, type TableName } from '@meters/core';
import type { Disk, DiskWrite } from '@/lib/disk.types';
import { logError } from '@/lib/error-log';
import { emptyLayout, PACK_PREFIX, type Layout } from './layout';
import { openPack, salvagePack, type OpenedPack } from './pack-text';
import { parseRecord, recordKey, type HeldRecord } from './record';
import { orphanedPhotos, orphansAmong, upgradeRecords } from './upgrade';

const FORMAT_KEY = 'format';
const ASIDE_PREFIX = 'aside/';
export const META_PREFIX = 'meta/';

export class NewerFormatError extends Error {}

export interface Loaded {
  /** Those under keys of their own. Of two with one key, the later counts. */
  records: HeldRecord[];
  packs: OpenedPack[];
  layout: Layout;
  meta: Record<string, string>;
  /** The text of each record that could not be read, by the key under which it is kept. */
  setAside: Record<string, string>;
  /** What the disk refused at launch. The next save must store it too, or its records would be read as an older format. */
  unwritten: DiskWrite[];
  wasUpgraded: boolean;
}

/** Gives the name's own constant, which is quicker to look things up by than a part of a key. */
const TABLE_NAMED = new Map<string, TableName>(TABLE_NAMES.map((table) => [table, table]));

const tableOfKey = (key: string): TableName | undefined => TABLE_NAMED.get(key.slice(0, key.indexOf('/')));

function readRecord(key: string, text: string): HeldRecord | null {
  const table = tableOfKey(key);
  try {
    return table ? parseRecord(table, key.slice(table.length + 1), text) : null;
  } catch (error) {
    logError('read a record', error);
    return null;
  }
}

/** Whether a row that has no record may be among what could not be read. A damaged pack may have held any. */
export const mayBeSetAside = (setAside: Loaded['setAside'], table: TableName, id: string): boolean =>
  Object.keys(setAside).some((key) => key.includes(id) || key.includes(`${PACK_PREFIX}${table}/`));

export async function loadRecords(disk: Disk, nowMs: number): Promise<Loaded> {
  const layout = emptyLayout();
  const loaded: Loaded = { records: [], packs: [], layout, meta: {}, setAside: {}, unwritten: [], wasUpgraded: false };
  const damagedPacks: [table: TableName, key: string, text: string][] = [];
  const writes: DiskWrite[] = [];
  let format = 1;

  /** Moves the text, so that a later pull of the same row cannot overwrite it. */
  function setAside(key: string, text: string): void {
    const asideKey = `${ASIDE_PREFIX}${nowMs}/${key}`;
    loaded.setAside[asideKey] = text;
    writes.push([asideKey, text], [key, null]);
  }

  function takePack(key: string, text: string): void {
    const table = tableOfKey(key.slice(PACK_PREFIX.length));
    if (!table) return setAside(key, text);
    const pack = openPack(table, text);
    if (!pack) return void damagedPacks.push([table, key, text]);
    loaded.packs.push(pack);
    layout[table].packs.push({ key, ids: () => pack.records().map(({ id }) => id) });
  }

  function take(key: string, text: string): void {
    const held = readRecord(key, text);
    if (held) {
      loaded.records.push(held);
      layout[held.table].loose.add(held.id);
    } else if (key === FORMAT_KEY) format = Number(text);
    else if (key.startsWith(PACK_PREFIX)) takePack(key, text);
    else if (key.startsWith(META_PREFIX)) loaded.meta[key.slice(META_PREFIX.length)] = text;
    else if (key.startsWith(ASIDE_PREFIX)) loaded.setAside[key] = text;
    else setAside(key, text);
  }

  function put(key: string, text: string): void {
    writes.push([key, text]);
    take(key, text);
  }

  /** Its records become loose ones, and are checked like any other. */
  function salvage(table: TableName, key: string, text: string): void {
    const countAside = (): number => Object.keys(loaded.setAside).length;
    const asideBefore = countAside();
    const { recordTexts, broken } = salvagePack(text);
    for (const [id, record] of recordTexts) if (!layout[table].loose.has(id)) put(recordKey(table, id), record);
    broken.forEach((item, index) => setAside(`${key}/${index}`, item));
    // Damage that no record shows, such as a changed digit, is reported too.
    if (countAside() === asideBefore) setAside(key, text);
    else writes.push([key, null]);
  }

  // Records are parsed while the disk is still being read, but none counts before the format is known.
  await disk.scan(take);
  if (format > FORMAT) throw new NewerFormatError(`The stored data has format ${format}.`);
  for (const damaged of damagedPacks) salvage(...damaged);

  if (format < FORMAT) {
    const packed = loaded.packs.flatMap((pack) => pack.records());
    const byKey = new Map([...packed, ...loaded.records].map((held) => [recordKey(held.table, held.id), held]));
    const current = [...byKey.values()];
    const orphans = { ...orphanedPhotos.parse(loaded.meta), ...Object.fromEntries(orphansAmong(current)) };
    if (Object.keys(orphans).length > 0) {
      orphanedPhotos.write({ setMeta: (name, text) => put(META_PREFIX + name, text) }, orphans);
    }
    const upgraded = upgradeRecords(current);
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
