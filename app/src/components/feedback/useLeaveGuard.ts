import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { askToConfirm, dismissQuestion } from './ask';
import { useKeptFields, useKeptPart } from './useKept';

/**
 * Asks before the user leaves typed text behind, and reopens the form with it should the app end first.
 * Call the result once the form is saved, before leaving it.
 */
export function useLeaveGuard<Typed extends FieldValues, Result>(
  form: UseFormReturn<Typed, unknown, Result>,
  hasChanges: boolean = form.formState.isDirty,
): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    // The browser's Back reaches the form under a dialog, and means the dialog.
    if (!released.current && dismissQuestion()) return;
    const leave =
      released.current ||
      (await askToConfirm({
        title: t('common.discard.title'),
        label: t('common.discard.confirm'),
        variant: 'danger',
        cancelLabel: t('common.discard.cancel'),
      }));
    if (leave) navigation.dispatch(data.action);
  });

  useKeptFields(form);
  const { keep } = useKeptPart<null>('guard');
  useEffect(() => keep(null, hasChanges), [keep, hasChanges]);

  return useCallback(() => void (released.current = true), []);
}
