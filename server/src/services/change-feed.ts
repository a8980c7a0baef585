import type { Database } from '../config/tables';

const feeds = new WeakMap<Database, ChangeFeed>();

export interface ChangeWatch {
  /** Resolves at the first change since the watch began or `next` last resolved, or once the watch is over. */
  next(): Promise<void>;
  isOver(): boolean;
  stop(): void;
}

/** Wakes the pulls that wait, in this process, for an account's next change. */
export class ChangeFeed {
  /** Set where other processes share the database. */
  tellOtherProcesses?: (userId: string) => void;
  isClosed = false;
  private readonly watchers = new Map<string, Set<() => void>>();

  static of(db: Database): ChangeFeed {
    const feed = feeds.get(db) ?? new ChangeFeed();
    feeds.set(db, feed);
    return feed;
  }

  /** Call it after the commit. */
  announce(userId: string): void {
    this.wake(userId);
    this.tellOtherProcesses?.(userId);
  }

  wake(userId: string): void {
    this.watchers.get(userId)?.forEach((wake) => wake());
  }

  wakeAll(): void {
    for (const userId of this.watchers.keys()) this.wake(userId);
  }

  /** Ends every wait, so that none holds up a shutdown. */
  close(): void {
    this.isClosed = true;
    this.wakeAll();
  }

  watch(userId: string, seconds: number): ChangeWatch {
    let isStopped = false;
    let resolveChange: () => void;
    const nextChange = (): Promise<void> => new Promise((resolve) => (resolveChange = resolve));
    let change = nextChange();
    const wake = (): void => resolveChange();
    const own = this.watchers.get(userId) ?? new Set();
    this.watchers.set(userId, own.add(wake));

    const stop = (): void => {
      isStopped = true;
      clearTimeout(timer);
      if (own.delete(wake) && own.size === 0) this.watchers.delete(userId);
      wake();
    };
    const timer = setTimeout(stop, seconds * 1000);
    return {
      next: () => change.then(() => void (change = nextChange())),
      isOver: () => isStopped || this.isClosed,
      stop,
    };
  }
}
