import { localDay, sentStatusOf, type Reading } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Notice } from '@/components/Notice';
import { formatDay } from '@/lib/format';

export function SentBadge({ reading }: { reading: Reading }): ReactElement | null {
  const { t } = useTranslation();
  const status = sentStatusOf(reading);
  if (status === 'changed') return <Badge tone="warning" icon={Send} label={t('send.changed.badge')} />;
  return status === 'sent' ? <Badge tone="link" icon={Send} label={t('readings.sent')} /> : null;
}

/** `onLeave` is called before Send opens, to close a sheet. */
export function SendAgainNotice({ reading, onLeave }: { reading: Reading; onLeave: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: readingId, meterId, submittedAt } = reading;
  if (!submittedAt || sentStatusOf(reading) !== 'changed') return null;

  function sendAgain(): void {
    onLeave();
    navigation.navigate('Send', { meterIds: [meterId], readingId });
  }

  return (
    <Notice
      kind="warning"
      title={t('send.changed.since', { day: formatDay(localDay(new Date(submittedAt))) })}
      text={t('send.changed.text')}
      actions={[{ label: t('send.changed.sendAgain'), onPress: sendAgain }]}
    />
  );
}
