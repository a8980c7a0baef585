import type { Entry, Ledger } from '../ledger';
import type { Edit } from '../rows';
import type { Fields, PaymentShare } from '../schemas';
import { toMoney } from '../values';
import { isPayment } from './listing';

const entriesById = (entries: readonly Entry[]): Map<string | null, Entry> =>
  new Map(entries.map((entry) => [entry.reading.id, entry]));

function keepRow(row: PaymentShare, old: Entry, now: Entry | undefined): Edit | [] {
  const edit = (fields: Partial<Fields<'payment'>>): Edit => ({
    table: 'payment',
    id: row.id,
    fields,
    automatic: true,
  });
  if (!isPayment(row, old)) return isPayment(row, now ?? null) ? edit({ paid: false }) : [];

  const paidOn = row.paidOn ?? old.reading.takenOn;
  if (row.paidAmount === null && (now?.amount !== old.amount || now.status !== old.status)) {
    if (old.amount !== null) return edit({ paidOn, paidAmount: toMoney(old.amount) });
    // With no price there is no figure to keep, but the payment must stay in the list.
    if (now?.status === 'baseline') return edit({ paidOn, isSeparate: true });
  }
  return row.paidOn === null && now?.reading.takenOn !== paidOn ? edit({ paidOn }) : [];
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
