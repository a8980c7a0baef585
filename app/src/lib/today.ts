import { localDay, stampAfter, type Day, type Timestamp } from '@meters/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const today = (): Day => localDay(new Date());

/** Now, or just after a time that another device's clock put ahead of now. */
export const nowOrAfter = (other: Timestamp | null | undefined): Timestamp => stampAfter(Date.now(), other);

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** Follows midnight, also when the app slept through it. */
export const useToday = (): Day => useSyncExternalStore(watchClock, today);
