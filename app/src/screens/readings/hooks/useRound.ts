import { zodResolver } from '@hookform/resolvers/zod';
import {
  entryOn,
  liveEntry,
  placeOfReading,
  saveReadings,
  type Day,
  type Entry,
  type Ledger,
  type ReadingPlace,
} from '@meters/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/components/commands/useCommand';
import { toast } from '@/components/feedback/toast';
import { useKeptState } from '@/components/feedback/useKept';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { newId } from '@/lib/ids';
import { today } from '@/lib/today';
import { useUnusualUse } from '../../statistics/hooks/useUnusualUse';
import { carryForm, readingFormOf } from '../reading-form';
import { readingWording } from '../reading-questions';
import { meterValuesSchema, roundSchema, type RoundForm, type RoundFormResult } from '../round-form';
import { useDoubt, type Doubt } from './useDoubt';
import { useFreshErrors } from './useFreshErrors';
import { useRefusals } from './useRefusals';

export interface RoundMeter {
  place: ReadingPlace;
  /** The date has a stored reading of this meter. */
  isRead: boolean;
  /** That reading's entry, or else what the typed values would give. */
  entry: Entry | null;
}

export interface Round {
  form: UseFormReturn<RoundForm, unknown, RoundFormResult>;
  meters: RoundMeter[];
  doubt: Doubt;
  submit(then: () => void): Promise<void>;
}

const NOT_STORED = '';

const placesOn = (ledgers: readonly Ledger[], day: Day): ReadingPlace[] =>
  ledgers.map((ledger) => placeOfReading(ledger, NOT_STORED, day));

function roundMeter(typed: RoundForm, place: ReadingPlace): RoundMeter {
  const { takenOn } = typed;
  const meterId = place.meter.id;
  const stored = entryOn(place.others, takenOn);
  const values = meterValuesSchema(typed, place).safeParse(typed.values[meterId]).data;
  const entry = values ? liveEntry(place, { meterId, readingId: NOT_STORED, takenOn, values }) : stored;
  return { place, entry, isRead: stored !== null };
}

/** One form for several meters, with one date and one save. */
export function useRound(ledgers: readonly Ledger[]): Round {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useCommand();
  const { warn } = useUnusualUse();
  const [openedOn] = useKeptState('openedOn', today);
  const form = useForm<RoundForm, unknown, RoundFormResult>({
    resolver: (values, unused, options) =>
      zodResolver(roundSchema(values, placesOn(ledgers, values.takenOn)))(values, unused, options),
    defaultValues: { takenOn: openedOn, values: {} },
  });
  const typed = useWatch({ control: form.control }) as RoundForm;
  const places = useMemo(() => placesOn(ledgers, typed.takenOn), [ledgers, typed.takenOn]);
  const meters = places.map((place) => roundMeter(typed, place));

  const release = useLeaveGuard(
    form,
    meters.some(({ place, isRead }) => !isRead && typed.values[place.meter.id]?.some(Boolean)),
  );
  useFreshErrors(form, typed);
  const doubt = useDoubt(typed);
  // A replacement takes more fields than a row has room for, so that meter's own form opens over the list.
  const onRefusal = useRefusals(({ meter: { id: meterId }, change }) => {
    const ledger = ledgers.find(({ meter }) => meter.id === meterId);
    const values = typed.values[meterId]?.map((text) => text ?? '') ?? [];
    const draft = ledger && carryForm(newId(), { ...readingFormOf(ledger, typed.takenOn), values, change });
    navigation.dispatch(StackActions.push('ReadingEditor', { meterId, draft }));
  });

  const submit: Round['submit'] = (then) =>
    form.handleSubmit(async ({ takenOn, values: byMeter }) => {
      if (meters.every(({ entry }) => !entry)) return toast(t('readings.round.nothingTyped'), { isError: true });
      const readings = Object.entries(byMeter).flatMap(([meterId, values]) =>
        values ? [{ meterId, readingId: newId(), takenOn, values }] : [],
      );
      const isSaved = await run(saveReadings, readings, {
        done: readings.length > 0 ? t('readings.round.saved', { count: readings.length }) : undefined,
        questions: readingWording({ namesMeter: true }),
        onRefusal,
        onDismissed: doubt.remember,
      });
      if (!isSaved) return;
      release();
      then();
      void warn(readings);
    })();

  return { form, meters, doubt, submit };
}
