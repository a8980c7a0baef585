import {
  planAlerts,
  summariseNote,
  verifyByOf,
  type AlertRows,
  type AlertSource,
  type Fixed,
  type Meter,
  type Note,
  type PlannedAlert,
  type Reminder,
  type Supplier,
} from '@meters/core';
import { t } from 'i18next';
import { logError, logFailure } from '@/lib/error-log';
import { formatDay, formatMoney } from '@/lib/format';
import { mergeCalls } from '@/lib/merge-calls';
import type { LocalNotification } from '@/lib/notification-types';
import { notifier } from '@/lib/notifications';
import { homeCurrency } from '@/stores/currency';
import { useNotificationState } from '@/stores/notification-state';
import { shownRows } from '@/stores/shown-rows';

const NO_ROWS: AlertRows = { reminders: [], notes: [], meters: [], accounts: [] };

export function alertRows(): AlertRows {
  const { reminders, notes, ledgers, accounts } = shownRows.getState();
  const meters = [...ledgers.values()].map((ledger) => ({ ...ledger.meter, verifyBy: verifyByOf(ledger) }));
  return { reminders, notes, accounts, meters };
}

type Wording = Pick<LocalNotification, 'title' | 'body'>;

export const reminderWording = ({ kind }: Pick<Reminder, 'kind'>, meters: readonly Meter[]): Wording => ({
  title: t(`reminders.alert.${kind}`),
  body: meters.map(({ name }) => name).join(', '),
});

export function noteWording(note: Pick<Note, 'title' | 'body'>): Wording {
  const { headline, excerpt } = summariseNote(note);
  return { title: headline || t('notebook.untitled'), body: excerpt };
}

export const verificationWording = ({ name, verifyBy }: Pick<Meter, 'name' | 'verifyBy'>): Wording => ({
  title: t('kinds.verification.alert', { name }),
  body: t('kinds.verification.soon', { day: formatDay(verifyBy ?? '') }),
});

export const instalmentWording = ({ name, householdId }: Supplier, amount: Fixed): Wording => ({
  title: t('suppliers.instalment.alert'),
  body: t('suppliers.instalment.alertText', { amount: formatMoney(amount, homeCurrency(householdId)), name }),
});

function wordingOf(source: AlertSource): Wording {
  if (source.table === 'reminder') return reminderWording(source.row, source.meters);
  if (source.table === 'note') return noteWording(source.row);
  return source.table === 'meter' ? verificationWording(source.row) : instalmentWording(source.row, source.amount);
}

const toNotification = ({ source, ...timing }: PlannedAlert): LocalNotification => ({
  ...timing,
  ...wordingOf(source),
  data: { rowId: source.row.id },
});

async function applyPlan(): Promise<void> {
  await notifier.prepare(t('reminders.title'));
  const permission = await notifier.permission();
  useNotificationState.setState({ permission });
  const pendingIds = await notifier.pendingIds();
  const { schedule, cancel } = planAlerts(
    permission.status === 'granted' ? alertRows() : NO_ROWS,
    pendingIds,
    Date.now(),
  );
  // Cancelling comes first, to make room under the cap. One refusal must not hold back the others.
  const results = [
    ...(await Promise.allSettled(cancel.map(notifier.cancel))),
    ...(await Promise.allSettled(schedule.map(toNotification).map(notifier.schedule))),
  ];
  useNotificationState.setState({ failed: results.some(({ status }) => status === 'rejected') });
}

/** Brings the system's pending notifications in line with the rows. */
export const reschedule = mergeCalls(() =>
  applyPlan().catch((error: unknown) => {
    logError('schedule reminders', error);
    useNotificationState.setState({ failed: true });
  }),
);

/** Shows the system's prompt, if it has one left to show. */
export async function askForNotifications(): Promise<void> {
  // Whatever came of the prompt, rescheduling reads the permission afresh and reports a failure.
  if (useNotificationState.getState().permission?.canAsk)
    await notifier.requestPermission().catch(logFailure('ask for notifications'));
  await reschedule();
}
