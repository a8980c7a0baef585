import { preferReading, readingOn, type Ledger, type Reading } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/components/commands/useCommand';
import { Notice } from '@/components/Notice';
import { formatValues } from '@/lib/format';
import { useRefusals } from '../hooks/useRefusals';
import { readingWording } from '../reading-questions';

interface DuplicateNoticeProps {
  ledger: Ledger;
  reading: Reading;
  onLeave: () => void;
}

export function DuplicateNotice({ ledger, reading, onLeave }: DuplicateNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useCommand();
  const key = { meterId: reading.meterId, readingId: reading.id };
  const handleRefusal = useRefusals(() => navigation.navigate('ReadingEditor', key));
  const counting = readingOn(ledger, reading.takenOn);
  if (!counting) return null;

  const prefer = (): Promise<unknown> =>
    run(preferReading, key, {
      done: t('common.saved'),
      questions: readingWording(),
      onRefusal(refusal) {
        onLeave();
        handleRefusal(refusal);
      },
    });
  return (
    <Notice
      kind="warning"
      title={t('readings.status.duplicate')}
      text={t('readings.duplicate.text', { value: formatValues(counting.values) })}
      actions={[{ label: t('readings.duplicate.use'), onPress: prefer }]}
    />
  );
}
