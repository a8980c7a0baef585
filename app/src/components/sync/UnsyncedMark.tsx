import type { TableName } from '@meters/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { storeOwner } from '@/stores/account';
import { currentStore } from '@/stores/scope';
import { useRows } from '@/stores/shown-rows';
import { usePalette } from '@/theme/usePalette';

function CloudOffIcon(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('sync.unsynced')}>
      <CloudOff size={16} color={usePalette().muted} />
    </View>
  );
}

/** Marks a row that the server has yet to confirm. Without an account there is nothing to wait for. */
export function UnsyncedMark({ table, id }: { table: TableName; id: string }): ReactElement | null {
  const isWaiting = useRows(({ meta }) =>
    Boolean(storeOwner.parse(meta) && currentStore().records.held(table, id)?.record.queue),
  );
  return isWaiting ? <CloudOffIcon /> : null;
}
