import { zodResolver } from '@hookform/resolvers/zod';
import { daySchema, insert, makeRow, tariffOn, update, type Ledger, type Tariff } from '@meters/core';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { save } from '@/components/feedback/save';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { confirmChange } from '@/components/ledger/confirm-change';
import { ListRow, ListSection } from '@/components/List';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import { newId } from '@/lib/ids';
import { nowOrAfter, today } from '@/lib/today';
import type { ScreenProps } from '@/navigation/routes';
import { useMoney } from '@/stores/currency';
import { useLedger } from '@/stores/household';
import { TariffFields } from './components/TariffFields';
import { tariffFormOf, tariffSchema, type TariffForm } from './tariff-form';

interface TariffEditorProps {
  ledger: Ledger;
  opened: Tariff | undefined;
  validFrom: string | undefined;
  onDone: () => void;
}

/** A new version starts where prices are missing, or else today. */
function startingForm({ ledger, opened, validFrom }: TariffEditorProps): TariffForm {
  if (opened) return tariffFormOf(opened.validFrom, opened.zoneRates);
  const firstUnpriced = ledger.entries.find(({ status }) => status === 'no-tariff')?.reading.takenOn;
  return tariffFormOf(daySchema.safeParse(validFrom).data ?? firstUnpriced ?? today());
}

function TariffEditor(props: TariffEditorProps): ReactElement {
  const { ledger, opened, onDone } = props;
  const { t } = useTranslation();
  const money = useMoney();
  const { meter } = ledger;
  const form = useForm({
    resolver: zodResolver(z.object({ tariff: tariffSchema(meter.zoneCount) })),
    defaultValues: startingForm(props),
  });
  const release = useLeaveGuard(form.formState.isDirty);

  function leave(): void {
    release();
    onDone();
  }

  const submit = form.handleSubmit(async ({ tariff }) => {
    // Of two versions with one start date this one must count, whatever the other device's clock said.
    const rival = ledger.tariffs.filter(({ validFrom }) => validFrom === tariff.validFrom).at(-1);
    const fields = { ...tariff, meterId: meter.id, enteredAt: nowOrAfter(rival?.enteredAt) };
    const edit = opened ? update('tariff', opened, fields) : insert('tariff', newId(), fields);
    const confirmed = await confirmChange(ledger, { tariffs: [makeRow('tariff', edit.id, fields)] }, money);
    if (confirmed && (await save([edit, ...confirmed.feeEdits], { done: t('common.saved') }))) leave();
  });

  async function remove(id: string): Promise<void> {
    const confirmed = await confirmChange(ledger, { removedIds: [id] }, money, {
      deletion: { title: t('meters.tariff.deleteTitle') },
    });
    if (
      confirmed &&
      (await save([{ table: 'tariff', id, deleted: true }, ...confirmed.feeEdits], {
        done: t('meters.tariff.deleted'),
        undoable: true,
      }))
    )
      leave();
  }

  return (
    <FormProvider {...form}>
      <PageLayout
        title={t(opened ? 'meters.tariff.edit' : 'meters.tariff.new')}
        subtitle={meter.name}
        footer={<Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={submit} />}
      >
        <Card>
          <TariffFields meter={meter} ledger={ledger} inForce={opened ? null : tariffOn(ledger, today())} />
        </Card>
        {opened && (
          <ListSection footnote={t('meters.tariff.editNote')}>
            <ListRow danger icon={Trash} title={t('meters.tariff.delete')} onPress={() => remove(opened.id)} />
          </ListSection>
        )}
      </PageLayout>
    </FormProvider>
  );
}

export function TariffEditorScreen({ navigation, route: { params } }: ScreenProps<'TariffEditor'>): ReactElement {
  const ledger = useLedger(params?.meterId);
  const [opened] = useState(ledger?.tariffs.find(({ id }) => id === params.tariffId));
  if (!ledger || (params.tariffId && !opened)) return <MissingLayout />;
  return (
    <TariffEditor ledger={ledger} opened={opened} validFrom={params.validFrom} onDone={() => navigation.goBack()} />
  );
}
