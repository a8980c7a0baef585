import type { MonthlyRule } from '@meters/core';

export interface NotificationPermission {
  status: 'granted' | 'denied' | 'undetermined' | 'unsupported';
  /** Whether asking would show the system's prompt. Android reports `denied` before it has ever asked. */
  canAsk: boolean;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Handed back when the notification is tapped. */
  data: Record<string, string>;
  /** Epoch milliseconds. */
  at: number;
  repeat: MonthlyRule | null;
}

/** Local notifications, as the phone and the browser each provide them. */
export interface Notifier {
  /** False where notifications fire only while the app is open. */
  firesWhenClosed: boolean;
  /** Call before anything else. Android shows the name in its settings. */
  prepare: (channelName: string) => Promise<void>;
  permission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<unknown>;
  pendingIds: () => Promise<string[]>;
  /** Replaces a pending notification with the same id. */
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Reports each tap once, including the one that started the app. Returns the way to stop. */
  onTap: (listener: (data: unknown) => void) => () => void;
}
