import {
  FEE_BASES,
  isSameFee,
  METER_KINDS,
  tariffOn,
  toFixed,
  type Decimal,
  type Ledger,
  type Meter,
} from '@meters/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SegmentedField } from '@/components/fields/ChoiceFields';
import { MomentField } from '@/components/fields/MomentField';
import { NumberField } from '@/components/fields/NumberField';
import { formatRate } from '@/lib/format';
import { today } from '@/lib/today';
import { useCurrency } from '@/stores/currency';
import { typedFee, type MeterForm } from '../meter-form';

export function FeeCard({ ledger, opened }: { ledger: Ledger | undefined; opened: Meter | undefined }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<MeterForm>();
  const [kind, fixedFee, feeBasis, feeForAll, pastFees] = useWatch({
    control,
    name: ['kind', 'fixedFee', 'feeBasis', 'feeForAll', 'pastFees'],
  });
  const currency = useCurrency();
  const storedFee = opened?.fixedFee ?? null;
  const feeChanged = !isSameFee(typedFee(fixedFee), storedFee);
  const isUnused = ledger && tariffOn(ledger, today())?.lines;
  const format = (fee: Decimal | null): string => formatRate(toFixed(fee ?? '0'), currency);
  return (
    <Card>
      <NumberField
        control={control}
        name="fixedFee"
        label={t('meters.fee.label')}
        suffix={currency}
        hint={t(isUnused ? 'meters.fee.unused' : 'meters.fee.hint')}
      />
      {feeChanged && Boolean(ledger?.entries.length) && (
        <>
          <SegmentedField
            label={t('meters.fee.when')}
            options={[
              { value: false, label: t('meters.fee.fromDate') },
              { value: true, label: t('meters.fee.forAll') },
            ]}
            value={feeForAll}
            onChange={(value) => setValue('feeForAll', value)}
          />
          {!feeForAll && (
            <MomentField
              control={control}
              name="feeFrom"
              label={t('meters.fee.from')}
              hint={t('meters.fee.fromHint')}
            />
          )}
        </>
      )}
      {pastFees.map(({ fee }, index) => {
        const next = pastFees[index + 1];
        return (
          <MomentField
            key={index}
            control={control}
            name={`pastFees.${index}.before`}
            label={t('meters.fee.since', { fee: format(next ? next.fee : storedFee) })}
            hint={t('meters.fee.past', { fee: format(fee) })}
          />
        );
      })}
      {METER_KINDS[kind].takesReadings && (fixedFee !== '' || pastFees.length > 0) && (
        <SegmentedField
          label={t('meters.fee.basis')}
          hint={t(`meters.fee.basisHint.${feeBasis ?? 'open'}`)}
          options={FEE_BASES.map((value) => ({ value, label: t(`common.feeBasis.${value}`) }))}
          value={feeBasis}
          onChange={(value) => setValue('feeBasis', value, { shouldDirty: true })}
        />
      )}
    </Card>
  );
}
