import { MAX_DIGITS, MIN_DIGITS } from '@meters/core';
import Replace from 'lucide-react-native/icons/replace';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountField } from '@/components/fields/CountField';
import { NumberField } from '@/components/fields/NumberField';
import { Segmented } from '@/components/fields/Segmented';
import { TextField } from '@/components/fields/TextField';
import { ListSection, SwitchRow } from '@/components/List';
import { zoneName } from '@/components/meter-text';
import { Muted } from '@/components/Text';
import { formatTyped } from '@/lib/format';
import { useRoom } from '@/theme/useRoom';
import type { ReadingEditor } from '../hooks/useReadingEditor';
import { floorOf, type ReadingForm } from '../reading-form';

const CHANGES = ['replaced', 'reset'] as const;

function ZoneFields({ editor, zone }: { editor: ReadingEditor; zone: number }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useRoom();
  const { form, typed, place, doubt } = editor;
  const { meter } = place;
  const previous = place.previous?.values[zone];
  const isReset = typed.change === 'reset';
  const inZone = (label: string): string =>
    meter.zoneCount > 1 ? t('readings.inZone', { label, zone: zoneName(meter, zone) }) : label;
  const share = isNarrow ? undefined : 'flex-1';
  return (
    <View className={isNarrow ? 'gap-4' : 'flex-row gap-3'}>
      <NumberField
        control={form.control}
        name={`oldFinal.${zone}`}
        label={inZone(t(isReset ? 'readings.reset.oldFinal' : 'readings.replaced.oldFinal'))}
        hint={previous && t('readings.previousValue', { value: formatTyped(previous) })}
        previous={floorOf(place)[zone]}
        // The focus brings the fields into view when an answer in a dialog has called for them.
        autoFocus={zone === 0 && !typed.oldFinal[0] && typed.values.every(Boolean)}
        className={share}
        {...doubt.about(meter.id, 'oldFinal', zone)}
      />
      {!isReset && (
        <NumberField
          control={form.control}
          name={`newStart.${zone}`}
          label={inZone(t('readings.replaced.newStart'))}
          className={share}
        />
      )}
    </View>
  );
}

/** One switch, with the figures of a replacement or a reset behind it. */
export function ReplacementCard({ editor }: { editor: ReadingEditor }): ReactElement | null {
  const { t } = useTranslation();
  const { form, typed, place } = editor;
  const { control } = form;
  const { change } = typed;
  const choose = (chosen: ReadingForm['change']): void => form.setValue('change', chosen, { shouldDirty: true });
  if (place.others.entries.length === 0 && change === 'none') return null;
  return (
    <ListSection>
      <SwitchRow
        icon={Replace}
        title={t(change === 'reset' ? 'readings.misfit.reset' : 'readings.misfit.replaced')}
        checked={change !== 'none'}
        onChange={(isOn) => choose(isOn ? 'replaced' : 'none')}
      />
      {change !== 'none' && (
        <View className="gap-4 p-4">
          {typed.values.map((_, zone) => (
            <ZoneFields key={zone} editor={editor} zone={zone} />
          ))}
          <Muted className="px-1">{t(`readings.${change}.note`)}</Muted>
          {change === 'replaced' && (
            <>
              <TextField
                control={control}
                name="serial"
                label={t('readings.replaced.serial')}
                hint={t('meters.optional')}
                autoCapitalize="characters"
                autoCorrect={false}
              />
              <CountField
                control={control}
                name="digitCapacity"
                min={MIN_DIGITS}
                max={MAX_DIGITS}
                label={t('meters.digits')}
              />
              {(place.meter.multiplier !== null || place.meter.utility === 'electricity') && (
                <NumberField
                  control={control}
                  name="multiplier"
                  label={t('readings.replaced.multiplier')}
                  hint={t('meters.optional')}
                  placeholder="1"
                />
              )}
            </>
          )}
          <Segmented
            label={t('readings.whatHappened')}
            options={CHANGES.map((value) => ({ value, label: t(`readings.status.${value}`) }))}
            value={change}
            onChange={choose}
          />
        </View>
      )}
    </ListSection>
  );
}
