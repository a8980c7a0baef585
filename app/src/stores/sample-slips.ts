import {
  listPayments,
  makeRow,
  receiptHolder,
  toMoney,
  type Attachment,
  type Ledger,
  type Payment,
} from '@meters/core';
import { SLIP, slipSize } from '@/lib/photos/slip-layout';

/** Counted back from the latest payment. The gap shows what a payment without a receipt looks like. */
const PAYMENTS_WITH_RECEIPTS = [0, 1, 3, 4, 5, 6];

const RULE = '-'.repeat(SLIP.columns);

const centred = (text: string): string => text.padStart((SLIP.columns + text.length) / 2);
const spread = (left: string, right: string): string => left + right.padStart(SLIP.columns - left.length);

/** A slip has no words, since the typeface that a phone draws it in lacks Cyrillic and Polish letters. */
const linesOf = ({ day, parts, total }: Payment): string[] => [
  centred('* * *'),
  centred(`# ${day.replaceAll('-', '').slice(2)}`),
  '',
  centred(day),
  RULE,
  ...parts.map(({ ledger, paid }) => spread(ledger.meter.serial ?? '+', toMoney(paid))),
  RULE,
  spread('=', toMoney(total)),
  '',
  centred('|| ||| | |||| || | |||'),
  '',
  centred('* * *'),
];

export interface SampleSlip {
  attachment: Attachment;
  /** What is printed on it, when it is first shown. */
  lines: string[];
}

export const sampleSlips = (ledgers: readonly Ledger[]): SampleSlip[] =>
  listPayments(ledgers)
    .filter((_, index) => PAYMENTS_WITH_RECEIPTS.includes(index))
    .map((payment) => {
      const lines = linesOf(payment);
      // The id names the file, so it changes with what is printed.
      const id = `sample-slip-${payment.day}-${payment.total}`;
      const fields = { ...receiptHolder(payment.parts[0].row), ...slipSize(lines.length) };
      return { lines, attachment: makeRow('attachment', id, fields) };
    });
