import { directDebitEdits, localDay } from '@meters/core';
import { logFailure } from '@/lib/error-log';
import { today } from '@/lib/today';
import { commandContext } from '@/stores/command-context';
import { currentScope, LOCAL_SCOPE } from '@/stores/scope';
import { shownRows } from '@/stores/shown-rows';
import { useSyncStatus } from '../sync/connection';

/** Another device may have changed the sum or ended the debit, so a signed-in one first tries to hear from the server. */
function isUpToDate(): boolean {
  const { syncedAt, problem, skewMs } = useSyncStatus.getState();
  const hasTried = problem !== null || (syncedAt !== null && localDay(new Date(syncedAt)) === today());
  return currentScope().scope === LOCAL_SCOPE || (hasTried && skewMs === null);
}

function recordDebits(): void {
  const edits = shownRows.getState().accounts.length > 0 && isUpToDate() ? directDebitEdits(commandContext()) : [];
  // If this fails, the instalments show as due until the next try.
  if (edits.length > 0) currentScope().store.edit(edits).catch(logFailure('record direct debits'));
}

/** Records the instalments that are paid by direct debit as they fall due. Returns how to stop. */
export function startDirectDebits(): () => void {
  recordDebits();
  const stops = [
    useSyncStatus.subscribe(({ isSyncing }) => isSyncing || recordDebits()),
    shownRows.subscribe(
      (now, before) => (now.accounts === before.accounts && now.today === before.today) || recordDebits(),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
