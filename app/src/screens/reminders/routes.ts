import type { Routes } from '@/navigation/routes';
import { ReminderEditorScreen } from './ReminderEditor.screen';
import { RemindersScreen } from './Reminders.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Reminders: undefined;
    ReminderEditor: { reminderId?: string } | undefined;
  }
}

export const reminderRoutes = {
  Reminders: { screen: RemindersScreen, path: 'reminders' },
  ReminderEditor: { screen: ReminderEditorScreen, path: 'reminder' },
} satisfies Routes;
