import { daySchema, findEntry, isToBeRead, readingOn, summaryOf, traitsOf, type Day, type Ledger } from '@meters/core';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/Button';
import { UtilityIcon } from '@/components/TintedIcon';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useHousehold, useLedger } from '@/stores/household';
import { useRows } from '@/stores/shown-rows';
import { DeliveryCard } from './components/DeliveryCard';
import { LiveAmount, LiveCalculation } from './components/LiveCalculation';
import { MeterPicker } from './components/MeterPicker';
import { ReplacementCard } from './components/ReplacementCard';
import { ValuesCard } from './components/ValuesCard';
import { useHomeName } from './hooks/useHomeName';
import { useReadingEditor, type EditorStart } from './hooks/useReadingEditor';
import { RoundScreen } from './Round.screen';

type Props = ScreenProps<'ReadingEditor'>;

/** The first meter of the round, after the current one and then from the start, that has no reading on the day. */
function nextUnread(round: readonly Ledger[], day: Day, current: Ledger): Ledger | undefined {
  const position = round.indexOf(current);
  return [...round.slice(position + 1), ...round.slice(0, Math.max(position, 0))].find(
    (ledger) => summaryOf(ledger).lastDay < day || !readingOn(ledger, day),
  );
}

function Editor({ start, round, navigation }: Props & { start: EditorStart; round: readonly Ledger[] }): ReactElement {
  const { t } = useTranslation();
  const editor = useReadingEditor(start);
  const { form, typed, submit } = editor;
  const { meter } = start.ledger;
  // A reading keeps the fields of its own event, also after the meter has become another kind.
  const takesDeliveries = traitsOf(meter).takesDeliveries && typed.change === 'none';
  // The amount follows the last figure that it needs.
  const needsMoreFigures = takesDeliveries || typed.change !== 'none';
  const home = useHomeName(meter.householdId);
  const action = start.saved ? 'edit' : 'add';
  const busy = form.formState.isSubmitting;
  const [isOverAnotherForm] = useState(() => navigation.getState().routes.at(-2)?.name === 'ReadingEditor');
  const leadsOn = !start.saved && !isOverAnotherForm && round.length > 1;
  const next = leadsOn && nextUnread(round, typed.takenOn, start.ledger);

  const openMeter = (meterId: string): void => navigation.replace('ReadingEditor', { meterId, takenOn: typed.takenOn });
  const saveAndClose = (): Promise<void> =>
    submit(() => (isOverAnotherForm ? navigation.goBack() : navigation.popTo('MeterHistory', { meterId: meter.id })));

  return (
    <FormProvider {...form}>
      <PageLayout
        title={meter.name}
        subtitle={home ? t(`readings.inHome.${action}`, { home }) : t(`readings.${action}`)}
        actions={
          leadsOn ? (
            <MeterPicker round={round} meterId={meter.id} onChoose={openMeter} />
          ) : (
            <UtilityIcon utility={meter.utility} />
          )
        }
        footer={
          <>
            <LiveAmount entry={editor.entry} meter={meter} />
            <View className="flex-row gap-2">
              {next && (
                <Button
                  variant="secondary"
                  label={t('readings.saveAndNext')}
                  disabled={busy}
                  onPress={() => submit(() => openMeter(next.meter.id))}
                  className="flex-1"
                />
              )}
              <Button
                label={t('common.save')}
                busy={busy}
                onPress={saveAndClose}
                className={next ? 'min-w-1/3' : 'flex-1'}
              />
            </View>
          </>
        }
      >
        <ValuesCard editor={editor} onDone={saveAndClose} />
        {!needsMoreFigures && <LiveCalculation editor={editor} />}
        {takesDeliveries || typed.change === 'filled' ? (
          <DeliveryCard editor={editor} />
        ) : (
          <ReplacementCard editor={editor} />
        )}
        {needsMoreFigures && <LiveCalculation editor={editor} />}
        {editor.payment.fields}
        <Button
          variant="secondary"
          icon={Send}
          label={t('readings.saveAndSend')}
          disabled={busy}
          onPress={() => submit((readingId) => navigation.replace('Send', { meterIds: [meter.id], readingId }))}
        />
      </PageLayout>
    </FormProvider>
  );
}

export function ReadingEditorScreen(props: Props): ReactElement {
  const { meterId, meterIds, readingId, takenOn, draft } = props.route.params ?? {};
  const shownHouseholdId = useHousehold()?.id;
  const householdId = useLedger(meterId)?.meter.householdId ?? shownHouseholdId;
  const round = useRows(
    useShallow(({ ledgers }) =>
      [...ledgers.values()].filter(
        ({ meter }) =>
          isToBeRead(meter) && (meterIds ? meterIds.includes(meter.id) : meter.householdId === householdId),
      ),
    ),
  );
  // Decided once, so that a meter which sync brings meanwhile does not swap the form under the user's hands.
  const [onlyMeterId] = useState(() => (round.length === 1 ? round[0]?.meter.id : undefined));
  const ledger = useLedger(meterId ?? onlyMeterId);
  if (!meterId && !onlyMeterId && round.length > 0) return <RoundScreen ledgers={round} />;
  if (!ledger || !traitsOf(ledger.meter).takesReadings) return <MissingLayout />;
  return (
    <OpenedEditor
      key={`${ledger.meter.id}/${readingId}`}
      {...props}
      round={round}
      readingId={readingId}
      start={{ ledger, takenOn: daySchema.safeParse(takenOn).data, draft }}
    />
  );
}

function OpenedEditor({
  readingId,
  start,
  ...props
}: Props & { readingId?: string; start: Omit<EditorStart, 'saved'>; round: readonly Ledger[] }): ReactElement {
  const [saved] = useState(() => (readingId ? findEntry(start.ledger, readingId)?.reading : undefined));
  return readingId && !saved ? <MissingLayout /> : <Editor {...props} start={{ ...start, saved }} />;
}
