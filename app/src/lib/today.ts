import { localDay, type Day } from '@meters/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const today = (): Day => localDay(new Date());

/** Calls back each minute and on return to the app. Returns how to stop. */
export function watchClock(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** Follows midnight, also when the app slept through it. */
export const useToday = (): Day => useSyncExternalStore(watchClock, today);
