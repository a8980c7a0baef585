import { zodResolver } from '@hookform/resolvers/zod';
import { lastDayOfSpan, type Period } from '@meters/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { MomentField } from '@/components/fields/MomentField';
import { typedDay } from '@/components/fields/typed-day-schema';
import { ListRow, ListSection } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { MonthGrid, YearGrid } from './components/PeriodGrids';
import { billingStart, showLatest, twoDates, type PeriodChoice } from './hooks/usePeriod';

type DatedView = 'billing' | 'dates';

/** Asks for a billing year's first day, or for a first and a last day. */
function DaysForm({ view, period, onDone }: { view: DatedView; period: Period; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const isBilling = view === 'billing';
  const shown = { first: period.from, last: lastDayOfSpan(period) };
  const schema = z.object({ first: typedDay, last: typedDay }).refine(({ first, last }) => isBilling || first <= last, {
    path: ['last'],
    error: t('statistics.period.backwards'),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: isBilling ? { ...shown, first: billingStart.get() ?? shown.first } : (twoDates.get() ?? shown),
  });
  const submit = handleSubmit((days) => {
    if (isBilling) billingStart.remember(days.first);
    else twoDates.remember(days);
    showLatest(view);
    onDone();
  });
  return (
    <>
      <MomentField
        control={control}
        name="first"
        label={t('statistics.period.firstDay')}
        hint={isBilling ? t('statistics.period.billingHint') : undefined}
      />
      {!isBilling && <MomentField control={control} name="last" label={t('statistics.period.lastDay')} />}
      <Button label={t('statistics.period.show')} onPress={submit} />
    </>
  );
}

interface PeriodSheetProps extends PeriodChoice {
  open: boolean;
  onClose: () => void;
}

/** Every month or year that has data, and the other kinds of period. */
export function PeriodSheet({ open, onClose, period, extent, show }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<DatedView | null>(null);
  const Grid = period.kind === 'month' ? MonthGrid : YearGrid;

  function close(): void {
    setAsking(null);
    onClose();
  }
  function choose(chosen: Period | 'recent'): void {
    if (chosen === 'recent') showLatest(chosen);
    else show(chosen);
    close();
  }

  return (
    <Sheet open={open} onClose={close} title={t(`statistics.period.${asking ?? (`choose.${period.kind}` as const)}`)}>
      {asking ? (
        <DaysForm view={asking} period={period} onDone={close} />
      ) : (
        <>
          <Grid extent={extent} value={period} onChange={choose} />
          <ListSection className="bg-fill">
            <ListRow icon={CalendarClock} title={t('statistics.period.recent')} onPress={() => choose('recent')} />
            <ListRow icon={ReceiptText} title={t('statistics.period.billing')} onPress={() => setAsking('billing')} />
            <ListRow icon={CalendarRange} title={t('statistics.period.dates')} onPress={() => setAsking('dates')} />
          </ListSection>
        </>
      )}
    </Sheet>
  );
}
