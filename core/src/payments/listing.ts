import type { Entry, Ledger } from '../ledger';
import type { PaymentShare } from '../schemas';
import { compareText, groupBy, monthNumber, onceEach, sum, toFixed, yearOf, type Day, type Fixed } from '../values';
import { balanceOf, standingOf } from './balance';
import { byReadingDate, dayPaid, looseRowsOf, type Standing } from './standing';

/** A payment row with all that follows from it. */
export interface Share {
  ledger: Ledger;
  row: PaymentShare;
  /** None where it was made for no reading, or for one that has been deleted. */
  entry: Entry | null;
  day: Day;
  paid: Fixed;
}

/** One transfer of money, with a share for each reading that it was made for. */
export interface Payment {
  /** That of its first share. The id of any share finds it. */
  id: string;
  day: Day;
  parts: [Share, ...Share[]];
  /** Below zero for a refund. */
  total: Fixed;
  /** Set where a filter has left out some of its shares. */
  whole?: Payment;
}

export interface PaymentGroup {
  /** `YYYY-MM` or `YYYY`. */
  period: string;
  payments: Payment[];
}

/** A baseline that is marked as settled, as an import may leave it, cost nothing and has no payment. */
export const isPayment = ({ paid, paidAmount, isSeparate }: PaymentShare, entry: Entry | null): boolean =>
  paid && (paidAmount !== null || isSeparate || entry?.status !== 'baseline');

type RowsOn = Pick<Standing, 'ledger' | 'rows'> & { entry: Entry | null; paid?: Fixed };

function addShares(shares: Share[], { ledger, entry, rows, paid: paidInAll }: RowsOn): Share[] {
  // Most readings have one payment, whose sum has been read already.
  const known = rows.length === 1 ? paidInAll : undefined;
  for (const row of rows) {
    if (!isPayment(row, entry)) continue;
    const paid = known ?? (row.paidAmount === null ? (entry?.amount ?? 0n) : toFixed(row.paidAmount));
    shares.push({ ledger, row, entry, day: dayPaid(row, entry), paid });
  }
  return shares;
}

const byTimePaid = (a: Share, b: Share): number =>
  compareText(a.day, b.day) || compareText(a.row.createdAt ?? '', b.row.createdAt ?? '');

/** What was paid for one reading, oldest first. */
export const sharesOn = (standing: Standing): Share[] => addShares([], standing).sort(byTimePaid);

/** A meter's shares in the order of their readings. Those with no reading come first. */
export const sharesOf = onceEach((ledger: Ledger): readonly Share[] => {
  const { standings } = balanceOf(ledger);
  return standings.reduce(addShares, addShares([], { ledger, entry: null, rows: looseRowsOf(ledger, standings) }));
});

// `flatMap` takes many times as long for lists of this size.
const sharesOfAll = (ledgers: readonly Ledger[]): Share[] => ([] as Share[]).concat(...ledgers.map(sharesOf));

/** Where the readings stand that these shares were made for. */
export const standingsOfParts = (parts: readonly Share[]): Standing[] =>
  parts.flatMap(({ ledger, entry }) => (entry ? standingOf(ledger, entry) : []));

/** What is due on all the meters, oldest first. */
export const listDues = (ledgers: readonly Ledger[]): Standing[] =>
  ledgers.flatMap((ledger) => balanceOf(ledger).dues).sort(byReadingDate);

function joinShares(shares: readonly Share[]): Payment[] {
  const payments: Payment[] = [];
  const shared = new Map<string, Payment>();
  for (const part of shares) {
    const { row, day, paid } = part;
    // Format 1 gave a share a new day when its rest was paid, and listed it by itself from then on.
    const key = row.paymentId && row.paymentId + day;
    const joined = key ? shared.get(key) : undefined;
    if (joined) {
      joined.parts.push(part);
      joined.total += paid;
    } else {
      const payment: Payment = { id: row.id, day, parts: [part], total: paid };
      payments.push(payment);
      if (key) shared.set(key, payment);
    }
  }
  return payments;
}

/** Every payment, in no order. */
export const paymentsOf = (ledgers: readonly Ledger[]): Payment[] => joinShares(sharesOfAll(ledgers));

export const newestPaymentFirst = (payments: readonly Payment[]): Payment[] =>
  [...payments].sort((a, b) => byTimePaid(a.parts[0], b.parts[0])).reverse();

/** Every payment, newest first. */
export const listPayments = (ledgers: readonly Ledger[]): Payment[] => newestPaymentFirst(paymentsOf(ledgers));

/** The whole payment that a share is a part of. */
export function findPayment(ledgers: Iterable<Ledger>, shareId: string): Payment | undefined {
  const shares = sharesOfAll([...ledgers]);
  const found = shares.find(({ row }) => row.id === shareId);
  const sameDay = shares.filter(({ day }) => day === found?.day);
  return joinShares(sameDay).find(({ parts }) => parts.some((part) => part === found));
}

export const noteOf = ({ parts }: Payment): string => parts.find(({ row }) => row.note)?.row.note ?? '';

/** A payment that follows its reading's amount has no figure while that reading has no price. */
export const hasFigure = ({ row, entry }: Share): boolean => row.paidAmount !== null || entry?.amount != null;

export const totalPaid = (payments: readonly Payment[]): Fixed => sum(payments.map(({ total }) => total));

/** The newest period comes first. Its payments stay in the order given, since a screen shows few of the periods. */
export function groupPayments(payments: readonly Payment[], by: 'month' | 'year'): PaymentGroup[] {
  return [...groupBy(payments, ({ day }) => (by === 'month' ? monthNumber(day) : yearOf(day)))]
    .sort(([a], [b]) => b - a)
    .map(([, own]) => ({ period: own[0].day.slice(0, by === 'month' ? 7 : 4), payments: own }));
}
