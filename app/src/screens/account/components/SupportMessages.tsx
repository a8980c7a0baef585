import { isKnownErrorCode } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Body } from '@/components/Text';
import {
  discardSupportMessage,
  setSupportStatus,
  supportMessages,
  type SupportMessage,
} from '@/services/support/outbox';
import { currentScopeData, requestSync } from '@/services/sync/connection';
import { currentStore } from '@/stores/scope';
import { useRows } from '@/stores/shown-rows';
import { reportFailure } from '../account-actions';

function Status({ message, isMailed }: { message: SupportMessage; isMailed: boolean }): ReactElement {
  const { t } = useTranslation();
  const { id, reason = '' } = message;
  const status = message.status === 'sent' && !isMailed ? 'stored' : message.status;
  const label = t(`account.support.status.${status}`);
  if (status !== 'failed') return <Badge label={label} tone={status === 'sent' ? 'success' : 'muted'} />;
  const actions = [
    {
      label: t('sync.refused.retry'),
      onPress: () => setSupportStatus(currentStore(), id, 'queued').then(requestSync, reportFailure),
    },
    {
      label: t('sync.refused.discard'),
      onPress: () => discardSupportMessage(currentScopeData(), message).catch(reportFailure),
    },
  ];
  const text = t(`sync.problem.${isKnownErrorCode(reason) ? reason : 'invalid-request'}`);
  return <Notice kind="warning" title={label} text={text} actions={actions} />;
}

/** A message counts as sent only where the server is known to mail it on. */
export function SupportMessages({ isMailed }: { isMailed: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const messages = useRows(({ meta }) => supportMessages.parse(meta));
  if (!messages?.length) return null;
  return (
    <Card title={t('account.support.earlier')}>
      {messages.map((message) => (
        <View key={message.id} className="gap-1">
          <Body selectable numberOfLines={message.status === 'failed' ? undefined : 3}>
            {message.text}
          </Body>
          <Status message={message} isMailed={isMailed} />
        </View>
      ))}
    </Card>
  );
}
