import type { ReadingRefusal } from '@meters/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/feedback/toast';

type FiguresNeeded = Extract<ReadingRefusal, { kind: 'needs-figures' }>;

/** What a screen does when a reading's command stops. `askForFigures` shows the fields of a replacement or a reset. */
export function useRefusals(askForFigures: (needed: FiguresNeeded) => void): (refusal: ReadingRefusal) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (refusal) => {
    if (refusal.kind === 'needs-figures') return askForFigures(refusal);
    if (refusal.kind !== 'edit-other') return toast(t(`readings.refused.${refusal.kind}`), { isError: true });
    // Over this screen, so that what was typed is still here afterwards.
    navigation.dispatch(
      StackActions.push('ReadingEditor', { meterId: refusal.meter.id, readingId: refusal.readingId }),
    );
  };
}
