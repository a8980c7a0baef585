import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useLatestToast = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export const toast = (text: string, options: Omit<ToastMessage, 'text'> = {}): void =>
  useLatestToast.setState({ message: { text, ...options } });

export const hideToast = (): void => useLatestToast.setState({ message: null });
