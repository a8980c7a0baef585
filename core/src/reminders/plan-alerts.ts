import { isToBeRead, verificationNoticeOn } from '../ledger';
import { LAST_DAY_OF_MONTH, type Meter, type Note, type Reminder, type Supplier } from '../schemas';
import { comingInstalments, type SupplierAccount } from '../suppliers';
import { compareText, localDay, type Fixed } from '../values';
import { localMoment, nextMonthlyTime, type MonthlyRule } from './clock-time';

/** iOS keeps this many pending notifications for an app, and drops the rest. */
export const MAX_PENDING_ALERTS = 64;

/** The systems repeat only a numbered day, so the last day is scheduled as this many dates. */
const LAST_DAY_MONTHS = 12;

/** Android may deliver an alarm this late. Replacing or cancelling it meanwhile would lose it. */
const LATE_DELIVERY_MS = 3_600_000;

const VERIFICATION_TIME = '10:00';

export type AlertSource =
  | { table: 'reminder'; row: Reminder; meters: Meter[] }
  | { table: 'meter'; row: Meter }
  | { table: 'note'; row: Note }
  | { table: 'supplier'; row: Supplier; amount: Fixed };

export interface PlannedAlert {
  /** The same for the same row and time, so scheduling it again replaces it. */
  id: string;
  source: AlertSource;
  /** When it next fires, in epoch milliseconds. */
  at: number;
  repeat: MonthlyRule | null;
}

export interface AlertRows {
  reminders: readonly Reminder[];
  notes: readonly Note[];
  meters: readonly Meter[];
  accounts: readonly SupplierAccount[];
}

export interface AlertPlan {
  /** Soonest first. */
  schedule: PlannedAlert[];
  cancel: string[];
}

/** Any meter in use can be sent, but not all are read. */
export const canRemindOf = (kind: Reminder['kind'], meter: Meter): boolean =>
  kind === 'enter' ? isToBeRead(meter) : !meter.archived;

/** The meters that a reminder still covers, out of the live ones. */
export const remindedMeters = (
  { kind, meterIds }: Pick<Reminder, 'kind' | 'meterIds'>,
  meters: readonly Meter[],
): Meter[] => meters.filter((meter) => canRemindOf(kind, meter) && meterIds.includes(meter.id));

const once = (source: AlertSource, at: number): PlannedAlert => ({
  id: `${source.table}/${source.row.id}/${at}`,
  source,
  at,
  repeat: null,
});

function reminderAlerts(row: Reminder, liveMeters: readonly Meter[], now: number): PlannedAlert[] {
  const meters = remindedMeters(row, liveMeters);
  if (!row.enabled || meters.length === 0) return [];
  const source: AlertSource = { table: 'reminder', row, meters };
  const { dayOfMonth, time } = row;
  if (dayOfMonth !== LAST_DAY_OF_MONTH) {
    const id = `reminder/${row.id}/${dayOfMonth}/${time}`;
    return [{ id, source, at: nextMonthlyTime(row, now), repeat: { dayOfMonth, time } }];
  }
  let at = now - LATE_DELIVERY_MS;
  return Array.from({ length: LAST_DAY_MONTHS }, () => once(source, (at = nextMonthlyTime(row, at))));
}

const noteAlerts = (row: Note): PlannedAlert[] =>
  row.dueAt && row.reminderOn && !row.done ? [once({ table: 'note', row }, Date.parse(row.dueAt))] : [];

/** Each has a date of its own, since a month that is skipped or already paid needs none. */
function instalmentAlerts(account: SupplierAccount, now: number): PlannedAlert[] {
  const { supplier: row } = account;
  const { remindAt } = row;
  if (!remindAt) return [];
  return comingInstalments(account, localDay(new Date(now - LATE_DELIVERY_MS))).map(({ day, amount }) =>
    once({ table: 'supplier', row, amount }, localMoment(day, remindAt).getTime()),
  );
}

export function verificationMoment(meter: Pick<Meter, 'verifyBy' | 'archived'>): Date | null {
  const day = verificationNoticeOn(meter);
  return day ? localMoment(day, VERIFICATION_TIME) : null;
}

function verificationAlerts(row: Meter): PlannedAlert[] {
  const moment = verificationMoment(row);
  return moment ? [once({ table: 'meter', row }, moment.getTime())] : [];
}

/** What to schedule and cancel so that the system holds the soonest alerts of these live rows, and no others. */
export function planAlerts(
  { reminders, notes, meters, accounts }: AlertRows,
  pendingIds: readonly string[],
  now: number,
): AlertPlan {
  const pending = new Set(pendingIds);
  const lateSince = now - LATE_DELIVERY_MS;
  const mayStillArrive = ({ id, at, repeat }: PlannedAlert): boolean => {
    const due = repeat ? nextMonthlyTime(repeat, lateSince) : at;
    return pending.has(id) && due > lateSince && due <= now;
  };

  const wanted = [
    ...reminders.flatMap((row) => reminderAlerts(row, meters, now)),
    ...notes.flatMap(noteAlerts),
    ...meters.flatMap(verificationAlerts),
    ...accounts.flatMap((account) => instalmentAlerts(account, now)),
  ]
    .filter((alert) => alert.at > now || mayStillArrive(alert))
    .sort((a, b) => a.at - b.at || compareText(a.id, b.id))
    .slice(0, MAX_PENDING_ALERTS);
  const wantedIds = new Set(wanted.map(({ id }) => id));
  return {
    schedule: wanted.filter((alert) => !mayStillArrive(alert)),
    cancel: pendingIds.filter((id) => !wantedIds.has(id)),
  };
}
