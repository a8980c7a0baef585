import { plainCommand } from '../commands/command';
import { insert, update, type Edit } from '../rows';
import type { Fields, Reminder } from '../schemas';
import { latestTicks, withTicks } from './ticks';

export type ReminderFields = Omit<Fields<'reminder'>, 'tickedMeterIds'>;

interface ReminderInput {
  id: string;
  /** The reminder as the editor showed it. None for a new one. */
  opened: Reminder | undefined;
  fields: ReminderFields;
}

/** Stores what the user changed, over whatever sync has brought meanwhile. A reminder deleted elsewhere comes back. */
export const saveReminder = plainCommand(({ rows, newId }, { id, opened, fields }: ReminderInput): Edit[] => {
  const stored = rows.stored('reminder', id);
  if (!opened || !stored) return [insert('reminder', id, fields)];
  const { meterIds: chosen, ...others } = fields;
  const edit: Edit = { ...update('reminder', opened, others), deleted: false };
  const toggled = [...opened.meterIds, ...chosen].filter(
    (one) => opened.meterIds.includes(one) !== chosen.includes(one),
  );
  if (toggled.length === 0) return [edit];

  const kept = withTicks(rows, stored).meterIds.filter((one) => !toggled.includes(one));
  const meterIds = [...kept, ...toggled.filter((one) => chosen.includes(one))];
  // A client that writes `meterIds` alone leaves ticks behind that must not count again now.
  const outdated = [...latestTicks(rows, id)].flatMap(([one, ticked]) =>
    ticked === meterIds.includes(one) ? [] : one,
  );
  const ticks = rows.liveWhere('reminderTick', 'reminderId', id);
  return [
    edit,
    update('reminder', stored, { meterIds, tickedMeterIds: meterIds }),
    ...[...new Set([...toggled, ...outdated])].flatMap((meterId) => {
      const ticked = meterIds.includes(meterId);
      const own = ticks.filter((tick) => tick.meterId === meterId);
      if (own.length === 0) return insert('reminderTick', newId(), { reminderId: id, meterId, ticked });
      return own.map((tick) => update('reminderTick', tick, { ticked }));
    }),
  ];
});
