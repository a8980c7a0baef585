import { useEffect, useState } from 'react';
import type { RowStore } from '@/stores/rows/row-store';
import { useOpenScope } from '@/stores/scope';

/** For work that reads every deleted row. It runs once the store has been still for `delayMs`, so that no save waits for it. */
export function useStoreScan<T>(scan: (store: RowStore) => T, delayMs: number): T | undefined {
  const store = useOpenScope((opened) => opened?.store);
  const [result, setResult] = useState<T>();
  useEffect(() => {
    if (!store) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const schedule = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => setResult(scan(store)), delayMs);
    };
    schedule();
    const unsubscribe = store.state.subscribe(schedule);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, scan, delayMs]);
  return result;
}
