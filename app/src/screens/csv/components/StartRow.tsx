import { zodResolver } from '@hookform/resolvers/zod';
import type { Decimal, Meter } from '@meters/core';
import type { AddedUpUse } from '@meters/core/src/import';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/fields/NumberField';
import { typedNumber } from '@/components/fields/typed-number-schema';
import { ListRow, ListSection } from '@/components/List';
import { describeReading, zoneName } from '@/components/meter-text';
import { Sheet } from '@/components/Sheet';
import { formatTyped, formatValues } from '@/lib/format';

interface StartRowProps {
  meter: Meter;
  use: AddedUpUse;
  onChange: (start: readonly Decimal[]) => void;
}

const startSchema = z.object({ start: z.array(typedNumber()) });

function StartForm({ meter, use: { start, options }, onChange }: StartRowProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(startSchema),
    defaultValues: { start: start.map(formatTyped) },
  });
  const submit = handleSubmit((typed) => onChange(typed.start));
  return (
    <>
      {start.map((_, zone) => (
        <NumberField
          key={zone}
          control={control}
          name={`start.${zone}`}
          label={start.length > 1 ? zoneName(meter, zone) : t('csv.use.value')}
          suffix={meter.unit}
          selectTextOnFocus
          onSubmitEditing={() => submit()}
        />
      ))}
      <Button label={t('csv.meter.done')} onPress={submit} />
      {options.length > 0 && (
        <ListSection title={t('csv.use.fromReading')} className="bg-fill">
          {options.map((option) => (
            <ListRow
              key={option.reading.id}
              title={describeReading(option.reading)}
              description={t('csv.use.startsAt', { value: formatValues(option.start) })}
              onPress={() => onChange(option.start)}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}

/** The value from which a file's use is added up. */
export function StartRow({ meter, use, onChange }: StartRowProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const anchor = use.options.find(({ start }) => start.join() === use.start.join());

  function finish(start: readonly Decimal[]): void {
    setOpen(false);
    onChange(start);
  }

  return (
    <>
      <ListSection className="bg-fill">
        <ListRow
          title={t('csv.use.start')}
          description={anchor && t('csv.use.matches', { reading: describeReading(anchor.reading) })}
          value={formatValues(use.start)}
          onPress={() => setOpen(true)}
        />
      </ListSection>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('csv.use.start')} subtitle={t('csv.use.startHint')}>
        <StartForm meter={meter} use={use} onChange={finish} />
      </Sheet>
    </>
  );
}
