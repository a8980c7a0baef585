import { feeOn, price, toFixed, typicalMonth, type Ledger, type Meter, type Tariff } from '@meters/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/fields/MomentField';
import { NumberField } from '@/components/fields/NumberField';
import { readNumber } from '@/components/fields/typed-number-schema';
import { formatConsumption, zoneName } from '@/components/meter-text';
import { Notice } from '@/components/Notice';
import { formatDay, formatRate, formatTyped } from '@/lib/format';
import { useCurrency, useMoney } from '@/stores/currency';
import type { TariffForm } from '../tariff-form';
import { GasPriceHelper } from './GasPriceHelper';

interface TariffFieldsProps {
  meter: Pick<Meter, 'utility' | 'unit' | 'zoneCount' | 'zoneNames'>;
  /** None while the meter is being created. */
  ledger?: Ledger;
  /** The version that a new one follows, for comparison. */
  inForce?: Tariff | null;
}

export function TariffFields({ meter, ledger, inForce }: TariffFieldsProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const currency = useCurrency();
  const { control, setValue } = useFormContext<TariffForm>();
  const { validFrom, zoneRates } = useWatch({ control, name: 'tariff' });
  const { unit, zoneCount, utility } = meter;
  const texts = zoneRates.slice(0, zoneCount);
  const rates = texts
    .map((text) => readNumber(text))
    .flatMap((typed) => (typed.kind === 'number' ? [toFixed(typed.value)] : []));
  const month = typicalMonth(meter, ledger);
  const fee = ledger ? feeOn(ledger.meter, validFrom) : 0n;

  return (
    <>
      {texts.map((_, zone) => (
        <NumberField
          key={zone}
          control={control}
          name={`tariff.zoneRates.${zone}`}
          label={
            zoneCount > 1 ? t('meters.tariff.zonePrice', { zone: zoneName(meter, zone) }) : t('meters.tariff.price')
          }
          hint={
            inForce &&
            t('meters.tariff.inForce', {
              price: formatRate(toFixed(inForce.zoneRates[zone] ?? '0')),
              day: formatDay(inForce.validFrom),
            })
          }
          suffix={unit ? `${currency}/${unit}` : currency}
          autoFocus={ledger !== undefined && zone === 0}
        />
      ))}
      {rates.length === zoneCount && (
        <Notice
          title={t('meters.tariff.typical', { amount: money(price(month, rates, fee)) })}
          text={t(fee > 0n ? 'meters.tariff.typicalWithFee' : 'meters.tariff.typicalBasis', {
            use: formatConsumption(month, unit),
            currency,
          })}
        />
      )}
      {utility === 'gas' && zoneCount === 1 && !/wh/i.test(unit) && (
        <GasPriceHelper
          unit={unit}
          onPrice={(rate) => setValue('tariff.zoneRates.0', formatTyped(rate), { shouldDirty: true })}
        />
      )}
      <MomentField
        control={control}
        name="tariff.validFrom"
        label={t('meters.tariff.validFrom')}
        hint={t('meters.tariff.validFromHint')}
      />
    </>
  );
}
