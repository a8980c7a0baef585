import { isKnownErrorCode } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDeletion } from '@/components/feedback/ask';
import { Notice } from '@/components/Notice';
import { requestSync } from '@/services/sync/connection';
import { discardRefused, retryRefused } from '@/services/sync/refused';
import type { HeldRecord } from '@/stores/rows/record';
import { currentStore } from '@/stores/scope';
import { reportFailure } from '../account-actions';
import { describeRow } from '../describe-row';

export function RefusedChange({ held }: { held: HeldRecord }): ReactElement {
  const { t } = useTranslation();
  const { record } = held;
  const { title, edit } = describeRow(held);
  const code = record.refused?.code ?? '';

  async function discard(): Promise<void> {
    const text = t(record.synced ? 'sync.refused.discardEdit' : 'sync.refused.discardNew');
    if (await confirmDeletion(t('sync.refused.discardTitle'), text, t('sync.refused.discard'))) {
      await discardRefused(currentStore(), held);
    }
  }

  return (
    <Notice
      kind="warning"
      title={title}
      text={t(`sync.problem.${isKnownErrorCode(code) ? code : 'invalid-change'}`)}
      actions={[
        ...(edit ? [{ label: t('common.edit'), onPress: edit }] : []),
        {
          label: t('sync.refused.retry'),
          onPress: () => retryRefused(currentStore(), [held]).then(requestSync, reportFailure),
        },
        { label: t('sync.refused.discard'), onPress: () => discard().catch(reportFailure) },
      ]}
    />
  );
}
