import { deletionOf, update, type Edit, type NewFields, type Row } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { newId } from '@/lib/ids';
import { currentStore } from '@/stores/scope';
import { confirmDeletion } from './feedback/ask';
import { save } from './feedback/save';
import { useKeptState } from './feedback/useKept';
import { useLeaveGuard } from './feedback/useLeaveGuard';

const WORDING = { note: 'notebook', reminder: 'reminders', template: 'templates' } as const;
type EditedTable = keyof typeof WORDING;

export interface OpenedRow<T extends EditedTable> {
  table: T;
  id: string;
  /** As it was when the editor opened. None for a new row. */
  row: Row<T> | undefined;
}

/** Holds on to the row that an editor opened, so that a sync cannot take the form away. None if the id names no row. */
export function useOpenedRow<T extends EditedTable>(table: T, id: string | undefined): OpenedRow<T> | null {
  return useKeptState<OpenedRow<T> | null>('row', () => {
    if (id === undefined) return { table, id: newId(), row: undefined };
    const row = currentStore().records.live(table, id);
    return row ? { table, id, row } : null;
  })[0];
}

interface RowEditor<T extends EditedTable> {
  /** Leaves the editor once stored. Gives whether it did. */
  store: (fields: NewFields<T>, alongside?: readonly Edit[]) => Promise<boolean>;
  remove: () => Promise<void>;
  /** Leaves without a question, for an editor that saves through a command. */
  leave: () => void;
}

/** Saving, deleting and the question before leaving, for the editor of a note, a reminder or a template. */
export function useRowEditor<T extends EditedTable, Typed extends FieldValues, Result>(
  { table, id, row }: OpenedRow<T>,
  form: UseFormReturn<Typed, unknown, Result>,
  hasChanges?: boolean,
): RowEditor<T> {
  const navigation = useNavigation();
  const release = useLeaveGuard(form, hasChanges);
  const wording = WORDING[table as EditedTable];

  function leave(): void {
    release();
    navigation.goBack();
  }

  async function saveAndLeave(...toSave: Parameters<typeof save>): Promise<boolean> {
    if (!(await save(...toSave))) return false;
    leave();
    return true;
  }

  return {
    leave,
    store(fields, alongside = []) {
      // If another device deleted the row meanwhile, saving brings it back.
      const edit: Edit = row ? { ...update(table, row, fields), deleted: false } : { table, id, fields };
      return saveAndLeave([edit, ...alongside], { done: t('common.saved') });
    },
    async remove() {
      if (!(await confirmDeletion(t(`${wording}.confirmDelete`)))) return;
      const edits = deletionOf(currentStore().records, table, id);
      await saveAndLeave(edits, { done: t(`${wording}.deleted`), undoable: true });
    },
  };
}
