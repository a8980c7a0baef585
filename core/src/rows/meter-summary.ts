import { z } from 'zod';
import { ENTRY_STATUSES, entriesInMonth, totalAmount, type Ledger } from '../ledger';
import { balanceOf, isInCredit, usesThousandths } from '../payments';
import { daySchema, signedDecimalSchema } from '../schemas';
import { EARLIEST_DAY, groupBy, monthOf, onceEach, toMoney, type Month } from '../values';
import { storedSummaryOf } from './pending-ledger';

export const meterSummarySchema = z.object({
  due: signedDecimalSchema,
  credit: signedDecimalSchema,
  entryCount: z.int(),
  hasAmounts: z.boolean(),
  usesThousandths: z.boolean(),
  /** The date of the last entry. */
  lastDay: daySchema,
  /** The entries of that day's month, added up by status. */
  inMonth: z.array(z.object({ status: z.enum(ENTRY_STATUSES), count: z.int(), amount: signedDecimalSchema })),
});

/** What the top of Home needs of one meter. The device stores it, so that a launch need not price every reading first. */
export type MeterSummary = z.output<typeof meterSummarySchema>;

function addUpMonth(ledger: Ledger, month: Month): MeterSummary['inMonth'] {
  return Array.from(
    groupBy(entriesInMonth(ledger, month), ({ status }) => status),
    ([status, alike]) => ({ status, count: alike.length, amount: toMoney(totalAmount(alike)) }),
  );
}

const summarise = onceEach((ledger: Ledger): MeterSummary => {
  const { entries } = ledger;
  const { due, credit } = balanceOf(ledger);
  const lastDay = entries.at(-1)?.reading.takenOn ?? EARLIEST_DAY;
  return {
    due: toMoney(due),
    credit: toMoney(isInCredit(ledger) ? credit : 0n),
    entryCount: entries.length,
    hasAmounts: entries.some(({ status }) => status === 'priced'),
    usesThousandths: usesThousandths(ledger),
    lastDay,
    inMonth: addUpMonth(ledger, monthOf(lastDay)),
  };
});

/** A pending ledger stays so. */
export const summaryOf = (ledger: Ledger): MeterSummary => storedSummaryOf(ledger) ?? summarise(ledger);

/** Only a month before the last entry's needs the ledger built. */
export function monthSummaryOf(ledger: Ledger, month: Month): MeterSummary['inMonth'] {
  const { lastDay, inMonth } = summaryOf(ledger);
  if (month < monthOf(lastDay)) return addUpMonth(ledger, month);
  return month === monthOf(lastDay) ? inMonth : [];
}
