import { nextMonthlyTime } from '@meters/core';
import type { LocalNotification, NotificationPermission, Notifier } from './notification-types';

/** Timers stand still while a computer sleeps, so the wall clock is read at least this often. */
const LONGEST_WAIT_MS = 30_000;

const pending = new Map<string, LocalNotification>();
const tapListeners = new Set<(data: unknown) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

// A phone stops a page's timers once it is out of sight, so there a reminder goes into the calendar.
const isSupported = (): boolean =>
  window.isSecureContext && 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

function currentPermission(): NotificationPermission {
  if (!isSupported()) return { status: 'unsupported', canAsk: false };
  const { permission } = Notification;
  return permission === 'default' ? { status: 'undetermined', canAsk: true } : { status: permission, canAsk: false };
}

function show({ title, body, data }: LocalNotification): void {
  const shown = new Notification(title, { body });
  shown.onclick = () => {
    window.focus();
    shown.close();
    for (const listener of tapListeners) listener(data);
  };
}

function showDueAndWait(): void {
  clearTimeout(timer);
  const now = Date.now();
  for (const notification of [...pending.values()].filter(({ at }) => at <= now)) {
    const { id, repeat } = notification;
    if (repeat) pending.set(id, { ...notification, at: nextMonthlyTime(repeat, now) });
    else pending.delete(id);
    show(notification);
  }
  const waits = [...pending.values()].map(({ at }) => at - now);
  if (waits.length > 0) timer = setTimeout(showDueAndWait, Math.min(LONGEST_WAIT_MS, ...waits));
}

export const notifier: Notifier = {
  firesWhenClosed: false,

  prepare: async () => undefined,

  permission: async () => currentPermission(),

  requestPermission: () => Notification.requestPermission(),

  async pendingIds() {
    // After a sleep, what fell due is shown before a new plan can drop it.
    showDueAndWait();
    return [...pending.keys()];
  },

  async schedule(notification) {
    pending.set(notification.id, notification);
    showDueAndWait();
  },

  cancel: async (id) => void pending.delete(id),

  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
