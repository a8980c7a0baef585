import { lastImportSchema, type Edit, type LastImport } from '@meters/core';
import type { SavedImport } from '@meters/core/src/import';
import { z } from 'zod';
import { definePreference } from './preferences';
import { currentStore } from './scope';

/** By meter id. Kept, because a wrong import often shows only later, in the statistics. */
export const lastImports = definePreference('last-imports', z.record(z.string(), lastImportSchema), {});

export function rememberImport({ meterIds, enteredAt }: SavedImport, undo: readonly Edit[]): void {
  const { records } = currentStore();
  const last: LastImport = {
    enteredAt,
    createdIds: undo
      .filter(({ table, deleted }) => deleted && ['meter', 'household'].includes(table))
      .map(({ id }) => id),
    reverts: undo
      .filter(({ deleted }) => !deleted)
      .map((edit) => ({ edit, updatedAt: records.live(edit.table, edit.id)?.updatedAt })),
  };
  lastImports.remember({ ...lastImports.get(), ...Object.fromEntries(meterIds.map((meterId) => [meterId, last])) });
}

export const metersOfImport = ({ enteredAt }: LastImport): string[] =>
  Object.entries(lastImports.get()).flatMap(([meterId, last]) => (last.enteredAt === enteredAt ? meterId : []));
