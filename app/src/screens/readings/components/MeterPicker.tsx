import type { Ledger } from '@meters/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { CheckRow, ListSection } from '@/components/List';
import { describeReading } from '@/components/meter-text';
import { Sheet } from '@/components/Sheet';
import { UtilityIcon } from '@/components/TintedIcon';

interface MeterPickerProps {
  round: readonly Ledger[];
  meterId: string;
  onChoose: (meterId: string) => void;
}

function MeterRows({ round, meterId, onChoose }: MeterPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSection className="bg-fill">
      {round.map(({ meter: { id, name, utility }, entries }) => {
        const last = entries.at(-1)?.reading;
        return (
          <CheckRow
            key={id}
            single
            title={name}
            description={last ? describeReading(last) : t('home.noReadings')}
            leading={<UtilityIcon utility={utility} />}
            checked={id === meterId}
            onChange={() => onChoose(id)}
          />
        );
      })}
    </ListSection>
  );
}

export function MeterPicker({ round, meterId, onChoose }: MeterPickerProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  function choose(id: string): void {
    setOpen(false);
    if (id !== meterId) onChoose(id);
  }
  return (
    <>
      <IconButton icon={ArrowLeftRight} label={t('readings.otherMeter')} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('readings.otherMeter')}>
        <MeterRows round={round} meterId={meterId} onChoose={choose} />
      </Sheet>
    </>
  );
}
