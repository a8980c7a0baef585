import { AppState } from 'react-native';
import { notifier } from '@/lib/notifications';
import { shownRows } from '@/stores/shown-rows';
import { reschedule } from './reschedule';

/** Reschedules at launch, on foreground and whenever an edit, a pull or another account changes the rows. */
export function startReminders(onTap: (data: unknown) => void): () => void {
  void reschedule();
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && void reschedule());
  const stopWatching = shownRows.subscribe((now, before) => {
    const metersMatter = now.reminders.length > 0 && now.ledgers !== before.ledgers;
    if (metersMatter || now.reminders !== before.reminders || now.notes !== before.notes) void reschedule();
  });
  const stopTaps = notifier.onTap(onTap);
  return () => {
    foreground.remove();
    stopWatching();
    stopTaps();
  };
}
