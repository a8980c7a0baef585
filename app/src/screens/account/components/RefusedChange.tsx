import type { Row, TableName } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDeletion } from '@/components/feedback/ask';
import { Notice } from '@/components/Notice';
import { formatDay } from '@/lib/format';
import { navigation } from '@/navigation/navigation';
import { requestSync } from '@/services/sync/connection';
import { discardRefused, retryRefused } from '@/services/sync/refused';
import type { HeldRecord } from '@/stores/rows/record';
import { currentStore } from '@/stores/scope';
import { reportFailure } from '../account-actions';

const meterName = (id: string): string | undefined => currentStore().records.live('meter', id)?.name;

type Handling<T extends TableName> = (row: Row<T>) => { names: (string | undefined)[]; edit: () => void };

const HANDLING: { [T in TableName]: Handling<T> } = {
  settings: ({ currency }) => ({ names: [currency], edit: () => navigation.navigate('Settings') }),
  household: ({ id, name }) => ({
    names: [name],
    edit: () => navigation.navigate('HouseholdEditor', { householdId: id }),
  }),
  meter: ({ id, name }) => ({ names: [name], edit: () => navigation.navigate('MeterEditor', { meterId: id }) }),
  tariff: ({ id, meterId, validFrom }) => ({
    names: [meterName(meterId), formatDay(validFrom)],
    edit: () => navigation.navigate('TariffEditor', { meterId, tariffId: id }),
  }),
  reading: ({ id, meterId, takenOn }) => ({
    names: [meterName(meterId), formatDay(takenOn)],
    edit: () => navigation.navigate('ReadingEditor', { meterId, readingId: id }),
  }),
  payment: ({ id, meterId, paidOn }) => ({
    names: [meterName(meterId), paidOn ? formatDay(paidOn) : undefined],
    edit: () => navigation.navigate('PaymentEditor', { paymentId: id }),
  }),
  note: ({ id, title }) => ({ names: [title], edit: () => navigation.navigate('NoteEditor', { noteId: id }) }),
  attachment: ({ id }) => ({
    names: [],
    edit: () => navigation.navigate('PhotoViewer', { photoIds: [id], startId: id }),
  }),
  reminder: ({ id, time }) => ({
    names: [time],
    edit: () => navigation.navigate('ReminderEditor', { reminderId: id }),
  }),
  template: ({ id, name }) => ({
    names: [name],
    edit: () => navigation.navigate('TemplateEditor', { templateId: id }),
  }),
};

export function RefusedChange<T extends TableName>({ held }: { held: HeldRecord<T> }): ReactElement {
  const { t } = useTranslation();
  const { table, row, record } = held;
  const handling = row && HANDLING[table](row);

  async function discard(): Promise<void> {
    const text = t(record.synced ? 'sync.refused.discardEdit' : 'sync.refused.discardNew');
    if (await confirmDeletion(t('sync.refused.discardTitle'), text, t('sync.refused.discard'))) {
      await discardRefused(currentStore(), held);
    }
  }

  return (
    <Notice
      kind="warning"
      title={[t(`sync.table.${table as TableName}`), ...(handling?.names ?? [])].filter(Boolean).join(' · ')}
      text={record.refused?.message}
      actions={[
        ...(handling && !row.deletedAt ? [{ label: t('common.edit'), onPress: handling.edit }] : []),
        {
          label: t('sync.refused.retry'),
          onPress: () => retryRefused(currentStore(), [held]).then(requestSync, reportFailure),
        },
        { label: t('sync.refused.discard'), onPress: () => discard().catch(reportFailure) },
      ]}
    />
  );
}
