import { archiveMeter, deleteMeter, dependentsOf, traitsOf, type Meter } from '@meters/core';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/components/commands/useCommand';
import { ListRow, ListSection, SwitchRow } from '@/components/List';
import { shownRows } from '@/stores/shown-rows';
import { deletionWording, METER_QUESTIONS } from '../wording';

export function MeterActions({ meter, onDeleted }: { meter: Meter; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();
  const isRead = traitsOf(meter).takesReadings;

  async function remove(): Promise<void> {
    const dependents = dependentsOf(shownRows.getState().ledgers.values(), meter.id);
    const questions = deletionWording('meter', meter.name, { isRead, dependents });
    if (await run(deleteMeter, meter.id, { done: t('meters.deleted'), questions })) onDeleted();
  }

  return (
    <ListSection>
      <SwitchRow
        icon={Archive}
        title={t('meters.archived')}
        description={t(isRead ? 'meters.archivedHint' : 'kinds.workedOut.archivedHint')}
        checked={meter.archived}
        onChange={(archived) =>
          run(archiveMeter, { meter, archived }, { done: t('common.saved'), questions: METER_QUESTIONS })
        }
      />
      <ListRow danger icon={Trash} title={t('meters.delete')} onPress={remove} />
    </ListSection>
  );
}
