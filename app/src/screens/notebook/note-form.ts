import {
  addDays,
  localClockTime,
  localDay,
  localMoment,
  noteTable,
  reminderTable,
  type NewFields,
  type Note,
} from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { trimmed } from '@/components/fields/text-schemas';
import { typedDay } from '@/components/fields/typed-day-schema';
import { today } from '@/lib/today';

const { title, body, reminderOn, done } = noteTable.fields.shape;

/** The form as typed, before any rule. */
const typedNoteSchema = z.object({
  title: z.string(),
  body: z.string(),
  hasDue: z.boolean(),
  dueDay: z.string(),
  dueTime: z.string(),
  reminderOn,
  done,
});
export type NoteForm = z.input<typeof typedNoteSchema>;

export function noteFormOf(note: Note | undefined): NoteForm {
  const due = note?.dueAt ? new Date(note.dueAt) : null;
  return {
    title: note?.title ?? '',
    body: note?.body ?? '',
    hasDue: due !== null,
    dueDay: due ? localDay(due) : addDays(today(), 1),
    dueTime: due ? localClockTime(due) : '09:00',
    reminderOn: note?.dueAt ? note.reminderOn : true,
    done: note?.done ?? false,
  };
}

/** Turns the form into a note's fields. A reminder that was set before may lie in the past; a new one may not. */
export const noteFormSchema = (opened: Note | undefined, hasPhotos: boolean): z.ZodType<NewFields<'note'>, NoteForm> =>
  typedNoteSchema
    .extend({ title: trimmed(title), body })
    .transform(({ hasDue, dueDay, dueTime, ...fields }, context) => {
      function refuse(field: keyof NoteForm, message: string): never {
        context.addIssue({ code: 'custom', path: [field], message });
        return z.NEVER;
      }
      if (!fields.title && !fields.body.trim() && !hasPhotos) return refuse('title', t('notebook.blank'));
      if (!hasDue) return { ...fields, dueAt: null, reminderOn: false };
      const dayProblem = typedDay.safeParse(dueDay).error?.issues[0];
      if (dayProblem) return refuse('dueDay', dayProblem.message);
      if (!reminderTable.fields.shape.time.safeParse(dueTime).success)
        return refuse('dueTime', t('common.invalid.time'));

      const before = noteFormOf(opened);
      const keptDueAt = dueDay === before.dueDay && dueTime === before.dueTime ? opened?.dueAt : null;
      const dueAt = keptDueAt ?? localMoment(dueDay, dueTime).toISOString();
      const setsReminder = fields.reminderOn && !fields.done && !(keptDueAt && before.reminderOn);
      if (setsReminder && Date.parse(dueAt) <= Date.now()) return refuse('dueTime', t('notebook.past'));
      return { ...fields, dueAt };
    });
