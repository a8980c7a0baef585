import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_ZONES, meterTable, UTILITY_PRESETS, type Utility } from '@meters/core';
import {
  fitsUnit,
  isSameColumn,
  withZones,
  type ImportDraft,
  type ImportHome,
  type MeterChoice,
  type Series,
} from '@meters/core/src/import';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Chip } from '@/components/fields/Chips';
import { ChipsField, meterOption, UtilityField } from '@/components/fields/ChoiceFields';
import { Field } from '@/components/fields/Field';
import { trimmed } from '@/components/fields/text-schemas';
import { TextField } from '@/components/fields/TextField';
import { zoneName } from '@/components/meter-text';
import { unitName } from '@/lib/unit-name';
import { columnName, seriesName } from '../import-text';

interface MeterChoiceFormProps {
  opened: MeterChoice;
  draft: ImportDraft;
  home: ImportHome;
  onDone: (choice: MeterChoice | null) => void;
}

const { shape } = meterTable.fields;
const schema = z.object({ name: trimmed(shape.name), unit: trimmed(shape.unit) });

/** Which meter takes the readings, and from which columns. */
export function MeterChoiceForm({ opened, draft, home, onDone }: MeterChoiceFormProps): ReactElement {
  const { t } = useTranslation();
  const [meterId, setMeterId] = useState(opened.meterId);
  const [utility, setUtility] = useState(opened.utility);
  const [zones, setZones] = useState<readonly Series[]>(opened.zones);
  const defaultValues = { name: opened.name, unit: opened.unit };
  const { control, handleSubmit, getValues, setValue } = useForm({ resolver: zodResolver(schema), defaultValues });
  const stored = home.ledgers.find(({ meter }) => meter.id === meterId)?.meter;
  const [first, ...others] = zones;
  const choice = first && withZones({ ...opened, meterId, utility }, [first, ...others]);

  function problem(): string | undefined {
    if (stored && zones.length !== stored.zoneCount) return t('csv.columns.needed', { count: stored.zoneCount });
    if (!choice || zones.length > MAX_ZONES) return t('csv.columns.upTo', { count: MAX_ZONES });
    return stored && !fitsUnit(choice, stored) ? t('csv.columns.otherUnit', { unit: stored.unit }) : undefined;
  }

  const isChosen = (series: Series): boolean => zones.some((zone) => isSameColumn(zone, series));
  const toggle = (series: Series): void =>
    setZones(
      isChosen(series)
        ? zones.filter((zone) => !isSameColumn(zone, series))
        : [...(stored?.zoneCount === 1 ? [] : zones), series],
    );

  function chooseUtility(chosen: Utility): void {
    if (getValues('name') === home.nameOf(utility)) setValue('name', home.nameOf(chosen));
    if (!first?.unit) setValue('unit', unitName(UTILITY_PRESETS[chosen].unit) || home.plainUnit);
    setUtility(chosen);
  }

  const submit = handleSubmit((typed) => choice && !problem() && onDone({ ...choice, ...typed }));
  const zoneLines = zones.map((series, zone) =>
    t('csv.columns.zone', { zone: zoneName(stored ?? choice ?? opened, zone), column: seriesName(series) }),
  );
  const targets = home.ledgers.map(meterOption);
  return (
    <>
      {targets.length > 0 && (
        <ChipsField<string | null>
          label={t('csv.meter.into')}
          options={[...targets, { value: null, label: t('csv.meter.new') }]}
          value={meterId}
          onChange={setMeterId}
        />
      )}
      {!stored && (
        <>
          <View className="flex-row gap-3">
            <TextField control={control} name="name" label={t('csv.meter.name')} className="flex-2" />
            <TextField
              control={control}
              name="unit"
              label={t('csv.meter.unit')}
              autoCapitalize="none"
              className="flex-1"
            />
          </View>
          <UtilityField label={t('csv.meter.kind')} value={utility} onChange={chooseUtility} />
        </>
      )}
      <Field
        label={t('csv.columns.values')}
        hint={zones.length > 1 ? zoneLines.join('\n') : t('csv.columns.valuesHint')}
        error={problem()}
      >
        <View role="group" aria-label={t('csv.columns.values')} className="flex-row flex-wrap gap-2">
          {draft.series.map((series, index) => (
            <Chip
              key={index}
              role="checkbox"
              label={seriesName(series)}
              selected={isChosen(series)}
              onPress={() => toggle(series)}
            />
          ))}
        </View>
      </Field>
      {first && first.dateColumns.length > 1 && (
        <ChipsField
          label={t('csv.columns.date')}
          options={first.dateColumns.map((value) => ({ value, label: columnName(first.table, value) }))}
          value={first.dateColumn}
          onChange={(dateColumn) => setZones(zones.map((zone) => ({ ...zone, dateColumn, startColumn: null })))}
        />
      )}
      <View className="gap-2">
        <Button label={t('csv.meter.done')} onPress={submit} />
        <Button variant="secondary" label={t('csv.meter.leaveOut')} onPress={() => onDone(null)} />
      </View>
    </>
  );
}
