import { toFixed, type Tariff } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/fields/NumberField';
import { SwitchRow } from '@/components/List';
import { zoneName } from '@/components/meter-text';
import { formatDay, formatRate } from '@/lib/format';
import { useCurrency } from '@/stores/currency';
import type { TariffMeter } from '../tariff-form';
import { useTariffDraft } from '../useTariffDraft';

interface PlainPricesProps {
  meter: TariffMeter;
  inForce?: Tariff | null;
  autoFocus?: boolean;
}

export function PlainPrices({ meter, inForce, autoFocus }: PlainPricesProps): ReactElement {
  const { t } = useTranslation();
  const currency = useCurrency();
  const { control, typed, change } = useTariffDraft();
  // A split is offered on the reading that it changes. Here it can only be taken back.
  const [wasSplit] = useState(typed.split);
  const { unit, zoneCount } = meter;

  function priceNow(zone: number): string | undefined {
    const rate = inForce?.zoneRates[zone];
    if (!inForce || !rate) return undefined;
    return t('tariffs.inForce', { price: formatRate(toFixed(rate), currency), day: formatDay(inForce.validFrom) });
  }

  return (
    <>
      {Array.from({ length: zoneCount }, (_, zone) => (
        <NumberField
          key={zone}
          control={control}
          name={`tariff.zoneRates.${zone}`}
          label={zoneCount > 1 ? t('tariffs.zonePrice', { zone: zoneName(meter, zone) }) : t('tariffs.price')}
          hint={priceNow(zone)}
          suffix={unit ? `${currency}/${unit}` : currency}
          autoFocus={autoFocus && zone === 0}
          selectTextOnFocus
        />
      ))}
      {wasSplit && (
        <SwitchRow
          title={t('bill.priceChange.split')}
          description={t('tariffs.splitHint')}
          checked={typed.split}
          onChange={(split) => change({ split })}
          className="-mx-4 -my-2"
        />
      )}
    </>
  );
}
