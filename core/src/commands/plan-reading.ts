import {
  asConfirmed,
  changeLedger,
  changesDevice,
  dialBefore,
  dialOn,
  draftOf,
  findEntry,
  fitsCounter,
  hasEvent,
  placeOfReading,
  readingOn,
  repeatsReplacement,
  traitsOf,
  type Dial,
  type EventHandover,
  type Fit,
  type Ledger,
  type ReadingPlace,
  type TypedReading,
} from '../ledger';
import { sameValue, update, withEdits, type Edit } from '../rows';
import type { Reading } from '../schemas';
import { askUser, refuse, type CommandContext, type Steps } from './command';
import { fitReading } from './fit-reading';
import { confirmStoredEvents, dialEdit, measurementEdit } from './reading-edits';
import { aboutMeter, type ChangedUseQuestion, type ReadingQuestion, type ReadingRefusal } from './reading-questions';
import { checkReadingDate, checkReadingUse } from './reading-slips';

export interface ReadingInput extends TypedReading {
  /** The reading as the form opened it. If its figures were left alone, those that sync has brought since then stay. */
  opened?: Reading;
}

type Figures = Pick<TypedReading, 'takenOn' | 'values' | 'replacement' | 'added'>;

function haveSameFigures(a: Figures, b: Figures): boolean {
  const listed = ({ takenOn, values, replacement, added }: Figures): unknown[] => [
    takenOn,
    values,
    replacement?.oldFinal,
    replacement?.newStart,
    replacement?.reset,
    added,
  ];
  return sameValue(listed(a), listed(b));
}

export const asTyped = ({ id, meterId, takenOn, values, replacement, added }: Reading): TypedReading => ({
  meterId,
  readingId: id,
  takenOn,
  values,
  replacement,
  added,
});

/** No screen offers a reading for a meter that takes none, so such a meter counts as gone. */
export function* ledgerOfMeter(
  { view }: CommandContext,
  meterId: string,
): Steps<never, { kind: 'meter-gone' }, Ledger> {
  const ledger = view.ledgers.get(meterId);
  return ledger && traitsOf(ledger.meter).takesReadings ? ledger : yield* refuse({ kind: 'meter-gone' });
}

/** The edits that close the gap which a deleted or moved reading leaves. */
export function* closeGap(
  { rows }: CommandContext,
  ledger: Ledger,
  { receiver, changedUse, dial }: EventHandover,
): Steps<ChangedUseQuestion, never, Edit[]> {
  const { meter } = ledger;
  if (changedUse) yield* askUser({ kind: 'changed-use', choices: ['go-on'], ...changedUse, ...aboutMeter(meter) });
  const edits = confirmStoredEvents(ledger);
  if (receiver) edits.push(measurementEdit(rows, receiver));
  if (dial) edits.push(update('meter', meter, dial));
  return edits;
}

/**
 * A reading that moves away from its replacement leaves a copy, which `withLostReplacements` may need. It is deleted for
 * good, since the user deleted nothing that could be restored.
 */
function deletedCopyOfReplacement({ rows, newId }: CommandContext, ledger: Ledger, readingId: string): Edit[] {
  const entry = rows.live('reading', readingId)?.replacement && findEntry(ledger, readingId);
  return entry
    ? [{ ...measurementEdit(rows, { ...asConfirmed(ledger.meter, entry), id: newId() }), deleted: true, forGood: true }]
    : [];
}

/** The device in use from a reading on, where saving it changes that. */
function dialAfter(place: ReadingPlace, { own, next }: Fit, { takenOn, newDial }: TypedReading): Dial | undefined {
  const { others, former } = place;
  const [nextHad, nextHas] = [place.next, next?.reading].map(changesDevice);
  if (changesDevice(own.reading)) {
    // A replacement that has only moved here put in a device which is known already.
    const known = place.next && nextHad && !nextHas && dialOn(others, place.next.takenOn);
    return known ? { ...known, serial: newDial?.serial ?? known.serial } : newDial;
  }
  const isPassedOn = nextHas && !nextHad;
  if (former && changesDevice(former) && !isPassedOn && !repeatsReplacement(others, former))
    return dialBefore(place, takenOn);

  // A rollover that the user has just confirmed shows how many digits the counter has.
  const { rolloverDigits, values } = own.reading;
  const isNewRollover = rolloverDigits !== null && !former?.rollover && !place.next?.rollover;
  const showsDigits = isNewRollover && values.every((value) => fitsCounter(value, rolloverDigits));
  return showsDigits ? { ...dialOn(others, takenOn), digitCapacity: rolloverDigits } : undefined;
}

/** The edits that add or correct one reading, with all that its neighbours need. `reviewEdits` comes after it. */
export function* planReading(
  context: CommandContext,
  { opened, ...input }: ReadingInput,
): Steps<ReadingQuestion, ReadingRefusal, Edit[]> {
  const ledger = yield* ledgerOfMeter(context, input.meterId);
  const current = context.rows.live('reading', input.readingId);
  const isLeftAlone = current && opened && haveSameFigures(input, opened);
  // A duplicate that only gains a photo goes on not counting.
  if (isLeftAlone && readingOn(ledger, current.takenOn)?.id !== current.id) return [];
  const typed = isLeftAlone ? { ...input, ...asTyped(current) } : input;
  const place = placeOfReading(ledger, typed.readingId, typed.takenOn);

  yield* checkReadingDate(place, typed.takenOn, context.today);
  const edits = yield* closeGap(context, ledger, place.handover);
  const { digitCapacity } = typed.newDial ?? dialBefore(place, typed.takenOn);
  const fit = yield* fitReading(place, draftOf(place, typed), digitCapacity);
  const own = fit.own.reading;
  if (own.rollover !== current?.rollover || !haveSameFigures(own, current)) yield* checkReadingUse(place, fit);

  // A plain next reading stays as it is stored, so that this edit cannot overrule another device's.
  const next = fit.next?.reading;
  const readings = next && place.next && (hasEvent(next) || hasEvent(place.next)) ? [own, next] : [own];
  const dial = dialAfter(place, fit, typed);
  const { rows } = withEdits(context, edits, context.now);
  edits.push(...readings.map((reading) => measurementEdit(rows, reading)));
  if (!place.former) edits.push(...deletedCopyOfReplacement(context, ledger, own.id));
  if (dial) edits.push(dialEdit(changeLedger(place.others, { readings }), typed.takenOn, dial));
  return edits;
}
