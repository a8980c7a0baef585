import { FEE_BASES, toFixed, type Ledger } from '@meters/core';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Field } from '@/components/fields/Field';
import { MomentField } from '@/components/fields/MomentField';
import { NumberField } from '@/components/fields/NumberField';
import { Segmented } from '@/components/fields/Segmented';
import { Muted } from '@/components/Text';
import { formatDay, formatRate } from '@/lib/format';
import { useCurrency } from '@/stores/currency';
import type { MeterForm } from '../meter-form';

export function FeeCard({ ledger }: { ledger: Ledger | undefined }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<MeterForm>();
  const [fixedFee, feeBasis, feeForAll] = useWatch({ control, name: ['fixedFee', 'feeBasis', 'feeForAll'] });
  const feeChanged = useFormState({ control, name: 'fixedFee' }).dirtyFields.fixedFee;
  const pastFees = ledger?.meter.pastFees ?? [];
  return (
    <Card>
      <NumberField
        control={control}
        name="fixedFee"
        label={t('meters.fee.label')}
        suffix={useCurrency()}
        hint={t('meters.fee.hint')}
      />
      {pastFees.map(({ before, fee }) => (
        <Muted key={before} className="px-1">
          {t('meters.fee.past', { day: formatDay(before), fee: formatRate(toFixed(fee ?? '0')) })}
        </Muted>
      ))}
      {(feeChanged || feeForAll) && Boolean(ledger?.entries.length) && (
        <>
          <Field label={t('meters.fee.when')}>
            <Segmented
              label={t('meters.fee.when')}
              options={[
                { value: false, label: t('meters.fee.fromDate') },
                { value: true, label: t('meters.fee.forAll') },
              ]}
              value={feeForAll}
              onChange={(value) => setValue('feeForAll', value)}
            />
          </Field>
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
      {(fixedFee !== '' || pastFees.length > 0) && (
        <Field label={t('meters.fee.basis')} hint={t(`meters.fee.basisHint.${feeBasis ?? 'open'}`)}>
          <Segmented
            label={t('meters.fee.basis')}
            options={FEE_BASES.map((value) => ({ value, label: t(`common.feeBasis.${value}`) }))}
            value={feeBasis}
            onChange={(value) => setValue('feeBasis', value, { shouldDirty: true })}
          />
        </Field>
      )}
    </Card>
  );
}
