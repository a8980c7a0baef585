import type { Household } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSection } from '@/components/List';
import { useLedgersOf } from '@/stores/household';
import { ExportRow } from './ExportRow';

export function HouseholdCsvSection({ household }: { household: Household }): ReactElement {
  const { t } = useTranslation();
  const ledgers = useLedgersOf(household.id);
  return (
    <ListSection footnote={t('csv.export.importHint')}>
      <ExportRow name={household.name} ledgers={ledgers} />
    </ListSection>
  );
}
