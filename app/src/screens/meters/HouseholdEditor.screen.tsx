import { zodResolver } from '@hookform/resolvers/zod';
import { changeHousehold, createHousehold, deleteHousehold, householdTable } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCommand } from '@/components/commands/useCommand';
import { CurrencyRow } from '@/components/CurrencyRow';
import { DeleteSection } from '@/components/DeleteSection';
import { useKeptState } from '@/components/feedback/useKept';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { trimmed, trimmedOrNull } from '@/components/fields/text-schemas';
import { TextField } from '@/components/fields/TextField';
import { ListSection } from '@/components/List';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import { newId } from '@/lib/ids';
import type { ScreenProps } from '@/navigation/routes';
import { useDefaultCurrency } from '@/stores/currency';
import { chosenHouseholdId } from '@/stores/household';
import { showSample, useRows } from '@/stores/shown-rows';
import { HouseholdCsvSection } from '../csv/components/HouseholdCsvSection';
import { deletionWording } from './wording';

const { shape } = householdTable.fields;
const schema = z.object({ name: trimmed(shape.name), addressLabel: trimmedOrNull(shape.addressLabel) });

export function HouseholdEditorScreen({ navigation, route }: ScreenProps<'HouseholdEditor'>): ReactElement {
  const { t } = useTranslation();
  const householdId = route.params?.householdId;
  const [household] = useState(useRows(({ households }) => households.find(({ id }) => id === householdId)));
  // Fixed beforehand, so that a second Enter saves the same household again.
  const [idIfNew] = useState(newId);
  const isSample = useRows((rows) => rows.isSample);
  const run = useCommand();
  const defaultCurrency = useDefaultCurrency();
  const [chosenCurrency, chooseCurrency] = useKeptState<string | undefined>('currency', () => undefined);
  const currency = chosenCurrency ?? household?.currency ?? defaultCurrency;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: household?.name ?? '', addressLabel: household?.addressLabel ?? '' },
  });
  const { control, handleSubmit, formState } = form;
  const release = useLeaveGuard(form, formState.isDirty || chosenCurrency !== undefined);
  if (householdId && !household) return <MissingLayout />;

  function leave(): void {
    release();
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  const submit = handleSubmit(async (fields) => {
    const options = { done: t('common.saved'), undoable: false };
    const saved = await (household
      ? run(changeHousehold, { ...fields, seen: household, currency: chosenCurrency }, options)
      : run(createHousehold, { ...fields, id: idIfNew, currency }, options));
    if (!saved) return;
    chosenHouseholdId.remember(household?.id ?? idIfNew);
    leave();
  });

  async function remove(id: string, name: string): Promise<void> {
    if (isSample) {
      showSample(false);
      return leave();
    }
    const questions = deletionWording('household', name);
    if (await run(deleteHousehold, id, { done: t('meters.household.deleted'), questions })) leave();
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
      <ListSection>
        <CurrencyRow value={currency} onChange={chooseCurrency} />
      </ListSection>
      {household && (
        <>
          <HouseholdCsvSection household={household} />
          <DeleteSection
            title={t(isSample ? 'home.sample.remove' : 'meters.household.delete')}
            onPress={() => remove(household.id, household.name)}
          />
        </>
      )}
    </PageLayout>
  );
}
