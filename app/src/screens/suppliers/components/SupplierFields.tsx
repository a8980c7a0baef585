import { hasInstalments, toFixed, type Ledger, type SupplierAccount } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/fields/Field';
import { MomentField } from '@/components/fields/MomentField';
import { CheckRow, ListRow, ListSection } from '@/components/List';
import { MeterIcon } from '@/components/MeterIcon';
import { formatDay } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import { PermissionBanner } from '../../reminders/components/PermissionBanner';
import type { SupplierForm } from '../supplier-form';
import { nameOfMonth, PlanFields } from './PlanFields';
import { SwitchField } from './SwitchField';

export function MeterTicks({ ledgers, supplierId }: { ledgers: readonly Ledger[]; supplierId: string }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<SupplierForm, 'meterIds'>({ name: 'meterIds' });
  const { value: ids, onChange } = field;
  const title = t('suppliers.form.meters');
  return (
    <View className="gap-2">
      <ListSection title={title} footnote={ledgers.length > 1 ? t('suppliers.form.metersHint') : undefined}>
        {ledgers.map(({ meter, meter: { id, name }, account }) => (
          <CheckRow
            key={id}
            leading={<MeterIcon meter={meter} />}
            title={name}
            description={
              account && account.supplier.id !== supplierId
                ? t('suppliers.form.withOther', { name: account.supplier.name })
                : null
            }
            checked={ids.includes(id)}
            onChange={(isOn) => onChange(isOn ? [...ids, id] : ids.filter((other) => other !== id))}
            className="py-2"
          />
        ))}
      </ListSection>
      {fieldState.error?.message ? (
        <FieldError label={title} error={fieldState.error.message} className="px-4" />
      ) : null}
    </View>
  );
}

function PlanVersions({ account: { supplier, plans } }: { account: SupplierAccount }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const edit = (planId?: string): void => navigation.navigate('InstalmentPlan', { supplierId: supplier.id, planId });
  return (
    <ListSection title={t('suppliers.plan.title')}>
      {plans.map(({ id, amount, validFrom, skippedMonth }) => {
        const figures = { amount: money(toFixed(amount)), month: nameOfMonth(skippedMonth ?? 1, 'long') };
        const kind = toFixed(amount) === 0n ? 'ended' : skippedMonth ? 'monthlyExcept' : 'monthly';
        return (
          <ListRow
            key={id}
            icon={Repeat}
            title={t(`suppliers.plan.${kind}`, figures)}
            description={t('suppliers.plan.from', { day: formatDay(validFrom) })}
            onPress={() => edit(id)}
          />
        );
      })}
      <ListRow
        icon={Plus}
        title={t(plans.length > 0 ? 'suppliers.plan.change' : 'suppliers.plan.add')}
        onPress={edit}
      />
    </ListSection>
  );
}

export function InstalmentFields({ account }: { account: SupplierAccount | undefined }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<SupplierForm>();
  const [hasPlan, isDebited, reminds] = useWatch({ control, name: ['hasPlan', 'isDebited', 'reminds'] });
  return (
    <>
      {account ? (
        <PlanVersions account={account} />
      ) : (
        <Card>
          <SwitchField name="hasPlan" title={t('suppliers.form.hasPlan')} />
          {hasPlan && <PlanFields isFirst />}
        </Card>
      )}
      {(hasPlan || hasInstalments(account)) && (
        <Card>
          <SwitchField name="isDebited" title={t('suppliers.form.debit')} description={t('suppliers.form.debitHint')} />
          {!isDebited && <SwitchField name="reminds" title={t('suppliers.form.remind')} />}
          {!isDebited && reminds && (
            <>
              <MomentField control={control} name="remindAt" mode="time" label={t('suppliers.form.remindAt')} />
              <PermissionBanner />
            </>
          )}
        </Card>
      )}
    </>
  );
}

export function SettlementFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<SupplierForm>();
  const settles = useWatch({ control, name: 'settles' });
  return (
    <Card>
      <SwitchField name="settles" title={t('suppliers.form.settles')} />
      {settles && (
        <MomentField
          control={control}
          name="settlesOn"
          label={t('suppliers.form.settlesOn')}
          hint={t('suppliers.form.settlesHint')}
        />
      )}
    </Card>
  );
}
