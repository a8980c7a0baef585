import { findAccount, remindedMeters } from '@meters/core';
import { StackActions } from '@react-navigation/native';
import { z } from 'zod';
import { alertRows } from '@/services/reminders/reschedule';
import { navigation } from './navigation';
import type { StackParams } from './routes';

const tappedSchema = z.object({ rowId: z.string() });

// Pushed, so that a form of the same kind that is already open keeps what was typed into it.
const open = <Name extends keyof StackParams>(name: Name, params: StackParams[Name]): void =>
  navigation.dispatch(StackActions.push(name, params));

/** Opens what a tapped notification is about, as its row stands now. If the row is gone, the app just opens. */
export function openAlert(data: unknown): void {
  const rowId = tappedSchema.safeParse(data).data?.rowId;
  const { reminders, notes, meters, accounts } = alertRows();
  if (rowId && findAccount({ accounts }, rowId)) return open('PayInstalments', { supplierId: rowId });
  if (notes.some(({ id }) => id === rowId)) return open('NoteEditor', { noteId: rowId });
  if (rowId && meters.some(({ id }) => id === rowId)) return open('MeterHistory', { meterId: rowId });

  const reminder = reminders.find(({ id }) => id === rowId);
  const meterIds = reminder ? remindedMeters(reminder, meters).map(({ id }) => id) : [];
  if (meterIds.length > 0) open(reminder?.kind === 'submit' ? 'Send' : 'ReadingEditor', { meterIds });
}
