import type { RowReader } from '../rows/row-index';
import type { Reminder } from '../schemas';
import { compareText } from '../values';

/** Whether each meter that was ever ticked or unticked in a reminder is ticked now. */
export function latestTicks(rows: RowReader, reminderId: string): Map<string, boolean> {
  const ticks = rows
    .liveWhere('reminderTick', 'reminderId', reminderId)
    .sort((a, b) => compareText(a.updatedAt, b.updatedAt) || compareText(a.id, b.id));
  return new Map(ticks.map(({ meterId, ticked }) => [meterId, ticked]));
}

/** A reminder whose `meterIds` take in the ticks of devices that had not seen each other's list. */
export function withTicks(rows: RowReader, reminder: Reminder): Reminder {
  const { id, meterIds, tickedMeterIds } = reminder;
  if (tickedMeterIds?.join() !== meterIds.join()) return reminder;
  const ticks = latestTicks(rows, id);
  return {
    ...reminder,
    meterIds: [...new Set([...meterIds, ...ticks.keys()])].filter((one) => ticks.get(one) ?? true),
  };
}
