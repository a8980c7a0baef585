import {
  askUser,
  defineCommand,
  measurementEdit,
  newHouseholdEdits,
  refuse,
  reviewEdits,
  type CommandContext,
  type EffectsQuestion,
  type FeeBasisQuestion,
  type MeterGone,
  type NewHousehold,
  type Plan,
  type Question,
  type Steps,
} from '../commands';
import { importPayments, importRows, PAYMENT_CHOICES, type PaymentChoice } from '../csv/import-rows';
import { planImport } from '../csv/plan-import';
import type { CsvPayment } from '../csv/read-payments';
import { buildLedger, type Ledger } from '../ledger';
import { balanceOf, shareEdit, totalDue } from '../payments';
import { insert, update, withEdits, type Edit, type Snapshot } from '../rows';
import { makeRow, type Timestamp } from '../schemas';
import { sum, type Fixed } from '../values';
import type { MeterImport } from './preview';

export interface ImportInput {
  /** A stored home's id, or a home to create. */
  home: string | Omit<NewHousehold, 'id'>;
  meters: readonly MeterImport[];
}

export interface PaymentResult {
  payments: number;
  due: Fixed;
  credit: Fixed;
}

/** How the meters would stand under each answer. */
export interface ImportPaymentsQuestion extends Question<PaymentChoice> {
  kind: 'import-payments';
  results: Record<PaymentChoice, PaymentResult>;
  /** None of the meters has a price yet, so the answers differ only later. */
  isUnpriced: boolean;
}

export interface SavedImport extends Plan {
  householdId: string;
  meterIds: string[];
  readings: number;
  /** Shared by all its readings and tariffs. */
  enteredAt: Timestamp;
}

interface MeterEdits {
  meterId: string;
  edits: Edit[];
  /** What the file says of each new reading's payment, by the reading's id. */
  added: Map<string, CsvPayment | undefined>;
}

function* meterEdits(
  context: CommandContext,
  householdId: string,
  { target, file, prices }: MeterImport,
  place: number,
): Steps<never, MeterGone, MeterEdits> {
  const edits: Edit[] = [];
  const meterId = 'meterId' in target ? target.meterId : context.newId();
  let ledger = context.view.ledgers.get(meterId);
  if ('fields' in target) {
    // Meters are listed by their age, so this keeps the file's order.
    const createdAt = new Date(Date.parse(context.now) + place).toISOString();
    const fields = { ...target.fields, ...prices?.fees, householdId, createdAt };
    edits.push(insert('meter', meterId, fields));
    ledger = buildLedger(makeRow('meter', meterId, fields), [], []);
  } else if (ledger && prices) edits.push(update('meter', ledger.meter, prices.fees));
  if (!ledger) return yield* refuse({ kind: 'meter-gone' });

  const enteredAt = context.now;
  for (const terms of prices?.tariffs ?? [])
    edits.push(insert('tariff', context.newId(), { meterId, enteredAt, ...terms }));
  const plan = planImport(ledger, file);
  edits.push(...plan.changed.map((reading) => measurementEdit(context.rows, reading)));
  const added: MeterEdits['added'] = new Map();
  importRows(ledger, plan, { enteredAt }).readings.forEach((fields, index) => {
    const id = context.newId();
    edits.push(insert('reading', id, fields));
    // What a household paid beside its first reading was for use before it, and is no credit.
    const isForEarlierUse = plan.entries[index]?.status === 'baseline' && !file.isExport;
    added.set(id, isForEarlierUse ? undefined : plan.readings[index]?.payment);
  });
  return { meterId, edits, added };
}

/** No payment is recorded unless the user says that it was made. `after` has the readings already. */
function* paymentEdits(
  context: CommandContext,
  after: Snapshot,
  meters: readonly MeterEdits[],
): Steps<ImportPaymentsQuestion, never, Edit[]> {
  const ledgersIn = ({ view }: Snapshot): Ledger[] => meters.flatMap(({ meterId }) => view.ledgers.get(meterId) ?? []);
  const added = new Map(meters.flatMap((meter) => [...meter.added]));
  const optionOf = (choice: PaymentChoice): { edits: Edit[]; result: PaymentResult } => {
    const shares = ledgersIn(after).flatMap((ledger) => importPayments(ledger, added, choice));
    const edits = shares.map((share) => shareEdit(context, { ...share, createdAt: context.now }, { settles: false }));
    const ledgers = ledgersIn(withEdits(after, edits, context.now));
    return {
      edits,
      result: {
        payments: edits.length,
        due: totalDue(ledgers),
        credit: sum(ledgers.map((ledger) => balanceOf(ledger).credit)),
      },
    };
  };
  const options = { unpaid: optionOf('unpaid'), file: optionOf('file'), settled: optionOf('settled') };
  const results = { unpaid: options.unpaid.result, file: options.file.result, settled: options.settled.result };
  const choices = PAYMENT_CHOICES.filter((choice) => choice === 'unpaid' || results[choice].payments > 0);
  if (choices.length === 1) return [];
  const isUnpriced = ledgersIn(after).every(({ tariffs }) => tariffs.length === 0);
  return options[yield* askUser<ImportPaymentsQuestion>({ kind: 'import-payments', choices, results, isUnpriced })]
    .edits;
}

/** Saves a whole file as one: its home and meters where they are new, its readings, and what the user says was paid. */
export const importFile = defineCommand(function* (
  context,
  { home, meters }: ImportInput,
): Steps<ImportPaymentsQuestion | FeeBasisQuestion | EffectsQuestion, MeterGone, SavedImport> {
  const householdId = typeof home === 'string' ? home : context.newId();
  if (home === householdId && !context.rows.live('household', home)) yield* refuse({ kind: 'meter-gone' });
  const filled: MeterEdits[] = [];
  for (const [place, meter] of meters.entries()) {
    const planned = yield* meterEdits(context, householdId, meter, place);
    if (planned.added.size > 0) filled.push(planned);
  }
  const homeEdits = typeof home === 'string' ? [] : newHouseholdEdits(context, { id: householdId, ...home });
  const reviewed = yield* reviewEdits(context, [...homeEdits, ...filled.flatMap(({ edits }) => edits)]);
  return {
    edits: [...reviewed.edits, ...(yield* paymentEdits(context, reviewed.after, filled))],
    householdId,
    meterIds: filled.map(({ meterId }) => meterId),
    readings: filled.reduce((count, { added }) => count + added.size, 0),
    enteredAt: context.now,
  };
});
