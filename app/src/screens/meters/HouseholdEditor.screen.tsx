import { zodResolver } from '@hookform/resolvers/zod';
import { deletionOf, householdTable, insert, update } from '@meters/core';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CurrencyRow } from '@/components/CurrencyRow';
import { confirmDeletion } from '@/components/feedback/ask';
import { save } from '@/components/feedback/save';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { trimmed, trimmedOrNull } from '@/components/fields/text-schemas';
import { TextField } from '@/components/fields/TextField';
import { ListRow, ListSection } from '@/components/List';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import { newId } from '@/lib/ids';
import type { ScreenProps } from '@/navigation/routes';
import { setCurrency, useCurrency } from '@/stores/currency';
import { chosenHouseholdId, useLedgersOf } from '@/stores/household';
import { currentStore } from '@/stores/scope';
import { showSample, useRows } from '@/stores/shown-rows';
import { HouseholdCsvSection } from '../csv/components/HouseholdCsvSection';

const { shape } = householdTable.fields;
const schema = z.object({ name: trimmed(shape.name), addressLabel: trimmedOrNull(shape.addressLabel) });

export function HouseholdEditorScreen({ navigation, route }: ScreenProps<'HouseholdEditor'>): ReactElement {
  const { t } = useTranslation();
  const householdId = route.params?.householdId;
  const [household] = useState(useRows(({ households }) => households.find(({ id }) => id === householdId)));
  // Fixed beforehand, so that a second Enter saves the same household again.
  const [idIfNew] = useState(newId);
  const isSample = useRows((rows) => rows.isSample);
  // The first household fixes the currency, so that a device in another region shows the same one.
  const [asksCurrency] = useState(useRows((rows) => rows.currency === undefined) && !household);
  const [currency, chooseCurrency] = useState(useCurrency());
  const ledgers = useLedgersOf(householdId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: household?.name ?? '', addressLabel: household?.addressLabel ?? '' },
  });
  const release = useLeaveGuard(formState.isDirty);
  if (householdId && !household) return <MissingLayout />;

  function leave(): void {
    release();
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  const submit = handleSubmit(async (fields) => {
    const edit = household ? update('household', household, fields) : insert('household', idIfNew, fields);
    if (!(await save(asksCurrency ? [setCurrency(currency), edit] : [edit], { done: t('common.saved') }))) return;
    chosenHouseholdId.remember(edit.id);
    leave();
  });

  async function remove(id: string, name: string): Promise<void> {
    if (isSample) {
      showSample(false);
      return leave();
    }
    const readings = ledgers.reduce((count, { entries }) => count + entries.length, 0);
    const text = t('meters.household.deleteText', {
      meters: t('meters.meterCount', { count: ledgers.length }),
      readings: t('meters.readingCount', { count: readings }),
    });
    if (!(await confirmDeletion(t('meters.deleteTitle', { name }), text))) return;
    if (
      await save(deletionOf(currentStore().records, 'household', id), {
        done: t('meters.household.deleted'),
        undoable: true,
      })
    )
      leave();
  }

  return (
    <PageLayout
      title={t(household ? 'meters.household.edit' : 'meters.household.new')}
      footer={<Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('meters.name')}
          placeholder={t('meters.household.namePlaceholder')}
          autoFocus={!household}
          onSubmitEditing={() => submit()}
        />
        <TextField
          control={control}
          name="addressLabel"
          label={t('meters.household.address')}
          hint={t('meters.optional')}
          onSubmitEditing={() => submit()}
        />
      </Card>
      {asksCurrency && (
        <ListSection>
          <CurrencyRow value={currency} onChange={chooseCurrency} />
        </ListSection>
      )}
      {household && (
        <>
          <HouseholdCsvSection household={household} />
          <ListSection>
            <ListRow
              danger
              icon={Trash}
              title={t(isSample ? 'home.sample.remove' : 'meters.household.delete')}
              onPress={() => remove(household.id, household.name)}
            />
          </ListSection>
        </>
      )}
    </PageLayout>
  );
}
