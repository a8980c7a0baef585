import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/fields/NumberField';
import { ListSection, SwitchRow } from '@/components/List';
import { zoneName } from '@/components/meter-text';
import type { ReadingEditor } from '../hooks/useReadingEditor';

/** A tank's one switch, with what was added behind it. */
export function DeliveryCard({ editor: { form, typed, place } }: { editor: ReadingEditor }): ReactElement | null {
  const { t } = useTranslation();
  const { meter, others } = place;
  const isFilled = typed.change === 'filled';
  if (others.entries.length === 0 && !place.saved && !isFilled) return null;
  const label = t('readings.filled.added');
  return (
    <ListSection>
      <SwitchRow
        icon={Fuel}
        title={t('readings.filled.question')}
        checked={isFilled}
        onChange={(isOn) => form.setValue('change', isOn ? 'filled' : 'none', { shouldDirty: true })}
      />
      {(isFilled ? typed.added : []).map((text, zone) => (
        <NumberField
          key={zone}
          control={form.control}
          name={`added.${zone}`}
          label={meter.zoneCount > 1 ? t('readings.inZone', { label, zone: zoneName(meter, zone) }) : label}
          hint={t('readings.filled.note')}
          suffix={meter.unit}
          autoFocus={zone === 0 && !text && typed.values.every(Boolean)}
          className="p-4"
        />
      ))}
    </ListSection>
  );
}
