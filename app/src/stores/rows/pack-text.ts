import { parentLinks, sameValue, type FieldValues, type TableName, type Timestamp } from '@meters/core';
import { holdRecord, type HeldRecord, type StoredRecord } from './record';

// A pack is a JSON array: a checksum, a header, then each group of records with one shape, as a template and its members.

/** Tells whether a record may be in the pack, without parsing the rest. */
interface Header {
  /** The parents and the `deletedAt` that all of its rows have. */
  shared: FieldValues;
  hasQueued: boolean;
}

export interface OpenedPack extends Header {
  table: TableName;
  /** Parses them at the first call. */
  records(): readonly HeldRecord[];
}

interface Template {
  group: number;
  sample: StoredRecord;
  /** For each value of the sample, where a member has its own. */
  slots: number[];
}

type Member = [group: number, id: string, ...values: unknown[]];

/** The slot of a value that all members share with the sample. */
const SHARED = 0;

/** JSON ignores a tab between values and has none inside them, so a pack that no longer parses can still be split. */
const BETWEEN_ITEMS = ',\t';

/** A copy with each value replaced, always in the same order. A field's value counts as one, whatever is inside it. */
function mapValues<T>(part: T, replace: (value: unknown) => unknown, holdsFields = false): T {
  if (typeof part !== 'object' || part === null) return replace(part) as T;
  if (Array.isArray(part)) return part.map((each: unknown) => mapValues(each, replace)) as T;
  const copy: FieldValues = {};
  for (const key in part) {
    const value = part[key];
    if (value === undefined) continue;
    copy[key] = holdsFields ? replace(value) : mapValues(value, replace, key === 'fields' || key === 'local');
  }
  return copy as T;
}

const encoder = new TextEncoder();
/** Used again for each pack, since making a new one takes longer than the sum. */
let bytes = new Uint8Array();

/** Any one changed byte changes it. It takes four at a time, since a launch on a phone has no JIT for this loop. */
function checksumOf(text: string): number {
  if (bytes.length < text.length * 4) bytes = new Uint8Array(text.length * 4);
  const { written } = encoder.encodeInto(text, bytes);
  const count = Math.ceil(written / 4);
  const words = new Int32Array(bytes.fill(0, written, count * 4).buffer, 0, count);
  let sum = 0;
  for (let index = 0; index < count; index++) sum = (((sum << 5) | (sum >>> 27)) + (words[index] as number)) | 0;
  return sum;
}

function itemsOfGroup(sample: StoredRecord, members: Member[]): unknown[] {
  const [group, , ...values] = members[0] as Member;
  const keptColumns = [0, 1];
  const slots = values.map((value, index) => {
    const column = index + 2;
    if (members.every((member) => sameValue(member[column], value))) return SHARED;
    const twin = keptColumns.findIndex((kept) => members.every((member) => member[kept] === member[column]));
    return twin < 0 ? keptColumns.push(column) - 1 : twin;
  });
  return [{ group, sample, slots }, ...members.map((member) => keptColumns.map((column) => member[column]))];
}

function headerOf(table: TableName, records: readonly HeldRecord[]): Header {
  const valueIn = (held: HeldRecord | undefined, field: string): unknown => (held?.row as FieldValues | null)?.[field];
  const shared = [...parentLinks(table).map(({ field }) => field), 'deletedAt']
    .map((field) => [field, valueIn(records[0], field)] as const)
    .filter(([field, value]) => records.every((held) => valueIn(held, field) === value));
  return { shared: Object.fromEntries(shared), hasQueued: records.some(({ awaitsPush }) => awaitsPush) };
}

export function packText(table: TableName, records: readonly HeldRecord[]): string {
  const groups = new Map<string, { group: number; sample: StoredRecord; members: Member[] }>();
  for (const held of records) {
    const { id, record } = held;
    const member: Member = [0, id];
    const shape = JSON.stringify(mapValues(record, (value) => member.push(value)));
    let found = groups.get(shape);
    if (!found) groups.set(shape, (found = { group: groups.size, sample: record, members: [] }));
    member[0] = found.group;
    found.members.push(member);
  }
  const items = [...groups.values()].flatMap(({ sample, members }) => itemsOfGroup(sample, members));
  const rest = `${[headerOf(table, records), ...items].map((item) => BETWEEN_ITEMS + JSON.stringify(item)).join('')}]`;
  return `[${checksumOf(rest)}${rest}`;
}

function recordOf({ sample, slots }: Template, valueIn: (slot: number, shared: unknown) => unknown): StoredRecord {
  let index = 0;
  return mapValues(sample, (shared) => valueIn(slots[index++] as number, shared));
}

const unpack = (template: Template, member: Member): StoredRecord =>
  recordOf(template, (slot, shared) => (slot === SHARED ? shared : member[slot]));

/** Screens need every row, but only an edit or a sync needs a row's record. */
class PackedRecord implements HeldRecord {
  private unpacked: StoredRecord | null = null;

  constructor(
    readonly table: TableName,
    readonly id: string,
    readonly row: HeldRecord['row'],
    readonly awaitsPush: boolean,
    private readonly template: Template,
    private readonly member: Member,
  ) {}

  get record(): StoredRecord {
    return (this.unpacked ??= unpack(this.template, this.member));
  }
}

function memberReader(table: TableName, template: Template): (member: Member) => HeldRecord {
  const { synced, queue = [], joinedDeleted } = recordOf(template, (slot) => slot);
  const [only, ...later] = synced ? [synced, ...queue] : queue;
  const { row: sampleRow, awaitsPush } = holdRecord(table, '', template.sample);
  if (!only || !sampleRow || later.length > 0 || joinedDeleted !== undefined) {
    return (member) => holdRecord(table, member[1], unpack(template, member));
  }

  // With nothing to merge, a member's row is the sample's with its own values in it.
  const slots = { ...only.fields, id: 1, updatedAt: only.updatedAt, deletedAt: only.deletedAt ?? SHARED };
  const own = Object.entries(slots).flatMap(([field, slot]) => (slot === SHARED ? [] : { field, slot: Number(slot) }));
  return (member) => {
    const row = { ...sampleRow };
    for (const { field, slot } of own) (row as FieldValues)[field] = member[slot];
    return new PackedRecord(table, member[1], row, awaitsPush, template, member);
  };
}

function parseRecords(table: TableName, text: string): HeldRecord[] {
  const readers: ((member: Member) => HeldRecord)[] = [];
  const records: HeldRecord[] = [];
  for (const item of (JSON.parse(text) as (Header | Template | Member)[]).slice(1)) {
    if (Array.isArray(item)) records.push(readers[item[0]]?.(item) as HeldRecord);
    else if ('group' in item) readers.push(memberReader(table, item));
  }
  return records;
}

/** None if the text is not as it was written. Its records were sound then, so they are not checked one by one. */
export function openPack(table: TableName, text: string): OpenedPack | null {
  const [start = '', header = ''] = text.split(BETWEEN_ITEMS, 2);
  if (start !== `[${checksumOf(text.slice(start.length))}`) return null;
  // A pack with no header may hold anything.
  const { shared = {}, hasQueued = true } = JSON.parse(header) as Partial<Header>;
  let records: HeldRecord[] | undefined;
  return { table, shared, hasQueued, records: () => (records ??= parseRecords(table, text)) };
}

const justBefore = (stamp: Timestamp): Timestamp => new Date(Math.max(0, Date.parse(stamp) - 1)).toISOString();

/** Any of its values may be the damaged one. With its own stamps it could win a tie against the server's sound copy. */
function yieldingToServer(record: StoredRecord): StoredRecord {
  const { synced } = record;
  if (!synced) return record;
  const stamps = Object.fromEntries(Object.entries(synced.stamps).map(([field, stamp]) => [field, justBefore(stamp)]));
  return { ...record, synced: { ...synced, updatedAt: justBefore(synced.updatedAt), stamps } };
}

/** Takes a damaged pack apart: the text of each record that can be put together, by id, and the items that cannot. */
export function salvagePack(text: string): { recordTexts: Map<string, string>; broken: string[] } {
  const templates = new Map<number, Template>();
  const recordTexts = new Map<string, string>();
  const broken: string[] = [];
  for (const itemText of text.replace(/^\[-?\d+,\t|\]$/g, '').split(BETWEEN_ITEMS)) {
    try {
      const item = JSON.parse(itemText) as Header | Template | Member;
      if ('group' in item) templates.set(item.group, item);
      if (!Array.isArray(item)) continue;
      recordTexts.set(item[1], JSON.stringify(yieldingToServer(unpack(templates.get(item[0]) as Template, item))));
    } catch {
      // The caller sets it aside, which tells the user.
      broken.push(itemText);
    }
  }
  return { recordTexts, broken };
}
