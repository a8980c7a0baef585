import type { Entry, Ledger } from '../ledger';
import type { Edit } from '../rows';
import type { Fields, PaymentShare } from '../schemas';
import { toMoney } from '../values';
import { isPayment } from './listing';

const entriesById = (entries: readonly Entry[]): Map<string | null, Entry> =>
  new Map(entries.map((entry) => [entry.reading.id, entry]));

/** A row as it counts. What was kept has fields of its own and only fills gaps, so it can never outvote a user's edit. */
export function withKeptFigures(row: PaymentShare): PaymentShare {
  const { paid, paidOn, paidAmount, keptOn, keptAmount, keptAsNone } = row;
  if (!keptOn && !keptAsNone) return row;
  return {
    ...row,
    paid: paid && !(keptAsNone && !paidAmount),
    paidOn: paidOn ?? keptOn,
    paidAmount: paidAmount ?? keptAmount,
  };
}

function keepRow(row: PaymentShare, old: Entry, now: Entry | undefined): Edit | [] {
  const edit = (fields: Partial<Fields<'payment'>>): Edit => ({
    table: 'payment',
    id: row.id,
    fields,
    automatic: true,
  });
  if (!isPayment(row, old)) return isPayment(row, now ?? null) ? edit({ keptAsNone: true }) : [];

  const keptOn = row.paidOn ?? old.reading.takenOn;
  if (row.paidAmount === null && (now?.amount !== old.amount || now.status !== old.status)) {
    if (old.amount !== null) return edit({ keptOn, keptAmount: toMoney(old.amount) });
    // With no price there is no figure to keep, but the payment must stay in the list.
    if (now?.status === 'baseline') return edit({ keptOn, isSeparate: true });
  }
  return row.paidOn === null && now?.reading.takenOn !== keptOn ? edit({ keptOn }) : [];
}

/**
 * A payment with no sum or no day takes them from its reading. These edits write both down before a change of the
 * readings moves them. They also keep a row that was no payment from turning into one.
 */
export function keepPayments(before: Ledger, after: Ledger): Edit[] {
  const open = (after.payments ?? []).filter(({ paid, paidOn, paidAmount }) => paid && !(paidOn && paidAmount));
  if (open.length === 0) return [];
  const first = before.entries.findIndex((entry, index) => entry !== after.entries[index]);
  if (first < 0) return [];
  const olds = entriesById(before.entries.slice(first));
  const news = entriesById(after.entries.slice(first));
  return open.flatMap((row) => {
    const old = olds.get(row.readingId);
    return old ? keepRow(row, old, news.get(row.readingId)) : [];
  });
}
