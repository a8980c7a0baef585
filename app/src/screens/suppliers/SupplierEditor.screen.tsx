import { zodResolver } from '@hookform/resolvers/zod';
import { deleteSupplier, saveSupplier, suppliedLedgers } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCommand } from '@/components/commands/useCommand';
import { DeleteSection } from '@/components/DeleteSection';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { TextField } from '@/components/fields/TextField';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import { newId } from '@/lib/ids';
import { today } from '@/lib/today';
import type { ScreenProps } from '@/navigation/routes';
import { askForNotifications } from '@/services/reminders/reschedule';
import { useCurrency } from '@/stores/currency';
import { useHousehold, useLedger, useLedgersOf } from '@/stores/household';
import { useSupplier } from '@/stores/suppliers';
import { InstalmentFields, MeterTicks, SettlementFields } from './components/SupplierFields';
import { supplierFormOf, supplierSchema, type SupplierForm, type SupplierFormResult } from './supplier-form';
import { pointToErrors, SUPPLIER_DIALOGS } from './wording';

export function SupplierEditorScreen({ navigation, route }: ScreenProps<'SupplierEditor'>): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();
  const currency = useCurrency();
  const { supplierId, meterId } = route.params ?? {};
  const account = useSupplier(supplierId);
  const [fromMeter, shownHome] = [useLedger(meterId), useHousehold()];
  const householdId = account?.supplier.householdId ?? fromMeter?.meter.householdId ?? shownHome?.id;
  const ledgers = useLedgersOf(householdId);
  const [{ id, seen, typed: opened }] = useState(() => {
    const ticked = account
      ? suppliedLedgers(account)
      : ledgers.filter((one) => one === fromMeter || ledgers.length === 1);
    const typed = supplierFormOf(
      account,
      ticked.map(({ meter }) => meter.id),
      today(),
    );
    return { id: supplierId ?? newId(), seen: account?.supplier, typed };
  });
  const form = useForm<SupplierForm, unknown, SupplierFormResult>({
    resolver: (typed, context, options) => zodResolver(supplierSchema(typed, !seen, currency))(typed, context, options),
    defaultValues: opened,
  });
  const release = useLeaveGuard(form);
  if (!householdId || (supplierId && !account)) return <MissingLayout />;

  const submit = form.handleSubmit(async ({ name, customerNumber, settlesOn, remindAt, meterIds, isDebited, plan }) => {
    // The form shows the next settlement, which need not be the stored one.
    const isSameDate = seen && opened.settles && settlesOn === opened.settlesOn;
    const input = {
      id,
      seen,
      fields: { householdId, name, customerNumber, remindAt, ...(!isSameDate && { settlesOn }) },
      isDebited,
      plan,
      joiningIds: meterIds.filter((one) => !seen || !opened.meterIds.includes(one)),
      leavingIds: opened.meterIds.filter((one) => !meterIds.includes(one)),
    };
    const saved = await run(saveSupplier, input, {
      done: t('common.saved'),
      undoable: Boolean(seen),
      ...SUPPLIER_DIALOGS,
    });
    if (!saved) return;
    release();
    if (seen && !saved.ticksMonths) navigation.goBack();
    else navigation.replace(saved.ticksMonths ? 'PayInstalments' : 'Supplier', { supplierId: id });
    if (remindAt) void askForNotifications();
  }, pointToErrors);

  async function remove(): Promise<void> {
    if (!(await run(deleteSupplier, id, { done: t('suppliers.deletion.done'), ...SUPPLIER_DIALOGS }))) return;
    release();
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <FormProvider {...form}>
      <PageLayout
        title={t(seen ? 'suppliers.edit' : 'suppliers.new')}
        footer={<Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={submit} />}
      >
        <Card>
          <TextField control={form.control} name="name" label={t('suppliers.form.name')} autoFocus={!seen} />
          <TextField
            control={form.control}
            name="customerNumber"
            label={t('suppliers.form.customerNumber')}
            hint={t('suppliers.form.customerHint')}
            autoCorrect={false}
          />
        </Card>
        <MeterTicks ledgers={ledgers} supplierId={id} />
        <SettlementFields />
        <InstalmentFields account={account} />
        {seen && <DeleteSection title={t('suppliers.deletion.label')} onPress={remove} />}
      </PageLayout>
    </FormProvider>
  );
}
