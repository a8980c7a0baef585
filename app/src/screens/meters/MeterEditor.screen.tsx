import { zodResolver } from '@hookform/resolvers/zod';
import { insert, update, type Edit } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { save } from '@/components/feedback/save';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { confirmChange } from '@/components/ledger/confirm-change';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import { newId } from '@/lib/ids';
import { today } from '@/lib/today';
import type { ScreenProps } from '@/navigation/routes';
import { useMoney } from '@/stores/currency';
import { useHousehold, useLedger } from '@/stores/household';
import { CounterCard } from './components/CounterCard';
import { FeeCard } from './components/FeeCard';
import { IdentityCard } from './components/IdentityCard';
import { MeterActions } from './components/MeterActions';
import { TariffFields } from './components/TariffFields';
import { TariffList } from './components/TariffList';
import { meterFormOf, meterSchema, type MeterForm, type MeterFormResult } from './meter-form';

export function MeterEditorScreen({ navigation, route }: ScreenProps<'MeterEditor'>): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const household = useHousehold();
  const meterId = route.params?.meterId;
  const ledger = useLedger(meterId);
  const [opened] = useState(ledger?.meter);
  const form = useForm<MeterForm, unknown, MeterFormResult>({
    resolver: (typed, context, options) => zodResolver(meterSchema(typed, ledger, opened))(typed, context, options),
    defaultValues: meterFormOf(opened, today()),
  });
  const [utility, unit, zoneCount, zoneNames] = useWatch({
    control: form.control,
    name: ['utility', 'unit', 'zoneCount', 'zoneNames'],
  });
  const release = useLeaveGuard(form.formState.isDirty);
  if (!household || (meterId && !ledger)) return <MissingLayout />;
  const householdId = household.id;

  function leave(): void {
    release();
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  async function editsFor({ meter, tariff }: MeterFormResult): Promise<Edit[] | null> {
    if (ledger && opened) {
      const edit = update('meter', opened, meter);
      const confirmed = await confirmChange(ledger, { meter: edit.fields }, money);
      return confirmed && [edit, ...confirmed.feeEdits];
    }
    const id = newId();
    return [
      insert('meter', id, { ...meter, householdId }),
      ...(tariff ? [insert('tariff', newId(), { ...tariff, meterId: id })] : []),
    ];
  }

  const submit = form.handleSubmit(async (result) => {
    const edits = await editsFor(result);
    if (edits && (await save(edits, { done: t('common.saved') }))) leave();
  });

  return (
    <FormProvider {...form}>
      <PageLayout
        title={t(ledger ? 'meters.edit' : 'meters.new')}
        subtitle={opened?.name ?? household.name}
        footer={<Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={submit} />}
      >
        <IdentityCard isNew={!ledger} />
        <CounterCard zonesLocked={Boolean(ledger?.entries.length)} />
        {ledger ? (
          <TariffList ledger={ledger} />
        ) : (
          <Card title={t('meters.tariff.first')} subtitle={t('meters.tariff.firstNote')}>
            <TariffFields meter={{ utility, unit, zoneCount, zoneNames }} />
          </Card>
        )}
        <FeeCard ledger={ledger} />
        {ledger && <MeterActions ledger={ledger} onDeleted={leave} />}
      </PageLayout>
    </FormProvider>
  );
}
