import { swapMeters, type Ledger } from '@meters/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLedgersOf } from '@/stores/household';
import { useRoom } from '@/theme/useRoom';
import { IconButton } from './Button';
import { useCommand } from './commands/useCommand';
import { ListSection } from './List';
import { MeterIcon } from './MeterIcon';
import { Sheet } from './Sheet';
import { Body } from './Text';

interface MeterOrderProps {
  householdId: string | undefined;
  open: boolean;
  onClose: () => void;
}

function MeterRows({ householdId }: Pick<MeterOrderProps, 'householdId'>): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();
  const { isNarrow } = useRoom();
  const ledgers = useLedgersOf(householdId).filter(({ meter }) => !meter.archived);
  return (
    <ListSection className="bg-fill">
      {ledgers.map(({ meter }, index) => {
        const { id, name } = meter;
        const swapWith = (
          other: Ledger | undefined,
        ): { disabled: boolean; onPress: () => void; className: string } => ({
          disabled: !other,
          onPress: () => other && run(swapMeters, [meter, other.meter], {}),
          className: 'bg-surface',
        });
        return (
          <View key={id} className="flex-row items-center gap-2 py-2 pr-2 pl-4">
            {!isNarrow && <MeterIcon meter={meter} size={32} />}
            <Body className="ml-1 min-w-0 flex-1 font-medium">{name}</Body>
            <IconButton icon={ArrowUp} label={t('readings.order.up', { name })} {...swapWith(ledgers[index - 1])} />
            <IconButton icon={ArrowDown} label={t('readings.order.down', { name })} {...swapWith(ledgers[index + 1])} />
          </View>
        );
      })}
    </ListSection>
  );
}

export function MeterOrderSheet({ householdId, open, onClose }: MeterOrderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('readings.order.title')} subtitle={t('readings.order.note')}>
      <MeterRows householdId={householdId} />
    </Sheet>
  );
}
