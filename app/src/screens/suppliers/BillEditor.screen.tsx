import { zodResolver } from '@hookform/resolvers/zod';
import { everSuppliedLedgers, saveSupplierBill, traitsOf, type BillTerms, type Meter } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCommand } from '@/components/commands/useCommand';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { MomentField } from '@/components/fields/MomentField';
import { NumberField } from '@/components/fields/NumberField';
import { zoneName } from '@/components/meter-text';
import { PhotoField } from '@/components/photos/PhotoField';
import { usePhotoDraft } from '@/components/photos/usePhotoDraft';
import { PageLayout } from '@/layouts/Page.layout';
import { newId } from '@/lib/ids';
import { today } from '@/lib/today';
import { useCurrency } from '@/stores/currency';
import { usePhotos } from '@/stores/photos';
import { useRoom } from '@/theme/useRoom';
import { billFormOf, billSchema, type BillForm } from './bill-form';
import { SwitchField } from './components/SwitchField';
import { withSupplier, type SupplierPageProps } from './components/WithSupplier';
import { pointToErrors, reportRefusal } from './wording';

function BilledReadings({ meter, index, isAlone }: { meter: Meter; index: number; isAlone: boolean }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useRoom();
  const { control } = useFormContext<BillForm>();
  const isOnBill = useWatch({ control, name: `meters.${index}.isOnBill` });
  const zones = isOnBill && traitsOf(meter).takesReadings ? [...Array(meter.zoneCount).keys()] : [];
  const labelOf = (label: string, zone: number): string =>
    meter.zoneCount > 1 ? t('suppliers.bill.ofZone', { label, zone: zoneName(meter, zone) }) : label;
  return (
    <View role="group" aria-label={meter.name} className="gap-2">
      {!(isAlone && isOnBill) && <SwitchField name={`meters.${index}.isOnBill`} title={meter.name} />}
      {zones.map((zone) => (
        <View key={zone} className={isNarrow ? 'gap-2' : 'flex-row gap-3'}>
          {(['start', 'end'] as const).map((end) => (
            <NumberField
              key={end}
              control={control}
              name={`meters.${index}.${end}.${zone}`}
              label={labelOf(t(`suppliers.bill.${end}`), zone)}
              className={isNarrow ? undefined : 'flex-1'}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function BillEditor({ account, route, navigation }: SupplierPageProps<'BillEditor'>): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();
  const currency = useCurrency();
  const photos = usePhotos();
  const draft = usePhotoDraft();
  const { supplierId, billId } = route.params;
  const [{ id, seen, typed }] = useState(() => {
    const bill = account.bills.find((one) => one.id === billId);
    return { id: bill?.id ?? newId(), seen: bill, typed: billFormOf(account, bill, today()) };
  });
  const form = useForm<BillForm, unknown, BillTerms>({
    resolver: zodResolver(billSchema(currency)),
    defaultValues: typed,
  });
  const { control, formState } = form;
  const release = useLeaveGuard(form, formState.isDirty || draft.hasChanges);
  const ledgers = everSuppliedLedgers(account);
  const canBeCredit = typed.isCredit || ledgers.some(({ meter }) => traitsOf(meter).feedsIn || meter.counts === 'both');

  const submit = form.handleSubmit(async (terms) => {
    const files = await draft.edits({ ownerType: 'supplierBill', ownerId: id });
    if (!(await run(saveSupplierBill, { supplierId, id, seen, terms, files }, { onRefusal: reportRefusal }))) return;
    release();
    if (seen) navigation.goBack();
    else navigation.replace('BillCheck', { supplierId, billId: id });
  }, pointToErrors);

  return (
    <FormProvider {...form}>
      <PageLayout
        title={t(seen ? 'suppliers.bill.edit' : 'suppliers.bill.check')}
        subtitle={account.supplier.name}
        footer={<Button label={t('suppliers.bill.submit')} busy={formState.isSubmitting} onPress={submit} />}
      >
        <Card>
          <MomentField inline control={control} name="firstDay" label={t('suppliers.bill.firstDay')} />
          <MomentField inline control={control} name="lastDay" label={t('suppliers.bill.lastDay')} />
          <NumberField
            control={control}
            name="total"
            label={t('suppliers.bill.total')}
            hint={t('suppliers.bill.totalHint')}
            suffix={currency}
          />
          {canBeCredit && <SwitchField name="isCredit" title={t('suppliers.bill.isCredit')} />}
        </Card>
        <Card title={t('suppliers.bill.readings')} subtitle={t('suppliers.bill.readingsHint')}>
          {typed.meters.map(({ meterId }, index, { length }) => {
            const meter = ledgers.find((ledger) => ledger.meter.id === meterId)?.meter;
            return meter && <BilledReadings key={meterId} meter={meter} index={index} isAlone={length === 1} />;
          })}
          <SwitchField name="isEstimated" title={t('suppliers.bill.isEstimated')} />
        </Card>
        <Card>
          <PhotoField
            draft={draft}
            label={t('suppliers.bill.files')}
            hint={t('suppliers.bill.filesHint')}
            saved={photos(id)}
          />
        </Card>
      </PageLayout>
    </FormProvider>
  );
}

export const BillEditorScreen = withSupplier<'BillEditor'>(BillEditor);
