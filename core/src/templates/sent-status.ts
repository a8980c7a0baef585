import { plainCommand } from '../commands/command';
import { entryRowEdits, update } from '../rows';
import type { Reading, Timestamp } from '../schemas';
import { toDecimal, toFixed } from '../values';

export type SentStatus = 'unsent' | 'sent' | 'changed';

const figuresSentAt = (at: Timestamp, { takenOn, values, isWorkedOut, confirmedUse }: Reading): string =>
  [at, takenOn, ...((isWorkedOut && confirmedUse) || values).map((value) => toDecimal(toFixed(value)))].join(' ');

/** `changed` means that the recipient has another date or other values than the reading has now. */
export function sentStatusOf(reading: Reading): SentStatus {
  const { submittedAt, submittedFigures, enteredAt } = reading;
  if (!submittedAt) return 'unsent';
  // Times alone miss a correction that the sending device had not seen, so they serve only where no figures were kept.
  const isChanged = submittedFigures?.startsWith(submittedAt)
    ? submittedFigures !== figuresSentAt(submittedAt, reading)
    : (enteredAt ?? '') > submittedAt;
  return isChanged ? 'changed' : 'sent';
}

/** Takes the readings as the message had them, since sync may correct one while the composer is open. */
export const markSent = plainCommand((context, readings: readonly Reading[]) =>
  readings.flatMap((reading) => [
    ...entryRowEdits(context, reading.id),
    update('reading', reading, { submittedAt: context.now, submittedFigures: figuresSentAt(context.now, reading) }),
  ]),
);
