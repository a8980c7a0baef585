import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { formatDay, formatMoment } from '@/lib/format';
import { acceptSkew } from '@/services/sync/clock';
import { requestSync, useSyncStatus } from '@/services/sync/connection';
import { keepFutureDay } from '@/services/sync/future-edits';
import { currentStore } from '@/stores/scope';
import { reportFailure } from '../account-actions';
import { describeRow } from '../describe-row';

const DAY = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export function WrongClockNotice(): ReactElement | null {
  const { t } = useTranslation();
  const skewMs = useSyncStatus((status) => status.skewMs);
  const checkedAt = useSyncStatus((status) => (status.skewMs === null ? null : status.syncedAt));
  if (skewMs === null || checkedAt === null) return null;
  const deviceMs = Date.parse(checkedAt);
  const days = {
    device: formatMoment(new Date(deviceMs), DAY),
    server: formatMoment(new Date(deviceMs - skewMs), DAY),
  };
  const actions = [
    { label: t('sync.clock.check'), onPress: requestSync },
    { label: t('sync.clock.goOn'), onPress: () => acceptSkew(currentStore(), skewMs).then(requestSync, reportFailure) },
  ];
  return <Notice kind="warning" title={t('sync.clock.title')} text={t('sync.clock.text', days)} actions={actions} />;
}

/** Asks about one row at a time. */
export function FutureDayNotice(): ReactElement | null {
  const { t } = useTranslation();
  const future = useSyncStatus(({ futureRows }) => futureRows[0]);
  const held = future && currentStore().records.held(future.table, future.id);
  if (!future || !held) return null;
  const { title, edit } = describeRow(held);
  const actions = [
    ...(edit ? [{ label: t('sync.futureDay.change'), onPress: edit }] : []),
    {
      label: t('sync.futureDay.keep'),
      onPress: () => keepFutureDay(currentStore(), future.id).then(requestSync, reportFailure),
    },
  ];
  return (
    <Notice
      kind="warning"
      title={title}
      text={t('sync.futureDay.text', { day: formatDay(future.day) })}
      actions={actions}
    />
  );
}
