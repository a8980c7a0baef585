import { deletionOf, update, type Ledger } from '@meters/core';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDeletion } from '@/components/feedback/ask';
import { save } from '@/components/feedback/save';
import { ListRow, ListSection, SwitchRow } from '@/components/List';
import { currentStore } from '@/stores/scope';

export function MeterActions({
  ledger: { meter, entries },
  onDeleted,
}: {
  ledger: Ledger;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();

  async function remove(): Promise<void> {
    const text = t('meters.deleteText', { readings: t('meters.readingCount', { count: entries.length }) });
    if (!(await confirmDeletion(t('meters.deleteTitle', { name: meter.name }), text))) return;
    if (
      await save(deletionOf(currentStore().records, 'meter', meter.id), { done: t('meters.deleted'), undoable: true })
    )
      onDeleted();
  }

  return (
    <ListSection>
      <SwitchRow
        icon={Archive}
        title={t('meters.archived')}
        description={t('meters.archivedHint')}
        checked={meter.archived}
        onChange={(archived) => save([update('meter', meter, { archived })], { done: t('common.saved') })}
      />
      <ListRow danger icon={Trash} title={t('meters.delete')} onPress={remove} />
    </ListSection>
  );
}
