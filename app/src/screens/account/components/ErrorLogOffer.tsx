import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/List';
import { useErrorLog } from '@/lib/error-log';

/** The log goes into the message as text, so that the user sees all that is sent. */
export function ErrorLogOffer({ onAdd }: { onAdd: (log: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  const { lines } = useErrorLog();
  if (lines.length === 0) return null;
  return (
    <ListSection footnote={t('account.support.addLogDetail')}>
      <ListRow icon={ScrollText} title={t('account.support.addLog')} onPress={() => onAdd(lines.join('\n'))} />
    </ListSection>
  );
}
