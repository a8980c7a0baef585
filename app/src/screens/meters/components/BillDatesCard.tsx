import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MomentField } from '@/components/fields/MomentField';
import { today } from '@/lib/today';
import type { MeterForm } from '../meter-form';
import { OptionalDay } from './OptionalDay';

/** When a service begins and ends. */
export function BillDatesCard(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<MeterForm>();
  return (
    <Card>
      <MomentField
        control={control}
        name="firstBillOn"
        label={t('kinds.service.firstBill')}
        hint={t('kinds.service.firstBillHint')}
      />
      <OptionalDay
        name="lastBillOn"
        title={t('kinds.service.ends')}
        label={t('kinds.service.lastBill')}
        start={today()}
      />
    </Card>
  );
}
