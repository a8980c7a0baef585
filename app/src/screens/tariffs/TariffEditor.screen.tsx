import { zodResolver } from '@hookform/resolvers/zod';
import {
  daySchema,
  deleteTariff,
  lastSoundEntry,
  missingPricesFrom,
  saveTariff,
  tariffOn,
  traitsOf,
  withFeedInPrices,
  type Ledger,
  type Tariff,
} from '@meters/core';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { useCommand } from '@/components/commands/useCommand';
import { deletionDialog, describeEffects } from '@/components/commands/wording';
import { DeleteSection } from '@/components/DeleteSection';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import { newId } from '@/lib/ids';
import { today } from '@/lib/today';
import type { ScreenProps } from '@/navigation/routes';
import { homeCurrency } from '@/stores/currency';
import { useLedger } from '@/stores/household';
import { withFirstLines } from './bill-shapes';
import { TariffFields } from './components/TariffFields';
import { tariffFormOf, tariffSchema, type TariffForm } from './tariff-form';
import { reportTariffRefusal, TARIFF_QUESTIONS } from './wording';

interface TariffEditorProps {
  ledger: Ledger;
  opened: Tariff | undefined;
  validFrom: string | undefined;
  onDone: () => void;
}

/** A new version is a copy of the last. */
function startingForm({ ledger, opened, validFrom }: TariffEditorProps): TariffForm {
  const { meter } = ledger;
  const last = ledger.tariffs.at(-1);
  const terms = opened ?? (last && { ...last, split: false });
  const start = opened?.validFrom ?? missingPricesFrom(ledger, daySchema.safeParse(validFrom).data) ?? today();
  const billedOn = lastSoundEntry(ledger)?.reading.takenOn ?? today();
  const { tariff } = tariffFormOf(start, terms && !terms.lines ? withFeedInPrices(terms, meter, [], billedOn) : terms);
  const lacksLines = traitsOf(meter).needsLines && !tariff.isItemised;
  return { tariff: lacksLines ? withFirstLines(tariff, meter, homeCurrency(meter.householdId), billedOn) : tariff };
}

function TariffEditor(props: TariffEditorProps): ReactElement {
  const { ledger, opened, onDone } = props;
  const { t } = useTranslation();
  const run = useCommand();
  const { meter } = ledger;
  const [id] = useState(() => opened?.id ?? newId());
  const [defaultValues] = useState(() => startingForm(props));
  const form = useForm({ resolver: zodResolver(z.object({ tariff: tariffSchema(meter.zoneCount) })), defaultValues });
  const release = useLeaveGuard(form);

  function leave(): void {
    release();
    onDone();
  }

  const submit = form.handleSubmit(async ({ tariff: terms }) => {
    const options = { done: t('common.saved'), questions: TARIFF_QUESTIONS, onRefusal: reportTariffRefusal };
    if (await run(saveTariff, { meterId: meter.id, id, terms }, options)) leave();
  });

  async function remove(): Promise<void> {
    const deleted = await run(deleteTariff, id, {
      done: t('tariffs.deleted'),
      questions: {
        deletion: ({ effects }, money) => deletionDialog(t('tariffs.deleteTitle'), describeEffects(effects, money)),
      },
    });
    if (deleted) leave();
  }

  return (
    <FormProvider {...form}>
      <PageLayout
        title={t(opened ? 'tariffs.edit' : 'tariffs.new')}
        subtitle={meter.name}
        footer={<Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={submit} />}
      >
        <TariffFields meter={meter} ledger={ledger} inForce={opened ? null : tariffOn(ledger, today())} autoFocus />
        {opened && <DeleteSection title={t('tariffs.delete')} onPress={remove} footnote={t('tariffs.editNote')} />}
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
