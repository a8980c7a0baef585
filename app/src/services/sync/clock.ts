import { CLOCK_TOLERANCE_MS, type Timestamp } from '@meters/core';
import { z } from 'zod';
import { defineMeta } from '@/stores/rows/meta';
import type { RowStore } from '@/stores/rows/row-store';

const timeOfLastPull = new WeakMap<RowStore['state'], number>();
const acceptedSkew = defineMeta('acceptedSkew', z.number());

export const noteServerTime = (store: RowStore, time: Timestamp): void =>
  void timeOfLastPull.set(store.state, Date.parse(time));

/** How far the device's clock is ahead of the server's. It is exact only just after a pull, and `Infinity` before the first. */
export const clockSkewMs = (store: RowStore): number => store.now() - (timeOfLastPull.get(store.state) ?? -Infinity);

export const clocksAgree = (store: RowStore): boolean => Math.abs(clockSkewMs(store)) <= CLOCK_TOLERANCE_MS;

export const isSkewAccepted = (store: RowStore): boolean =>
  Math.abs(clockSkewMs(store) - (acceptedSkew.read(store) ?? 0)) <= CLOCK_TOLERANCE_MS;

/** The user's word to sync in spite of this difference. Another difference is asked about again. */
export const acceptSkew = (store: RowStore, skewMs: number): Promise<void> =>
  store.transact((transaction) => acceptedSkew.write(transaction, skewMs));

/** The device's time where the clocks agree, and otherwise the server's. */
export const agreedNowMs = (store: RowStore): number => store.now() - (clocksAgree(store) ? 0 : clockSkewMs(store));
