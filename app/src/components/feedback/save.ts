import type { Edit } from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { logError } from '@/lib/error-log';
import { StorageError } from '@/lib/storage-error';
import { navigation } from '@/navigation/navigation';
import { touchesSample } from '@/stores/sample';
import { currentStore } from '@/stores/scope';
import { askToConfirm } from './ask';
import { toast } from './toast';

export interface SaveOptions {
  /** The toast once the disk has the edits. */
  done?: string;
  /** Gives the toast an Undo button. */
  undoable?: boolean;
}

export async function offerOwnHousehold(): Promise<void> {
  const create = await askToConfirm({
    title: t('common.sample.readOnlyTitle'),
    text: t('common.sample.readOnlyText'),
    label: t('common.sample.createOwn'),
    cancelLabel: t('common.sample.keepLooking'),
  });
  if (create) navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'HouseholdEditor' }] });
}

function whyUnsaved(error: unknown): string {
  if (error instanceof StorageError) return t(`common.storage.${error.problem}`);
  return t(error instanceof z.ZodError ? 'common.unsaved.invalid' : 'common.unsaved.fault');
}

export function reportUnsaved(error: unknown): null {
  logError('save', error);
  toast(t('common.unsaved.text', { reason: whyUnsaved(error) }), { isError: true });
  return null;
}

/** The one way in which a screen stores edits. Gives the edits that undo them, or none after telling the user why not. */
export async function save(edits: readonly Edit[], { done, undoable }: SaveOptions = {}): Promise<Edit[] | null> {
  if (edits.some(touchesSample)) {
    await offerOwnHousehold();
    return null;
  }
  const store = currentStore();
  const undo = await store.edit(edits).catch(reportUnsaved);
  if (!undo) return null;
  // One account's rows must not be put back into another's store.
  const onPress = (): void => void (store === currentStore() && save(undo, { done: t('common.undone') }));
  if (done) toast(done, undoable && undo.length > 0 ? { action: { label: t('common.undo'), onPress } } : {});
  return undo;
}
