import { archiveMeter, deleteMeter, type Meter } from '@meters/core';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/components/commands/useCommand';
import { ListRow, ListSection, SwitchRow } from '@/components/List';
import { deletionWording } from '../wording';

export function MeterActions({ meter, onDeleted }: { meter: Meter; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();

  async function remove(): Promise<void> {
    const questions = deletionWording('meter', meter.name);
    if (await run(deleteMeter, meter.id, { done: t('meters.deleted'), questions })) onDeleted();
  }

  return (
    <ListSection>
      <SwitchRow
        icon={Archive}
        title={t('meters.archived')}
        description={t('meters.archivedHint')}
        checked={meter.archived}
        onChange={(archived) => run(archiveMeter, { meter, archived }, { done: t('common.saved') })}
      />
      <ListRow danger icon={Trash} title={t('meters.delete')} onPress={remove} />
    </ListSection>
  );
}
