import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Reminders: undefined;
    ReminderEditor: { reminderId?: string } | undefined;
  }
}

export const reminderRoutes = {
  Reminders: { screen: later('RemindersScreen'), path: 'reminders' },
  ReminderEditor: { screen: later('ReminderEditorScreen'), path: 'reminder' },
} satisfies Routes;
