import { create } from 'zustand';
import { logError } from '@/lib/error-log';

export interface ToastMessage {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useLatestToast = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export const toast = (text: string, options: Omit<ToastMessage, 'text'> = {}): void =>
  useLatestToast.setState({ message: { text, ...options } });

/** For `.catch`: tells the user, and keeps the error in the log. */
export const toastFailure =
  (task: string, text: string) =>
  (error: unknown): void => {
    logError(task, error);
    toast(text, { isError: true });
  };

export const hideToast = (): void => useLatestToast.setState({ message: null });
