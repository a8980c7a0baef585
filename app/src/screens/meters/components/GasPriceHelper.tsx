import { multiply, toDecimal, toFixed, type Decimal } from '@meters/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/fields/NumberField';
import { readNumber } from '@/components/fields/typed-number-schema';
import { useCurrency } from '@/stores/currency';

/** Gas is counted by volume and often billed by energy. This turns the bill's two figures into one price. */
export function GasPriceHelper({ unit, onPrice }: { unit: string; onPrice: (rate: Decimal) => void }): ReactElement {
  const { t } = useTranslation();
  const currency = useCurrency();
  const [open, setOpen] = useState(false);
  const { control } = useForm({ defaultValues: { energyPrice: '', factor: '' } });
  const [energyPrice, factor] = useWatch({ control, name: ['energyPrice', 'factor'] }).map((text) => readNumber(text));
  const rate =
    energyPrice?.kind === 'number' && factor?.kind === 'number'
      ? toDecimal(multiply(toFixed(energyPrice.value), toFixed(factor.value)))
      : null;

  const report = useEffectEvent(onPrice);
  useEffect(() => {
    if (rate !== null) report(rate);
  }, [rate]);

  if (!open) return <Button variant="ghost" label={t('meters.gas.open')} onPress={() => setOpen(true)} />;
  return (
    <View className="gap-4">
      <NumberField
        control={control}
        name="energyPrice"
        label={t('meters.gas.price')}
        suffix={`${currency}/kWh`}
        autoFocus
      />
      <NumberField
        control={control}
        name="factor"
        label={t('meters.gas.factor', { unit })}
        hint={t('meters.gas.factorHint')}
      />
    </View>
  );
}
