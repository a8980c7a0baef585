import { zodResolver } from '@hookform/resolvers/zod';
import { changeMeter, createMeter, METER_KINDS, type MeterRefusal, type TariffRefusal } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useCommand } from '@/components/commands/useCommand';
import { toast } from '@/components/feedback/toast';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import { newId } from '@/lib/ids';
import { today } from '@/lib/today';
import type { ScreenProps } from '@/navigation/routes';
import { askForNotifications } from '@/services/reminders/reschedule';
import { useHousehold, useLedger } from '@/stores/household';
import { TariffFields } from '../tariffs/components/TariffFields';
import { TariffList } from '../tariffs/components/TariffList';
import { reportTariffRefusal, TARIFF_QUESTIONS } from '../tariffs/wording';
import { BillDatesCard } from './components/BillDatesCard';
import { CounterCard } from './components/CounterCard';
import { FeeCard } from './components/FeeCard';
import { IdentityCard } from './components/IdentityCard';
import { InputsCard } from './components/InputsCard';
import { KindRow } from './components/KindRow';
import { MeterActions } from './components/MeterActions';
import { VerificationCalendar } from './components/VerificationCalendar';
import { meterFormOf, meterSchema, typedMeter, type MeterForm, type MeterFormResult } from './meter-form';
import { METER_QUESTIONS } from './wording';

const REFUSED_FIELDS: Partial<Record<MeterRefusal['kind'], keyof MeterForm>> = {
  'too-few-digits': 'digitCapacity',
  'unit-in-use': 'unit',
  'no-inputs': 'inputs',
  'unfit-input': 'inputs',
  'bill-order': 'lastBillOn',
};

export function MeterEditorScreen({ navigation, route }: ScreenProps<'MeterEditor'>): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();
  const household = useHousehold();
  const meterId = route.params?.meterId;
  const ledger = useLedger(meterId);
  const [opened] = useState(ledger?.meter);
  const [idIfNew] = useState(newId);
  const form = useForm<MeterForm, unknown, MeterFormResult>({
    resolver: (typed, context, options) => zodResolver(meterSchema(typed, opened))(typed, context, options),
    defaultValues: meterFormOf(opened, today()),
  });
  const [kind, utility, unit, zoneCount, zoneNames, exportZones, fixedFee, isItemised] = useWatch({
    control: form.control,
    name: ['kind', 'utility', 'unit', 'zoneCount', 'zoneNames', 'exportZones', 'fixedFee', 'tariff.isItemised'],
  });
  const release = useLeaveGuard(form);
  if (!household || (meterId && !ledger)) return <MissingLayout />;
  const householdId = opened?.householdId ?? household.id;
  const { hasDial, hasUse } = METER_KINDS[kind];

  function leave(): void {
    release();
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  function showRefusal(refusal: MeterRefusal | TariffRefusal): void {
    if (refusal.kind === 'meter-gone' || refusal.kind === 'unpriceable') return reportTariffRefusal(refusal);
    const message = t(`meters.refused.${refusal.kind}`, { names: 'names' in refusal ? refusal.names.join(', ') : '' });
    const field =
      refusal.kind === 'fee-order' ? (`pastFees.${refusal.index}.before` as const) : REFUSED_FIELDS[refusal.kind];
    if (field) form.setError(field, { message });
    if (refusal.kind === 'zones-locked') form.resetField('zoneCount');
    toast(t('common.unsaved.text', { reason: message }), { isError: true });
  }

  const submit = form.handleSubmit(async ({ fields, feeFrom, tariff }) => {
    const done = t('common.saved');
    const saved = await (opened
      ? run(
          changeMeter,
          { seen: opened, fields, feeFrom },
          { done, questions: METER_QUESTIONS, onRefusal: showRefusal },
        )
      : run(
          createMeter,
          { id: idIfNew, fields: { ...fields, householdId }, tariff },
          { done, undoable: false, questions: TARIFF_QUESTIONS, onRefusal: showRefusal },
        ));
    if (!saved) return;
    leave();
    if (fields.verifyBy && fields.verifyBy !== opened?.verifyBy) void askForNotifications();
  });

  return (
    <FormProvider {...form}>
      <PageLayout
        title={t(ledger ? 'meters.edit' : 'meters.new')}
        subtitle={opened?.name ?? household.name}
        footer={<Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={submit} />}
      >
        <KindRow kind={kind} ledger={ledger} />
        <IdentityCard isNew={!ledger} />
        {hasDial && <CounterCard isNew={!ledger} zonesLocked={Boolean(ledger?.entries.length)} />}
        {hasDial && <VerificationCalendar meterId={opened?.id ?? idIfNew} />}
        {kind === 'derived' && <InputsCard householdId={householdId} isNew={!ledger} />}
        {ledger ? (
          <TariffList ledger={ledger} />
        ) : (
          <TariffFields
            key={[kind, zoneCount, exportZones].join()}
            meter={typedMeter({ kind, utility, unit, zoneCount, zoneNames, exportZones, fixedFee })}
            title={t('tariffs.first')}
            subtitle={t('tariffs.firstNote')}
          />
        )}
        {!hasUse && <BillDatesCard />}
        {hasUse && !isItemised && <FeeCard ledger={ledger} opened={opened} />}
        {ledger && <MeterActions meter={ledger.meter} onDeleted={leave} />}
      </PageLayout>
    </FormProvider>
  );
}
