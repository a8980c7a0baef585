import type { Household } from '@meters/core';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/List';
import { navigation } from '@/navigation/navigation';
import { useLedgersOf } from '@/stores/household';
import { ExportRow } from './ExportRow';

export function HouseholdCsvSection({ household }: { household: Household }): ReactElement {
  const { t } = useTranslation();
  const ledgers = useLedgersOf(household.id);
  return (
    <ListSection>
      <ListRow
        icon={FileUp}
        title={t('csv.title')}
        description={t('csv.fromFile')}
        onPress={() => navigation.navigate('ImportReadings', { householdId: household.id })}
      />
      <ExportRow name={household.name} ledgers={ledgers} householdId={household.id} />
    </ListSection>
  );
}
