import { findEntry, traitsOf } from '@meters/core';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { describeSource } from '@/components/ledger/kind-text';
import { LedgerNotices } from '@/components/ledger/LedgerNotices';
import { LongList } from '@/components/LongList';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { COLUMN } from '@/layouts/column';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useLedger } from '@/stores/household';
import { HistoryRow } from './components/HistoryRow';
import { HistorySummary } from './components/HistorySummary';
import { MeterMenu } from './components/MeterMenu';
import { ReadingSheet } from './Reading.sheet';

// A new reading belongs in view at the top, not above what was there before.
const SHOW_NEW_ROWS = { disabled: true };

export function MeterHistoryScreen({ navigation, route: { params } }: ScreenProps<'MeterHistory'>): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger(params?.meterId);
  const newestFirst = useMemo(() => [...(ledger?.entries ?? [])].reverse(), [ledger]);
  const open = useCallback((readingId?: string) => navigation.setParams({ readingId }), [navigation]);
  const refreshControl = useSyncRefreshControl();
  if (!ledger) return <MissingLayout />;
  const { meter } = ledger;
  const { takesReadings, hasUse } = traitsOf(meter);
  const empty = hasUse ? 'derived' : 'service';

  return (
    <PageLayout
      title={meter.name}
      subtitle={
        !takesReadings
          ? describeSource(ledger)
          : meter.serial
            ? t('readings.serial', { serial: meter.serial })
            : t('readings.history')
      }
      actions={<MeterMenu ledger={ledger} />}
      scrolls={false}
      footer={
        takesReadings && (
          <Button
            icon={Plus}
            label={t('readings.add')}
            onPress={() => navigation.navigate('ReadingEditor', { meterId: meter.id })}
          />
        )
      }
    >
      <LongList
        data={newestFirst}
        keyExtractor={({ reading }) => reading.id}
        renderItem={({ item, index }) => (
          <HistoryRow
            ledger={ledger}
            entry={item}
            isFirst={index === 0}
            isLast={index === newestFirst.length - 1}
            onOpen={open}
          />
        )}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        refreshControl={refreshControl}
        contentContainerStyle={COLUMN}
        ListHeaderComponent={
          <View className="gap-4 pb-4">
            <HistorySummary ledger={ledger} />
            <LedgerNotices ledger={ledger} />
          </View>
        }
        ListEmptyComponent={
          !takesReadings ? (
            <EmptyState icon={Gauge} title={t(`kinds.${empty}.empty.title`)} text={t(`kinds.${empty}.empty.text`)} />
          ) : (
            <EmptyState icon={Gauge} title={t('home.noReadings')} text={t('readings.emptyHistory')}>
              <Button
                variant="secondary"
                label={t('csv.title')}
                onPress={() => navigation.navigate('ImportReadings', { meterId: meter.id })}
              />
            </EmptyState>
          )
        }
      />
      <ReadingSheet
        ledger={ledger}
        entry={params.readingId ? findEntry(ledger, params.readingId) : undefined}
        onClose={() => open(undefined)}
      />
    </PageLayout>
  );
}
