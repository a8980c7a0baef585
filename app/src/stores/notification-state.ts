import { create } from 'zustand';
import type { NotificationPermission } from '@/lib/notification-types';

interface NotificationState {
  /** None until the system has answered. */
  permission: NotificationPermission | null;
  /** The system refused part of the last rescheduling. */
  failed: boolean;
}

export const useNotificationState = create<NotificationState>(() => ({ permission: null, failed: false }));
