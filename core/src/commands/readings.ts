import { dialOf, findEntry, handOverEvents, readingOn, type TypedReading } from '../ledger';
import { standingOf } from '../payments';
import { deletionOf, update, withEdits, type Edit } from '../rows';
import { stampAfter } from '../sync';
import { defineCommand, type Plan, type Steps } from './command';
import {
  askFeeBasis,
  reviewDeletion,
  reviewEdits,
  type DeletionQuestion,
  type EffectsQuestion,
  type FeeBasisQuestion,
} from './effects';
import type { PaymentQuestion } from './payment-sum';
import { asTyped, closeGap, ledgerOfMeter, planReading, type ReadingInput } from './plan-reading';
import type { ChangedUseQuestion, ReadingQuestion, ReadingRefusal } from './reading-questions';
import { planPayment, type PaymentInput } from './record-payment';

type SavingSteps<Other = never> = Steps<
  Other | ReadingQuestion | FeeBasisQuestion | EffectsQuestion,
  ReadingRefusal,
  Plan
>;
type DeletingSteps = Steps<ChangedUseQuestion | FeeBasisQuestion | DeletionQuestion, { kind: 'meter-gone' }, Plan>;

/** Adds or corrects a reading of each of one or more meters, as one save. */
export const saveReadings = defineCommand(function* (context, readings: readonly ReadingInput[]): SavingSteps {
  const edits: Edit[] = [];
  for (const reading of readings) edits.push(...(yield* planReading(context, reading)));
  return yield* reviewEdits(context, edits, { shownIds: readings.map(({ readingId }) => readingId) });
});

export interface SaveReadingInput extends ReadingInput {
  /** The edits that add and remove the reading's photos. */
  photos?: readonly Edit[];
  /** Set where the user marked it as paid. */
  payment?: PaymentInput;
}

export const saveReading = defineCommand(function* (
  context,
  { photos = [], payment, ...input }: SaveReadingInput,
): SavingSteps<PaymentQuestion> {
  const { meterId, readingId } = input;
  const plan = yield* reviewEdits(context, yield* planReading(context, input), { shownIds: [readingId] });
  const edits = [...plan.edits, ...photos];
  const ledger = plan.after.view.ledgers.get(meterId);
  const entry = payment && ledger && findEntry(ledger, readingId);
  if (!entry) return { edits };
  const after = { ...context, ...withEdits(plan.after, photos, context.now) };
  return { edits: [...edits, ...(yield* planPayment(after, [standingOf(ledger, entry)], payment))] };
});

type ReadingKey = Pick<TypedReading, 'meterId' | 'readingId'>;

export const deleteReading = defineCommand(function* (context, { meterId, readingId }: ReadingKey): DeletingSteps {
  const ledger = yield* ledgerOfMeter(context, meterId);
  const entry = findEntry(ledger, readingId);
  if (!entry) return { edits: [] };
  const handover = handOverEvents(ledger, entry);
  const edits = yield* closeGap(context, ledger, handover);
  if (handover.dial) edits.push(update('reading', entry.reading, { removedDial: dialOf(ledger.meter) }));
  return yield* reviewDeletion(context, [...edits, ...deletionOf(context.rows, 'reading', readingId)]);
});

/** Of two readings with one date, lets this one count. */
export const preferReading = defineCommand(function* (context, { meterId, readingId }: ReadingKey): SavingSteps {
  const ledger = yield* ledgerOfMeter(context, meterId);
  const reading = findEntry(ledger, readingId)?.reading;
  const counting = reading && readingOn(ledger, reading.takenOn);
  if (!reading || !counting || counting === reading) return { edits: [] };
  const edits = yield* planReading(context, asTyped(reading));
  const enteredAt = stampAfter(Date.parse(context.now), counting.enteredAt);
  return yield* reviewEdits(context, [...edits, update('reading', reading, { enteredAt })], {
    shownIds: [counting.id],
  });
});

/** Asks how a meter's fee is charged, where readings from another device have made it matter. */
export const chooseFeeBasis = defineCommand(function* (context, { meterId }: { meterId: string }) {
  const ledger = context.view.ledgers.get(meterId);
  return { edits: ledger ? yield* askFeeBasis(ledger) : [] };
});
