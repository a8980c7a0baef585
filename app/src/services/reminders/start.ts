import type { RowsView } from '@meters/core';
import i18next from 'i18next';
import { AppState } from 'react-native';
import { notifier } from '@/lib/notifications';
import { shownRows } from '@/stores/shown-rows';
import { reschedule } from './reschedule';

const remindsOfMeters = ({ reminders, ledgers }: RowsView): boolean =>
  reminders.length > 0 || [...ledgers.values()].some(({ meter }) => meter.verifyBy);

/** Reschedules at launch, on foreground, in a new language, and whenever the rows change. */
export function startReminders(onTap: (data: unknown) => void): () => void {
  void reschedule();
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && void reschedule());
  const stopWatching = shownRows.subscribe((now, before) => {
    const metersMatter = now.ledgers !== before.ledgers && [now, before].some(remindsOfMeters);
    const rowsChanged = (['reminders', 'notes', 'accounts'] as const).some((part) => now[part] !== before[part]);
    if (metersMatter || rowsChanged) void reschedule();
  });
  const stopTaps = notifier.onTap(onTap);
  i18next.on('languageChanged', reschedule);
  return () => {
    i18next.off('languageChanged', reschedule);
    foreground.remove();
    stopWatching();
    stopTaps();
  };
}
