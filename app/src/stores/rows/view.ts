import {
  buildLedger,
  compareText,
  SETTINGS_ID,
  toDecimal,
  toMoney,
  type Attachment,
  type Entry,
  type Household,
  type Ledger,
  type Note,
  type Reminder,
  type TableName,
  type Template,
} from '@meters/core';
import { sameValue, type HeldRecord } from './record';
import { meterIdOf, type RecordReader } from './record-index';

/** The live rows as screens read them. Each part keeps its identity until its own rows change. */
export interface RowsView {
  currency: string | undefined;
  /** Oldest first. */
  households: readonly Household[];
  /** By meter id, oldest meter first. Archived meters are here; those under a deleted household are not. */
  ledgers: ReadonlyMap<string, Ledger>;
  /** Not deleted themselves. Reach them from a visible owner or payment. */
  attachments: readonly Attachment[];
  notes: readonly Note[];
  reminders: readonly Reminder[];
  templates: readonly Template[];
}

export const EMPTY_VIEW: RowsView = {
  currency: undefined,
  households: [],
  ledgers: new Map(),
  attachments: [],
  notes: [],
  reminders: [],
  templates: [],
};

const oldestFirst = <T extends Pick<Household, 'createdAt' | 'id'>>(rows: T[]): T[] =>
  rows.sort((a, b) => compareText(a.createdAt ?? '', b.createdAt ?? '') || compareText(a.id, b.id));

function refreshLedgers(
  before: RowsView['ledgers'],
  records: RecordReader,
  staleMeters: ReadonlySet<string | undefined>,
): RowsView['ledgers'] {
  const meters = records.allLive('meter').filter(({ householdId }) => records.live('household', householdId));
  return new Map(
    oldestFirst(meters).map((meter) => {
      const kept = before.get(meter.id);
      if (kept?.meter === meter && !staleMeters.has(meter.id)) return [meter.id, kept];
      const tariffs = records.liveOfMeter('tariff', meter.id);
      return [meter.id, buildLedger(meter, tariffs, records.liveOfMeter('reading', meter.id), kept)];
    }),
  );
}

/** `changed` has each changed record, and what it was before. Only the meters among them are recomputed. */
export function refreshView(before: RowsView, records: RecordReader, changed: readonly HeldRecord[]): RowsView {
  const tables = new Set(changed.map(({ table }) => table));
  const touches = (...names: TableName[]): boolean => names.some((name) => tables.has(name));
  return {
    currency: records.live('settings', SETTINGS_ID)?.currency,
    households: touches('household') ? oldestFirst(records.allLive('household')) : before.households,
    ledgers: touches('household', 'meter', 'tariff', 'reading')
      ? refreshLedgers(before.ledgers, records, new Set(changed.map(meterIdOf)))
      : before.ledgers,
    attachments: touches('attachment') ? oldestFirst(records.allLive('attachment')) : before.attachments,
    notes: touches('note') ? records.allLive('note') : before.notes,
    reminders: touches('reminder') ? records.allLive('reminder') : before.reminders,
    templates: touches('template') ? records.allLive('template') : before.templates,
  };
}

const resultsOf = ({ consumption, amount, tariff }: Entry): object => ({
  consumption: consumption && consumption.map((quantity) => toDecimal(quantity)),
  amount: amount === null ? null : toMoney(amount),
  tariffId: tariff?.id ?? null,
});

const sameResults = (a: Entry, b: Entry | undefined): boolean =>
  a.reading === b?.reading &&
  a.amount === b.amount &&
  a.tariff === b.tariff &&
  a.previous === b.previous &&
  a.status === b.status;

/** The readings whose stored copy of their results the new ledgers have outdated, with the new copy. */
export function refreshResults(before: RowsView, after: RowsView, records: RecordReader): HeldRecord[] {
  const outdated: HeldRecord[] = [];
  for (const [meterId, ledger] of after.ledgers) {
    const old = before.ledgers.get(meterId);
    if (ledger === old) continue;
    ledger.entries.forEach((entry, index) => {
      if (old?.meter === ledger.meter && sameResults(entry, old.entries[index])) return;
      const held = records.held('reading', entry.reading.id);
      const local = resultsOf(entry);
      if (held && !sameValue(held.record.local, local))
        outdated.push({ ...held, record: { ...held.record, local: { ...local } } });
    });
  }
  return outdated;
}
