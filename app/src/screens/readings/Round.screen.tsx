import { derivedEntryFor, isToBeRead, knownTotal, type Entry, type Ledger, type Meter } from '@meters/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { MomentField } from '@/components/fields/MomentField';
import { MeterOrderSheet } from '@/components/MeterOrder.sheet';
import { ListSection } from '@/components/List';
import { PageLayout } from '@/layouts/Page.layout';
import { formatMoney } from '@/lib/format';
import { useToday } from '@/lib/today';
import { homeCurrency } from '@/stores/currency';
import { useRows } from '@/stores/shown-rows';
import { LiveLine } from './components/LiveCalculation';
import { DerivedRow, RoundRow, type WalkStep } from './components/RoundRow';
import { useHomeName } from './hooks/useHomeName';
import { useRound, type RoundMeter } from './hooks/useRound';

/** One sum for each currency, since a reminder can gather the meters of several homes. */
function describeTotal(meters: readonly { meter: Meter; entry: Entry | null }[]): string {
  const currencyOf = ({ meter }: { meter: Meter }): string => homeCurrency(meter.householdId);
  return [...new Set(meters.map(currencyOf))]
    .flatMap((currency) => {
      const total = knownTotal(meters.flatMap((one) => (currencyOf(one) === currency && one.entry) || []));
      return total === null ? [] : formatMoney(total, currency);
    })
    .join(' + ');
}

/** Reads several meters in one go. The keyboard's Next leads from field to field, and from the last one to Save. */
export function RoundScreen({ ledgers }: { ledgers: readonly Ledger[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const round = useRound(ledgers);
  const { form, meters, submit } = round;
  const [isOrdering, setOrdering] = useState(false);
  // The form's own `setFocus` waits for a timer, and a quick next digit would land in the field before.
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const metersOf = (householdId: string): RoundMeter[] =>
    meters.filter(({ place }) => place.meter.householdId === householdId);
  const homes = useRows((rows) => rows.households).filter(({ id }) => metersOf(id).length > 0);
  const onlyHomeId = homes.length === 1 ? homes[0]?.id : undefined;
  const busy = form.formState.isSubmitting;
  const meterIds = meters.filter(({ entry }) => entry).map(({ place }) => place.meter.id);

  const unread = useRows(
    useShallow((rows) =>
      [...rows.ledgers.values()].filter(
        ({ meter }) => !meter.archived && !isToBeRead(meter) && metersOf(meter.householdId).length > 0,
      ),
    ),
  );
  const drafts = meters.flatMap(({ entry, isRead }) => (isRead ? [] : (entry ?? [])));
  const derived = unread.flatMap((ledger) => {
    const entry = derivedEntryFor(ledger, drafts);
    return entry ? { meter: ledger.meter, entry } : [];
  });
  const sentIds = [...meterIds, ...unread.map(({ meter }) => meter.id)];

  const saveAndClose = (): Promise<void> => submit(() => navigation.goBack());
  const saveAndSend = (): Promise<void> =>
    submit(() => navigation.dispatch(StackActions.replace('Send', { meterIds: sentIds })));
  function order(): void {
    Keyboard.dismiss();
    setOrdering(true);
  }

  const walk = homes
    .flatMap(({ id }) => metersOf(id))
    .flatMap(({ place: { meter }, isRead }) =>
      Array.from({ length: isRead ? 0 : meter.zoneCount }, (_, zone) => `${meter.id}.${zone}`),
    );
  function stepAt(meterId: string, zone: number): WalkStep {
    const key = `${meterId}.${zone}`;
    const next = walk[walk.indexOf(key) + 1];
    return {
      isLast: !next,
      autoFocus: key === walk[0] && !form.getFieldState('takenOn').isDirty,
      inputRef: (input) => inputs.set(key, input),
      onSubmitEditing: () => (next ? inputs.get(next)?.focus() : busy || saveAndClose()),
    };
  }

  return (
    <PageLayout
      title={t('readings.round.title')}
      subtitle={useHomeName(onlyHomeId)}
      actions={onlyHomeId && <IconButton icon={ArrowUpDown} label={t('readings.order.change')} onPress={order} />}
      footer={
        <>
          <LiveLine
            text={t('readings.round.progress', { read: meterIds.length, count: meters.length })}
            amount={describeTotal([...meters.map(({ place: { meter }, entry }) => ({ meter, entry })), ...derived])}
          />
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              label={t('readings.saveAndSend')}
              disabled={busy}
              onPress={saveAndSend}
              className="flex-1"
            />
            <Button label={t('common.save')} busy={busy} onPress={saveAndClose} className="flex-1" />
          </View>
        </>
      }
    >
      <Card className="py-2">
        <MomentField control={form.control} name="takenOn" label={t('readings.date')} latestDay={useToday()} inline />
      </Card>
      {homes.map(({ id, name }) => (
        <ListSection
          key={id}
          title={onlyHomeId ? undefined : name}
          footnote={id === homes.at(-1)?.id && walk.length > 0 ? t('readings.round.skip') : undefined}
        >
          {metersOf(id).map((one) => (
            <RoundRow key={one.place.meter.id} {...one} round={round} stepAt={stepAt} />
          ))}
          {derived.map((one) => one.meter.householdId === id && <DerivedRow key={one.meter.id} {...one} />)}
        </ListSection>
      ))}
      <MeterOrderSheet householdId={onlyHomeId} open={isOrdering} onClose={() => setOrdering(false)} />
    </PageLayout>
  );
}
