import {
  deleteForGood,
  keyOfDeletion,
  MAX_PHOTOS_PER_OWNER,
  restoreDeleted,
  type Deletion,
  type ReadingRefusal,
  type RestoreRefusal,
} from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useCommand } from '@/components/commands/useCommand';
import { deletionDialog } from '@/components/commands/wording';
import { toast } from '@/components/feedback/toast';
import { logFailure } from '@/lib/error-log';
import { formatDay } from '@/lib/format';
import { sweepPhotos } from '@/services/photos/sweep';
import { useMoney } from '@/stores/currency';
import { currentScope } from '@/stores/scope';
import { readingWording } from '../../readings/reading-questions';
import { nameOfDeletion, nameOfRow } from '../deletion-text';

function describeRefusal(refusal: RestoreRefusal | ReadingRefusal): string {
  if (refusal.kind === 'date-taken') return t('deleted.dateTaken', { day: formatDay(refusal.day) });
  if (refusal.kind === 'too-many-photos') return t('deleted.tooManyPhotos', { count: MAX_PHOTOS_PER_OWNER });
  return t('deleted.noLongerFits');
}

export function useDeletionActions(): Record<'restore' | 'erase', (deletion: Deletion) => Promise<void>> {
  const run = useCommand();
  const navigation = useNavigation();
  const money = useMoney();
  return {
    async restore(deletion) {
      await run(
        restoreDeleted,
        { key: keyOfDeletion(deletion) },
        {
          done: t('deleted.restored'),
          questions: {
            ...readingWording(),
            'restore-parent': ({ parent }) => ({
              title: t('deleted.parent.title', { name: nameOfRow(parent, money) }),
              text: t('deleted.parent.text'),
              choices: [{ value: 'restore', label: t('deleted.parent.restore') }],
            }),
          },
          onRefusal(refusal) {
            if (refusal.kind !== 'edit-other') return toast(describeRefusal(refusal), { isError: true });
            navigation.navigate('ReadingEditor', { meterId: refusal.meter.id, readingId: refusal.readingId });
          },
        },
      );
    },
    async erase(deletion) {
      const title = t('deleted.forGood.title', { name: nameOfDeletion(deletion, money) });
      const saved = await run(
        deleteForGood,
        { key: keyOfDeletion(deletion) },
        {
          done: t('deleted.forGood.done'),
          undoable: false,
          questions: {
            'delete-for-good': ({ photos: count }) =>
              deletionDialog(title, count > 0 && t('deleted.forGood.photos', { count }), t('deleted.forGood.text')),
          },
        },
      );
      if (saved) await sweepPhotos(currentScope()).catch(logFailure('sweep photos'));
    },
  };
}
