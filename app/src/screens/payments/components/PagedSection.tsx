import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/List';

const FIRST_PAGE = 6;
const PAGE = 50;

/** A lone row past the limit takes no more room than the row that would offer it. */
export const rowsShown = (count: number, limit: number): number => (count > limit + 1 ? limit : count);

interface PagedSectionProps<T> {
  title: string;
  items: readonly T[];
  renderRow: (item: T) => ReactElement;
}

/** A list inside a page that starts short, however many years of readings it holds. */
export function PagedSection<T>({ title, items, renderRow }: PagedSectionProps<T>): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const shown = rowsShown(items.length, limit);
  return (
    <ListSection title={title}>
      {items.slice(0, shown).map(renderRow)}
      {items.length > shown && (
        <ListRow
          icon={ChevronsDown}
          title={t('payments.due.more', { count: items.length - shown })}
          onPress={() => setLimit(limit + PAGE)}
        />
      )}
    </ListSection>
  );
}
