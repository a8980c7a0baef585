import type { FormStorage } from './form-storage';
import { isDisplaced } from './only-window';

const KEY = 'unsaved-forms';

export const openFormStorage = (): FormStorage => ({
  read: () => localStorage.getItem(KEY),
  write(text) {
    // A tab closes its forms when another takes over, and they are then that tab's to reopen.
    if (!isDisplaced()) localStorage.setItem(KEY, text);
  },
});
