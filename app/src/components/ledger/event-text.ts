import { handOverEvents, hasRolledOver, type Entry, type Ledger } from '@meters/core';
import { t } from 'i18next';
import { formatDay, formatValues } from '@/lib/format';

/** What happened to the counter before a reading, in whole sentences. */
export function describeCounterEvents(entry: Entry): string[] {
  const { replacement } = entry.reading;
  const sentences = hasRolledOver(entry) ? [t('readings.rolledOver') as string] : [];
  if (!replacement) return sentences;
  const figures = { oldFinal: formatValues(replacement.oldFinal), newStart: formatValues(replacement.newStart) };
  sentences.push(t(replacement.reset ? 'readings.reset.fact' : 'readings.replaced.fact', figures));
  if (replacement.oldSerial) sentences.push(t('readings.replaced.oldSerial', { serial: replacement.oldSerial }));
  return sentences;
}

/** What becomes of a reading's rollover or replacement if the reading is deleted. */
export function describeHandover(ledger: Ledger, entry: Entry): string | undefined {
  const { replacement } = entry.reading;
  if (!replacement && !hasRolledOver(entry)) return undefined;
  const event = replacement ? (replacement.reset ? 'reset' : 'replaced') : 'rollover';
  const { receiver, changedUse } = handOverEvents(ledger, entry);
  return receiver && !changedUse
    ? t(`readings.handover.moves.${event}`, { day: formatDay(receiver.takenOn) })
    : t(`readings.handover.goes.${event}`);
}
