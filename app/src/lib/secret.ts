import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name: string): Promise<string | null> => getItemAsync(name, OPTIONS);

/** A value of `null` removes it. */
export const writeSecret = (name: string, value: string | null): Promise<void> =>
  value === null ? deleteItemAsync(name, OPTIONS) : setItemAsync(name, value, OPTIONS);
