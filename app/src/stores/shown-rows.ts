import { EMPTY_VIEW } from '@meters/core';
import i18next from 'i18next';
import { createStore, useStore } from 'zustand';
import { today } from '@/lib/today';
import type { RowStoreState } from './rows/row-store';
import { sampleShown, sampleView } from './sample';
import { useOpenScope } from './scope';

export interface ShownRows extends RowStoreState {
  /** The sample home stands in for households only while the user has none. */
  isSample: boolean;
}

const CLOSED: RowStoreState = { ...EMPTY_VIEW, meta: {}, setAside: {}, editCount: 0 };

/** What screens and services read: the open scope's rows, whichever scope that is. */
export const shownRows = createStore<ShownRows>(() => ({ ...CLOSED, isSample: false }));

export const useRows = <T>(select: (rows: ShownRows) => T): T => useStore(shownRows, select);

function publish(): void {
  const own = useOpenScope.getState()?.store.state.getState() ?? CLOSED;
  if (sampleShown.get() && own.households.length > 0) sampleShown.remember(false);
  if (!sampleShown.get()) return shownRows.setState({ ...own, isSample: false });
  const { households, ledgers, attachments } = sampleView(today());
  shownRows.setState({
    ...own,
    households,
    ledgers,
    attachments: [...own.attachments, ...attachments],
    isSample: true,
  });
}

export function showSample(shown: boolean): void {
  sampleShown.remember(shown);
  publish();
}

// The sample's names are in the app's language.
i18next.on('languageChanged', publish);

let stopWatching: (() => void) | undefined;
useOpenScope.subscribe((opened) => {
  stopWatching?.();
  stopWatching = opened?.store.state.subscribe(publish);
  publish();
});
