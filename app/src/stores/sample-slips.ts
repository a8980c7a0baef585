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

const linesOf = ({ day, parts, total }: Payment): string[] => [
  centred('City utilities'),
  centred('Sample receipt'),
  '',
  spread('Date', day),
  RULE,
  ...parts.map(({ ledger, paid }) => spread(ledger.meter.name, toMoney(paid))),
  RULE,
  spread('Total', toMoney(total)),
  '',
  centred('*** Paid ***'),
  '',
  centred('Thank you'),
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
      const id = `sample-${payment.day}-${payment.total}`;
      const fields = { ...receiptHolder(payment.parts[0].row), ...slipSize(lines.length) };
      return { lines, attachment: makeRow('attachment', id, fields) };
    });
