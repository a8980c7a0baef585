import type { CommandContext } from '@meters/core';
import { newId } from '@/lib/ids';
import { today } from '@/lib/today';
import { withSampleRows } from './sample';
import { currentStore } from './scope';
import { shownRows } from './shown-rows';

/** What a command reads at this moment: the rows that the screens show. */
export function commandContext(): CommandContext {
  const view = shownRows.getState();
  const { records } = currentStore();
  const rows = view.isSample ? withSampleRows(records) : records;
  return { rows, view, today: today(), now: new Date().toISOString(), newId };
}
