import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/List';

const FIRST_PAGE = 6;
const PAGE = 50;

interface PagedSectionProps<T> {
  title: string;
  items: readonly T[];
  renderRow: (item: T) => ReactElement;
}

/** A list inside a page that starts short, however many years of readings it holds. */
export function PagedSection<T>({ title, items, renderRow }: PagedSectionProps<T>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_PAGE);
  return (
    <ListSection title={title}>
      {items.slice(0, shown).map(renderRow)}
      {items.length > shown && (
        <ListRow
          icon={ChevronsDown}
          title={t('payments.due.more', { count: items.length - shown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </ListSection>
  );
}
