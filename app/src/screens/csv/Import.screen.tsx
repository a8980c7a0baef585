import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useHousehold, useLedger } from '@/stores/household';
import { useRows } from '@/stores/shown-rows';

// What understands spreadsheets is large and seldom needed.
const ImportFlow = lazy(async () => ({ default: (await import('./components/ImportFlow')).ImportFlow }));

export function ImportScreen({ route }: ScreenProps<'ImportReadings'>): ReactElement {
  const { t } = useTranslation();
  const { meterId, householdId } = route.params ?? {};
  const ledger = useLedger(meterId);
  const shownId = useHousehold()?.id;
  const id = ledger?.meter.householdId ?? householdId ?? shownId;
  // The sample cannot be changed, so a file starts the user's own home.
  const household = useRows((rows) => (rows.isSample ? undefined : rows.households.find((home) => home.id === id)));
  const waiting = (
    <PageLayout title={t('csv.title')} subtitle={household?.name}>
      <ActivityIndicator aria-hidden />
    </PageLayout>
  );
  return (
    <Suspense fallback={waiting}>
      <ImportFlow household={household} meterId={meterId} />
    </Suspense>
  );
}
