import type { Entry, Meter } from '@meters/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { describeQuantity, describeUse, strayKind } from '@/components/ledger/kind-text';
import { ListRow } from '@/components/List';
import { zoneName } from '@/components/meter-text';
import { MeterIcon } from '@/components/MeterIcon';
import { Muted, Strong } from '@/components/Text';
import { formatTyped, formatValues } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import { useRoom } from '@/theme/useRoom';
import type { Round, RoundMeter } from '../hooks/useRound';
import { floorOf } from '../reading-form';
import { CounterField, previousHint } from './CounterField';

/** How a field takes part in the keyboard's walk through the list. */
export interface WalkStep {
  isLast: boolean;
  autoFocus: boolean;
  inputRef: (input: TextInput | null) => void;
  onSubmitEditing: () => void;
}

interface RoundRowProps extends RoundMeter {
  round: Round;
  stepAt: (meterId: string, zone: number) => WalkStep;
}

const ICON_SIZE = 36;

export function RoundRow({ round: { form, doubt }, place, entry, isRead, stepAt }: RoundRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useRoom();
  const { meter, previous } = place;
  const { id: meterId, name, unit, zoneCount } = meter;
  const money = useMoney(meter.householdId);
  const amount = entry?.status === 'priced' && entry.amount !== null ? money(entry.amount) : undefined;
  const icon = <MeterIcon meter={meter} size={ICON_SIZE} />;

  if (isRead && entry) {
    return (
      <ListRow
        title={name}
        description={t('readings.round.read', { value: formatValues(entry.reading.values), unit })}
        value={amount}
        leading={icon}
        onPress={() =>
          navigation.dispatch(StackActions.push('ReadingEditor', { meterId, readingId: entry.reading.id }))
        }
      />
    );
  }

  function describeResult({ status, consumption }: Entry): string {
    if (status === 'baseline') return t('readings.status.baseline');
    return consumption ? describeUse(meter, consumption) : t(`readings.round.${strayKind(meter)}`);
  }
  const sharesRow = zoneCount > 1 && !isNarrow;
  return (
    <View className="gap-2 p-4">
      <View className="min-h-11 flex-row items-center gap-3">
        {icon}
        <Strong className="flex-1">{name}</Strong>
        <View className="max-w-1/2 items-end">
          {amount && <Strong>{amount}</Strong>}
          {entry?.status === 'no-tariff' && <Strong tone="warning">{t('common.setTariff')}</Strong>}
          {entry && <Muted className="text-right">{describeResult(entry)}</Muted>}
        </View>
      </View>
      <View className={sharesRow ? 'flex-row flex-wrap gap-3' : 'gap-3'}>
        {Array.from({ length: zoneCount }, (_, zone) => {
          const before = previous?.values[zone];
          const words =
            zoneCount > 1
              ? {
                  label: zoneName(meter, zone),
                  'aria-label': t('readings.inZone', { label: name, zone: zoneName(meter, zone) }),
                  hint: before && t('readings.previousValue', { value: formatTyped(before) }),
                }
              : { label: name, hidesLabel: true, hint: previousHint(previous, zone), suffix: unit };
          return (
            <CounterField
              key={zone}
              control={form.control}
              name={`values.${meterId}.${zone}`}
              previous={floorOf(place)[zone]}
              className={sharesRow ? 'grow basis-2/5' : undefined}
              {...words}
              {...stepAt(meterId, zone)}
              {...doubt.about(meterId, 'values', zone)}
            />
          );
        })}
      </View>
    </View>
  );
}

/** What the typed readings give a meter that is worked out from them. */
export function DerivedRow({ meter, entry }: { meter: Meter; entry: Entry }): ReactElement {
  const money = useMoney(meter.householdId);
  return (
    <ListRow
      leading={<MeterIcon meter={meter} size={ICON_SIZE} />}
      title={meter.name}
      description={describeQuantity(meter, entry)}
      trailing={entry.amount !== null && <Strong>{money(entry.amount)}</Strong>}
    />
  );
}
