import { createMMKV } from 'react-native-mmkv';

/** One text that is stored before `write` returns, since nothing warns the app that it is about to be ended. */
export interface FormStorage {
  read(): string | null | undefined;
  write(text: string): void;
}

export function openFormStorage(): FormStorage {
  const file = createMMKV({ id: 'unsaved-forms' });
  return { read: () => file.getString('forms'), write: (text) => file.set('forms', text) };
}
