import { zodResolver } from '@hookform/resolvers/zod';
import { addDays, comingInstalments, deleteInstalmentPlan, saveInstalmentPlan } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCommand } from '@/components/commands/useCommand';
import { DeleteSection } from '@/components/DeleteSection';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { PageLayout } from '@/layouts/Page.layout';
import { newId } from '@/lib/ids';
import { today } from '@/lib/today';
import { useCurrency } from '@/stores/currency';
import { PlanFields } from './components/PlanFields';
import { withSupplier, type SupplierPageProps } from './components/WithSupplier';
import { planFormOf, planSchema, typedMoney } from './supplier-form';
import { SUPPLIER_DIALOGS } from './wording';

function PlanEditor({ account, route, navigation }: SupplierPageProps<'InstalmentPlan'>): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();
  const currency = useCurrency();
  const { supplierId, planId, amount } = route.params;
  const stored = account.plans.find((plan) => plan.id === planId);
  const [id] = useState(() => stored?.id ?? newId());
  const next = {
    amount,
    validFrom: comingInstalments(account, addDays(today(), 1))[0]?.day,
    skippedMonth: account.plans.at(-1)?.skippedMonth,
  };
  const form = useForm({
    resolver: zodResolver(z.object({ plan: planSchema(typedMoney(currency)) })),
    defaultValues: { plan: planFormOf(today(), stored ?? next) },
  });
  const release = useLeaveGuard(form);

  const submit = form.handleSubmit(async ({ plan: terms }) => {
    const saved = await run(
      saveInstalmentPlan,
      { supplierId, id, terms },
      { done: t('common.saved'), ...SUPPLIER_DIALOGS },
    );
    if (!saved) return;
    release();
    if (saved.ticksMonths) navigation.replace('PayInstalments', { supplierId });
    else navigation.goBack();
  });

  async function remove(): Promise<void> {
    if (!(await run(deleteInstalmentPlan, id, { done: t('suppliers.plan.deleted'), ...SUPPLIER_DIALOGS }))) return;
    release();
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <PageLayout
        title={t('suppliers.plan.title')}
        subtitle={account.supplier.name}
        footer={<Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={submit} />}
      >
        <Card>
          <PlanFields isFirst={account.plans.length === 0} />
        </Card>
        {stored && <DeleteSection title={t('suppliers.plan.delete')} onPress={remove} />}
      </PageLayout>
    </FormProvider>
  );
}

export const InstalmentPlanScreen = withSupplier<'InstalmentPlan'>(PlanEditor);
