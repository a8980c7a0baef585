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
import { currentHoldings, requestSync } from '@/services/sync/connection';
import { currentStore } from '@/stores/scope';
import { useRows } from '@/stores/shown-rows';
import { reportFailure } from '../account-actions';

function Status({ message }: { message: SupportMessage }): ReactElement {
  const { t } = useTranslation();
  const { id, status, reason } = message;
  const label = t(`account.support.status.${status}`);
  if (status !== 'failed') return <Badge label={label} tone={status === 'sent' ? 'success' : 'muted'} />;
  const actions = [
    {
      label: t('sync.refused.retry'),
      onPress: () => setSupportStatus(currentStore(), id, 'queued').then(requestSync, reportFailure),
    },
    {
      label: t('sync.refused.discard'),
      onPress: () => discardSupportMessage(currentHoldings(), message).catch(reportFailure),
    },
  ];
  return <Notice kind="warning" title={label} text={reason} actions={actions} />;
}

export function SupportMessages(): ReactElement | null {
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
          <Status message={message} />
        </View>
      ))}
    </Card>
  );
}
