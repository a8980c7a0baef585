import {
  asTyped,
  dialEdit,
  planReading,
  type CommandContext,
  type ReadingQuestion,
  type ReadingRefusal,
  type Steps,
} from '../commands';
import { hasEvent, indexFrom, type Ledger } from '../ledger';
import { update, withEdits, type Edit } from '../rows';
import type { Reading } from '../schemas';
import { compareText } from '../values';

const followerOf = (ledger: Ledger | undefined, { takenOn }: Reading): Reading | undefined =>
  ledger?.entries[indexFrom(ledger, takenOn)]?.reading;

/**
 * A deleted reading leaves its rollover or replacement to the next one. Where that may have happened, the reading is
 * fitted in as a typed one is, so that the event counts once.
 */
export function* restoreReadings(
  context: CommandContext,
  readings: readonly Reading[],
): Steps<ReadingQuestion, ReadingRefusal, Edit[]> {
  const edits: Edit[] = [];
  for (const reading of [...readings].sort((a, b) => compareText(a.takenOn, b.takenOn))) {
    const ledger = context.view.ledgers.get(reading.meterId);
    const follower = followerOf(ledger, reading);
    // Of many readings that went together, those without an event are known to fit between the others.
    if (follower && hasEvent(follower) && (hasEvent(reading) || readings.length === 1)) {
      edits.push(...(yield* planReading({ ...context, ...withEdits(context, edits, context.now) }, asTyped(reading))));
      continue;
    }
    edits.push({ table: 'reading', id: reading.id, deleted: false });
    if (ledger && reading.removedDial) {
      edits.push(
        dialEdit(ledger, reading.takenOn, reading.removedDial),
        update('reading', reading, { removedDial: null }),
      );
    }
  }
  return edits;
}
