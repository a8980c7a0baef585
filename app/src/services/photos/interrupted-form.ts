import { attachmentTable } from '@meters/core';
import { z } from 'zod';
import { logFailure } from '@/lib/error-log';
import { newId } from '@/lib/ids';
import { definePreference } from '@/stores/preferences';
import { currentScope } from '@/stores/scope';
import { holdDraftPhotos, storedDraftPhotos } from './drafts';

const { pageCount, fileName, isDial } = attachmentTable.fields.shape;

const openPickSchema = z.object({ from: z.enum(['camera', 'gallery', 'files']), isDial: z.boolean() });

/** The camera or the picker that is open over a form. */
export type OpenPick = z.output<typeof openPickSchema>;

const openFormSchema = z.object({
  scope: z.string(),
  draftKey: z.string(),
  screen: z.string(),
  params: z.custom<object>().optional(),
  values: z.unknown().optional(),
  pick: openPickSchema.nullable().default(null),
  photos: z.array(
    attachmentTable.fields
      .pick({ width: true, height: true, rotation: true, createdAt: true })
      .extend({
        id: z.string(),
        pageCount: pageCount.default(null),
        fileName: fileName.default(null),
        isDial: isDial.default(false),
      }),
  ),
});
type OpenForm = z.output<typeof openFormSchema>;

/** What reopens a form: its screen's params, and whatever it holds that they do not. */
export type FormState = Pick<OpenForm, 'params' | 'values'>;

export type RestoredForm = Pick<OpenForm, 'draftKey' | 'screen' | 'values' | 'pick'>;

/** Set while the camera is open or a form holds unsaved photos, since the system may end the app at any time. */
const openForm = definePreference('form-with-photos', openFormSchema.nullable(), null);

let restored: RestoredForm | null = null;

/** A full disk is reported by the photo that then fails, not here. */
export const rememberForm = (form: Omit<OpenForm, 'scope' | 'photos'>): Promise<void> =>
  openForm
    .set({ ...form, scope: currentScope().scope, photos: storedDraftPhotos(form.draftKey) })
    .catch(logFailure('remember a form'));

export function forgetForm(draftKey: string): void {
  if (openForm.get()?.draftKey === draftKey) openForm.remember(null);
}

export const restoredForm = (screen: string): RestoredForm | null => (restored?.screen === screen ? restored : null);

export function finishRestoring(): void {
  restored = null;
}

/** Takes up the form that was open when the app was ended, and says which screen holds it. */
export function restoreForm(): Pick<OpenForm, 'screen' | 'params'> | null {
  const form = openForm.get();
  if (!form) return null;
  openForm.remember(null);
  const { scope, store } = currentScope();
  const unsaved = form.photos.filter(({ id }) => !store.records.held('attachment', id));
  if (form.scope !== scope || (unsaved.length === 0 && !form.pick)) return null;

  const draftKey = newId();
  holdDraftPhotos(unsaved.map((photo) => ({ ...photo, draftKey, state: 'stored' })));
  restored = { draftKey, screen: form.screen, values: form.values, pick: form.pick };
  return form;
}
