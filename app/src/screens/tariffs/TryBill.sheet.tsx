import {
  addDays,
  AVERAGE_MONTH_DAYS,
  MAX_ZONES,
  remedyFor,
  toFixed,
  tryBill,
  type BillRemedy,
  type TariffTerms,
} from '@meters/core';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useForm, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useLiveRegion } from '@/components/feedback/announce';
import { MomentField } from '@/components/fields/MomentField';
import { NumberField } from '@/components/fields/NumberField';
import { typedDay } from '@/components/fields/typed-day-schema';
import { optionalTypedNumber, typedNumber } from '@/components/fields/typed-number-schema';
import { CalculationTable } from '@/components/ledger/Calculation';
import { calculationRows } from '@/components/ledger/calculation-rows';
import { ListRow } from '@/components/List';
import { zoneName } from '@/components/meter-text';
import { Sheet } from '@/components/Sheet';
import { today } from '@/lib/today';
import { useCurrency, useMoney } from '@/stores/currency';
import { useRoom } from '@/theme/useRoom';
import { describeGap, TrialVerdict } from './components/TrialVerdict';
import type { TariffForm, TariffMeter } from './tariff-form';
import { useTariffDraft } from './useTariffDraft';

const cell = (fillsRow: boolean): string => (fillsRow ? 'w-full px-1' : 'w-1/2 grow px-1');

const figure = typedNumber().transform(toFixed);
const paperSchema = z.object({ after: typedDay, through: typedDay, use: z.array(figure) });

/** Nothing is submitted here, so an error shows as soon as it is typed. */
const errorOf = (schema: z.ZodType, text: string): string | undefined =>
  schema.safeParse(text).error?.issues[0]?.message;

/** Sets the typed tariff beside one paper bill. The row keeps the verdict in view while prices are corrected. */
export function TryBillRow({ meter, terms }: { meter: TariffMeter; terms: TariffTerms | null }): ReactElement {
  const { t } = useTranslation();
  const currency = useCurrency();
  const money = useMoney();
  const { isNarrow, isCramped } = useRoom();
  const { change } = useTariffDraft();
  const { handleSubmit } = useFormContext<TariffForm, unknown, { tariff: TariffTerms | null }>();
  const [open, setOpen] = useState(false);
  const { control, setValue, formState } = useForm({
    defaultValues: { after: today(), through: today(), use: Array<string>(MAX_ZONES).fill(''), total: '' },
  });
  const { isDirty } = formState;
  const [after, through, allUse, total] = useWatch({ control, name: ['after', 'through', 'use', 'total'] });
  const use = allUse.slice(0, meter.zoneCount);

  const paper = paperSchema.safeParse({ after, through, use }).data;
  const printed = figure.safeParse(total).data;
  const charge = terms && paper && tryBill(meter, terms, paper);
  const verdict = charge &&
    printed !== undefined && {
      gap: charge.amount - printed,
      remedy: open ? remedyFor(meter, terms, paper, printed) : null,
    };
  const verdictText = verdict ? describeGap(verdict.gap, money) : undefined;
  useLiveRegion(verdictText ?? '');

  function show(): void {
    // Checking the form points to the figure that is still missing.
    if (!terms?.cycle) return void handleSubmit(() => undefined)();
    if (!isDirty) {
      setValue('through', terms.cycle.billedOn);
      setValue('after', addDays(terms.cycle.billedOn, -Math.round(terms.cycle.months * AVERAGE_MONTH_DAYS)));
    }
    setOpen(true);
  }

  function apply({ bothEndDays, cycle, ...roundings }: BillRemedy): void {
    if (bothEndDays) setValue('after', addDays(after, -1));
    change({ ...roundings, ...(cycle && { cycle }) });
  }

  return (
    <>
      <ListRow icon={ReceiptText} title={t('tariffs.trial.title')} description={verdictText} onPress={show} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('tariffs.trial.title')}
        subtitle={t('tariffs.trial.note')}
      >
        <View className="-mx-1 flex-row flex-wrap gap-y-3">
          <MomentField
            control={control}
            name="after"
            label={t('tariffs.trial.from')}
            error={errorOf(typedDay, after)}
            className={cell(isNarrow)}
          />
          <MomentField
            control={control}
            name="through"
            label={t('tariffs.trial.to')}
            error={errorOf(typedDay, through) ?? (through <= after ? t('tariffs.trial.dateOrder') : undefined)}
            className={cell(isNarrow)}
          />
          {use.map((text, zone) => (
            <NumberField
              key={zone}
              control={control}
              name={`use.${zone}`}
              label={t(use.length > 1 ? 'tariffs.trial.zoneUse' : 'tariffs.trial.use', { zone: zoneName(meter, zone) })}
              suffix={meter.unit}
              error={errorOf(optionalTypedNumber(), text)}
              className={cell(isCramped)}
            />
          ))}
          <NumberField
            control={control}
            name="total"
            label={t('tariffs.trial.total')}
            suffix={currency}
            error={errorOf(optionalTypedNumber(), total)}
            className={cell(isCramped)}
          />
        </View>
        {verdict && (
          <View aria-live="polite">
            <TrialVerdict {...verdict} onApply={apply} />
          </View>
        )}
        {charge && <CalculationTable rows={calculationRows(meter, charge, currency)} amount={charge.amount} />}
      </Sheet>
    </>
  );
}
