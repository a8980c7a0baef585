import {
  changeLedger,
  changesDevice,
  dialBefore,
  dialOn,
  draftOf,
  findEntry,
  fitsCounter,
  handOverEvents,
  placeOfReading,
  readingOn,
  repeatsReplacement,
  type Dial,
  type EventHandover,
  type Fit,
  type Ledger,
  type ReadingPlace,
  type TypedReading,
} from '../ledger';
import { standingOf } from '../payments';
import { deletionOf, sameValue, update, withEdits, type Edit } from '../rows';
import type { Meter, Reading } from '../schemas';
import { stampAfter } from '../sync';
import { askUser, defineCommand, refuse, type CommandContext, type Plan, type Steps } from './command';
import {
  askFeeBasis,
  reviewDeletion,
  reviewEdits,
  type DeletionQuestion,
  type EffectsQuestion,
  type FeeBasisQuestion,
} from './effects';
import { fitReading } from './fit-reading';
import type { PaymentQuestion } from './payment-sum';
import { confirmStoredEvents, dialEdit, measurementEdit } from './reading-edits';
import { aboutMeter, type ChangedUseQuestion, type ReadingQuestion, type ReadingRefusal } from './reading-questions';
import { checkReadingDate, checkReadingUse } from './reading-slips';
import { planPayment, type PaymentInput } from './record-payment';

type SavingSteps<Other = never> = Steps<
  Other | ReadingQuestion | FeeBasisQuestion | EffectsQuestion,
  ReadingRefusal,
  Plan
>;
type DeletingSteps = Steps<ChangedUseQuestion | FeeBasisQuestion | DeletionQuestion, { kind: 'meter-gone' }, Plan>;

export interface ReadingInput extends TypedReading {
  /** The reading as the form opened it. If its figures were left alone, those that sync has brought since then stay. */
  opened?: Reading;
}

const typedFigures = ({
  takenOn,
  values,
  replacement,
}: Pick<TypedReading, 'takenOn' | 'values' | 'replacement'>): unknown[] => [
  takenOn,
  values,
  replacement?.oldFinal,
  replacement?.newStart,
  replacement?.reset,
];

export const asTyped = ({ id, meterId, takenOn, values, replacement }: Reading): TypedReading => ({
  meterId,
  readingId: id,
  takenOn,
  values,
  replacement,
});

function* ledgerOfMeter({ view }: CommandContext, meterId: string): Steps<never, { kind: 'meter-gone' }, Ledger> {
  return view.ledgers.get(meterId) ?? (yield* refuse({ kind: 'meter-gone' }));
}

function* askAboutChangedUse(meter: Meter, { changedUse }: EventHandover): Steps<ChangedUseQuestion, never, void> {
  if (changedUse) yield* askUser({ kind: 'changed-use', choices: ['go-on'], ...changedUse, ...aboutMeter(meter) });
}

/** The device in use from a reading on, where saving it changes that. */
function dialAfter(place: ReadingPlace, { own, next }: Fit, { takenOn, newDial }: TypedReading): Dial | undefined {
  const { others, saved, handover } = place;
  if (changesDevice(own.reading)) {
    const isMovedHere = place.next && changesDevice(place.next) && !changesDevice(next?.reading);
    if (!isMovedHere || !place.next) return newDial;
    const known = dialOn(others, place.next.takenOn);
    return { ...known, serial: newDial?.serial ?? known.serial };
  }
  const isPassedOn = handover.receiver || (changesDevice(next?.reading) && !changesDevice(place.next));
  const isTakenBack = saved && changesDevice(saved) && !isPassedOn && !repeatsReplacement(others, saved);
  if (isTakenBack) return dialBefore(place, takenOn);
  // A rollover that the user has just confirmed shows how many digits the counter has.
  const { rolloverDigits } = own.reading;
  const isNewRollover = rolloverDigits !== null && !place.former?.rollover && !place.next?.rollover;
  const showsDigits = isNewRollover && own.reading.values.every((value) => fitsCounter(value, rolloverDigits));
  return showsDigits ? { ...dialOn(others, takenOn), digitCapacity: rolloverDigits } : undefined;
}

/** The edits that add or correct one reading, with all that its neighbours need. `reviewEdits` comes after it. */
export function* planReading(
  context: CommandContext,
  { opened, ...input }: ReadingInput,
): Steps<ReadingQuestion, ReadingRefusal, Edit[]> {
  const ledger = yield* ledgerOfMeter(context, input.meterId);
  const current = context.rows.live('reading', input.readingId);
  const isLeftAlone = current && opened && sameValue(typedFigures(input), typedFigures(opened));
  const typed = isLeftAlone ? { ...input, ...asTyped(current) } : input;
  const place = placeOfReading(ledger, typed.readingId, typed.takenOn);

  yield* checkReadingDate(place, typed.takenOn, context.today);
  yield* askAboutChangedUse(ledger.meter, place.handover);
  const { digitCapacity } = typed.newDial ?? dialBefore(place, typed.takenOn);
  const fit = yield* fitReading(place, draftOf(place, typed), digitCapacity);
  const own = fit.own.reading;
  const isRemeasured =
    !current || own.rollover !== current.rollover || !sameValue(typedFigures(own), typedFigures(current));
  if (isRemeasured) yield* checkReadingUse(place, fit);

  const { receiver } = place.handover;
  // A plain next reading stays as it is stored, so that this edit cannot overrule another device's.
  const next = [place.next, fit.next?.reading].some((one) => one?.rollover || one?.replacement) && fit.next?.reading;
  const readings = [own, next, receiver?.id !== (next && next.id) && receiver].filter((one) => typeof one === 'object');
  const dial = dialAfter(place, fit, typed);
  return [
    ...confirmStoredEvents(ledger),
    ...readings.map((reading) => measurementEdit(context.rows, reading)),
    ...(dial ? [dialEdit(changeLedger(ledger, { readings }), typed.takenOn, dial)] : []),
  ];
}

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
  const { reading } = entry;
  const handover = handOverEvents(ledger, entry);
  yield* askAboutChangedUse(ledger.meter, handover);

  const edits = confirmStoredEvents(ledger);
  if (handover.receiver) edits.push(measurementEdit(context.rows, handover.receiver));
  else if (changesDevice(reading) && entry === ledger.entries.at(-1) && !repeatsReplacement(ledger, reading)) {
    edits.push(
      update('meter', ledger.meter, dialBefore(placeOfReading(ledger, readingId, reading.takenOn), reading.takenOn)),
    );
  }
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
