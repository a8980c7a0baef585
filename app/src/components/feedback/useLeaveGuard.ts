import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useEffect, useRef } from 'react';
import { askBeforeClosing } from '@/lib/closing';
import { ask, dismissQuestion } from './ask';

/** Asks before typed text is lost. Call the result once the form is saved, before leaving it. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    // The browser's Back reaches the form under a dialog, and means the dialog.
    if (!released.current && dismissQuestion()) return;
    const leave =
      released.current ||
      (await ask({
        title: t('common.discard.title'),
        choices: [{ value: true, label: t('common.discard.confirm'), variant: 'danger' }],
        cancelLabel: t('common.discard.cancel'),
      }));
    if (leave) navigation.dispatch(data.action);
  });

  useEffect(() => (hasChanges ? askBeforeClosing() : undefined), [hasChanges]);

  return useCallback(() => void (released.current = true), []);
}
