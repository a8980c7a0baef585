import { zodResolver } from '@hookform/resolvers/zod';
import {
  adoptOffer,
  feeOn,
  forAllZones,
  lastYearAt,
  singleRateOf,
  tariffOn,
  toDecimal,
  type Decimal,
  type Ledger,
  type Tariff,
  type YearAtPrices,
} from '@meters/core';
import { useMemo, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCommand } from '@/components/commands/useCommand';
import { useKeptState } from '@/components/feedback/useKept';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { NumberField } from '@/components/fields/NumberField';
import { optionalTypedNumber } from '@/components/fields/typed-number-schema';
import { billedUnitOf } from '@/components/ledger/line-text';
import { ListSection, SwitchRow } from '@/components/List';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import { formatTyped } from '@/lib/format';
import { today } from '@/lib/today';
import type { ScreenProps } from '@/navigation/routes';
import { useCurrency } from '@/stores/currency';
import { useLedger } from '@/stores/household';
import { TariffFields } from '../tariffs/components/TariffFields';
import { tariffFormOf, tariffSchema } from '../tariffs/tariff-form';
import { reportTariffRefusal, TARIFF_QUESTIONS } from '../tariffs/wording';
import { OfferLines, OfferVerdict } from './components/OfferComparison';
import { formatPrice } from './text';

interface TodaysPrices {
  tariff: Tariff;
  fee: Decimal | null;
  year: YearAtPrices;
}

function todaysPrices(ledger: Ledger): TodaysPrices | null {
  const tariff = tariffOn(ledger, today());
  const exactFee = feeOn(ledger.meter, today());
  const fee = exactFee === 0n ? null : toDecimal(exactFee);
  const year = tariff && lastYearAt(ledger, tariff, fee);
  return tariff && year && { tariff, fee, year };
}

function TariffOffer({ ledger, now, onDone }: { ledger: Ledger; now: TodaysPrices; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();
  const currency = useCurrency();
  const { meter } = ledger;
  const single = useMemo(() => singleRateOf(ledger, now.tariff), [ledger, now.tariff]);
  const [isSingle, setIsSingle] = useKeptState('isSingle', () => false);
  // One price for all zones is typed as for a meter with one zone.
  const zoneCount = isSingle ? 1 : meter.zoneCount;
  const schema = z.object({
    tariff: tariffSchema(zoneCount).transform((terms) => (isSingle ? forAllZones(terms, meter.zoneCount) : terms)),
    monthlyFee: optionalTypedNumber(),
  });
  const [defaultValues] = useState(() => ({
    ...tariffFormOf(today(), { ...now.tariff, split: false }),
    monthlyFee: formatTyped(now.fee ?? ''),
  }));
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const release = useLeaveGuard(form);
  const typed = useWatch({ control: form.control });
  const offered = schema.safeParse(typed).data;
  const offer = offered ? lastYearAt(ledger, offered.tariff, offered.monthlyFee) : null;

  function chooseSingle(checked: boolean): void {
    const terms = (checked && single?.terms) || now.tariff;
    setIsSingle(checked);
    form.reset({ ...form.getValues(), ...tariffFormOf(today(), { ...terms, split: false }) });
  }

  const adopt = form.handleSubmit(async ({ tariff: terms, monthlyFee }) => {
    const options = {
      done: t('statistics.offer.adopted'),
      questions: TARIFF_QUESTIONS,
      onRefusal: reportTariffRefusal,
    };
    if (!(await run(adoptOffer, { meterId: meter.id, terms, monthlyFee }, options))) return;
    release();
    onDone();
  });

  return (
    <FormProvider {...form}>
      <PageLayout
        title={t('statistics.offer.title')}
        subtitle={meter.name}
        footer={<OfferVerdict now={now.year} offer={offer} />}
      >
        {single && (
          <ListSection>
            <SwitchRow
              title={t('statistics.offer.singleRate')}
              description={t('statistics.offer.evenRate', {
                price: formatPrice(single.price, currency),
                unit: billedUnitOf(meter, now.tariff),
              })}
              checked={isSingle}
              onChange={chooseSingle}
            />
          </ListSection>
        )}
        <TariffFields
          key={zoneCount}
          meter={{ ...meter, zoneCount }}
          ledger={ledger}
          title={t('statistics.offer.prices')}
          subtitle={t('statistics.offer.hint')}
          showsMonth={false}
        />
        {!typed.tariff?.isItemised && (
          <Card>
            <NumberField
              control={form.control}
              name="monthlyFee"
              label={t('statistics.offer.fee')}
              suffix={currency}
              selectTextOnFocus
            />
          </Card>
        )}
        <OfferLines meter={meter} now={now.year} offer={offer} />
        <Button
          variant="secondary"
          label={t('statistics.offer.adopt')}
          busy={form.formState.isSubmitting}
          onPress={adopt}
        />
      </PageLayout>
    </FormProvider>
  );
}

/** Prices the last 12 months at an offer's prices, beside today's. Nothing is stored unless the user switches. */
export function TariffOfferScreen({ navigation, route: { params } }: ScreenProps<'TariffOffer'>): ReactElement {
  const ledger = useLedger(params?.meterId);
  const now = useMemo(() => ledger && todaysPrices(ledger), [ledger]);
  return ledger && now ? (
    <TariffOffer ledger={ledger} now={now} onDone={() => navigation.goBack()} />
  ) : (
    <MissingLayout />
  );
}
