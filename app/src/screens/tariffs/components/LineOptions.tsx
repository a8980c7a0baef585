import { CHARGE_PERIODS, defaultZones, MAX_NAME_LENGTH, traitsOf } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ChipsField } from '@/components/fields/ChoiceFields';
import { NumberField } from '@/components/fields/NumberField';
import { TextField } from '@/components/fields/TextField';
import { usualLineName } from '@/components/ledger/line-text';
import { ListSection, SwitchRow } from '@/components/List';
import { zoneName } from '@/components/meter-text';
import { isTyped, typedLineName, type LineForm } from '../line-form';
import type { TariffMeter } from '../tariff-form';
import { useTariffDraft } from '../useTariffDraft';
import { RoundingField } from './RoundingField';
import { SomeOfField } from './SomeOfField';

interface LineOptionsProps {
  meter: TariffMeter;
  line: LineForm;
  index: number;
}

const PRICINGS = { unit: ['price', 'tiers', 'bands'], fixed: ['price', 'bands'] } as const;

function RarerOptions({ line, index }: LineOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { control, typed, changeLine } = useTariffDraft();
  const { kind, rounding, quantityRounding, sharedLimits } = line;
  const [shown, setShown] = useState(isTyped(line.times) || rounding !== 'usual' || !!quantityRounding || sharedLimits);
  if (!shown)
    return <Button variant="ghost" label={t('tariffs.line.more')} onPress={() => setShown(true)} className="-my-2" />;
  return (
    <>
      {(kind === 'unit' || kind === 'fixed') && (
        <NumberField
          control={control}
          name={`tariff.lines.${index}.times`}
          label={t('tariffs.line.times')}
          hint={t(`tariffs.line.timesHint.${kind}`)}
          placeholder="1"
        />
      )}
      {kind === 'unit' && (
        <RoundingField
          of="quantity"
          label={t('tariffs.rounding.quantityRounding')}
          value={quantityRounding}
          onChange={(chosen) => changeLine(index, { quantityRounding: chosen })}
        />
      )}
      <ListSection className="bg-fill">
        {line.zones && line.pricing !== 'price' && (
          <SwitchRow
            title={t('tariffs.line.sharedLimits')}
            checked={sharedLimits}
            onChange={(checked) => changeLine(index, { sharedLimits: checked })}
          />
        )}
        <SwitchRow
          title={t('tariffs.line.ownRounding')}
          checked={rounding !== 'usual'}
          onChange={(checked) => changeLine(index, { rounding: checked ? typed.lineRounding : 'usual' })}
        />
      </ListSection>
      {rounding !== 'usual' && (
        <RoundingField
          of="line"
          label={t('tariffs.line.rounding')}
          value={rounding}
          onChange={(chosen) => changeLine(index, { rounding: chosen })}
        />
      )}
    </>
  );
}

export function LineOptions(props: LineOptionsProps): ReactElement {
  const { meter, line, index } = props;
  const { t } = useTranslation();
  const { control, typed, changeLine } = useTariffDraft();
  const { kind, pricing } = line;
  const { hasUse, feedsIn } = traitsOf(meter);
  const allZones = Array.from({ length: meter.zoneCount }, (_, zone) => zone);
  const periods = CHARGE_PERIODS.map((value) => ({ value, label: t(`tariffs.period.${value}`) }));
  const above = typed.lines
    .slice(0, index)
    .map((other) => ({ value: other.lineKey, label: typedLineName(meter, other) }));
  return (
    <>
      <TextField
        control={control}
        name={`tariff.lines.${index}.name`}
        label={t('tariffs.line.name')}
        placeholder={usualLineName(meter, line)}
        maxLength={MAX_NAME_LENGTH}
      />
      {kind === 'fixed' && (
        <ChipsField
          label={t('tariffs.line.per')}
          options={periods}
          value={line.per}
          onChange={(per) => changeLine(index, { per })}
        />
      )}
      {kind === 'unit' && (meter.zoneCount > 1 || line.zones?.some((zone) => zone > 0)) && (
        <SomeOfField
          label={t('meters.zones')}
          options={allZones.map((zone) => ({ value: zone, label: zoneName(meter, zone) }))}
          // A line that names no zones leaves out feed-in.
          value={line.zones ?? defaultZones(meter)}
          onChange={(zones) => changeLine(index, { zones: zones ?? (feedsIn ? allZones : null) })}
        />
      )}
      {kind === 'percent' && (
        <SomeOfField
          label={t('tariffs.line.of')}
          options={above}
          value={line.of}
          onChange={(of) => changeLine(index, { of })}
        />
      )}
      {hasUse && (kind === 'unit' || kind === 'fixed') && (
        <ChipsField<LineForm['pricing']>
          label={t('tariffs.price')}
          hint={pricing === 'price' ? undefined : t(`tariffs.line.pricingHint.${pricing}`)}
          options={PRICINGS[kind].map((value) => ({ value, label: t(`tariffs.line.pricing.${value}`) }))}
          value={pricing}
          onChange={(chosen) => changeLine(index, { pricing: chosen })}
        />
      )}
      {pricing !== 'price' && (
        <ChipsField
          label={t('tariffs.line.limitsPer')}
          options={periods}
          value={line.limitsPer}
          onChange={(limitsPer) => changeLine(index, { limitsPer })}
        />
      )}
      {kind !== 'minimum' && (
        <ListSection className="bg-fill">
          <SwitchRow
            title={t('tariffs.line.credit')}
            checked={line.isCredit}
            onChange={(isCredit) => changeLine(index, { isCredit })}
          />
        </ListSection>
      )}
      <RarerOptions {...props} />
    </>
  );
}
