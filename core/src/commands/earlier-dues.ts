import type { Ledger } from '../ledger';
import { balanceOf, shareEdit, type Standing } from '../payments';
import { withEdits, type Edit } from '../rows';
import { hasInstalments, isInRange, openYear, yearCut, type SupplierAccount } from '../suppliers';
import { sum, toMoney, type Day, type Fixed } from '../values';
import { askUser, type CommandContext, type Question, type Steps } from './command';

export interface EarlierDuesQuestion extends Question<'paid' | 'owed'> {
  kind: 'earlier-dues';
  count: number;
  /** Below zero where feed-in earned more than the rest cost. */
  total: Fixed;
  through: Day;
}

const openOn = ({ due, entry }: Standing): Fixed => due || (entry.amount ?? 0n);

/** The readings whose amount is below zero, unless the user records the meter's refunds or has been asked before. */
function unpaidEarnings(ledger: Ledger): Standing[] {
  const hasRefunds = ledger.payments?.some(({ readingId, paidAmount }) => !readingId && paidAmount?.startsWith('-'));
  if (hasRefunds || hasInstalments(ledger.account)) return [];
  return balanceOf(ledger).standings.filter((standing) => standing.paid === 0n && openOn(standing) < 0n);
}

function settlingEdit(context: CommandContext, standing: Standing): Edit {
  const { meterId, id, takenOn } = standing.entry.reading;
  const share = { meterId, readingId: id, paidOn: takenOn, paidAmount: toMoney(openOn(standing)) };
  return shareEdit(context, share, { settles: true });
}

/** Someone who pays instalments never marked a reading as paid, and earlier years must not turn into a debt or a credit. */
export function* askEarlierDues(
  context: CommandContext,
  account: SupplierAccount,
): Steps<EarlierDuesQuestion, never, Edit[]> {
  const through = openYear(account, context.today).after;
  const open = account.supplies.flatMap(({ ledger, after }) => {
    const before = context.view.ledgers.get(ledger.meter.id) ?? ledger;
    const earnings = unpaidEarnings(before);
    // Earnings cover the oldest dues, this year's too, so the dues are taken as if all had been paid out.
    const payouts = earnings.map((standing) => settlingEdit(context, standing));
    const paidOut = withEdits(context, payouts, context.now).view.ledgers.get(ledger.meter.id) ?? before;
    const range = { after, through: yearCut(account, ledger, through).day };
    return [...balanceOf(paidOut).dues, ...earnings].filter(({ entry }) => isInRange(entry.reading.takenOn, range));
  });
  if (open.length === 0) return [];
  const figures = { count: open.length, total: sum(open.map(openOn)), through };
  if ((yield* askUser({ kind: 'earlier-dues', choices: ['paid', 'owed'], ...figures })) === 'owed') return [];
  return open.map((standing) => settlingEdit(context, standing));
}
