import type { UnusualUse } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { earlierColor } from '@/components/charts/colors';
import { RowBar } from '@/components/charts/RowBar';
import { Sheet } from '@/components/Sheet';
import { Body } from '@/components/Text';
import { formatRounded } from '@/lib/format';
import { usePalette } from '@/theme/usePalette';
import { FactRow } from './components/FactRow';
import { useOpenReading } from './hooks/useOpenReading';
import { useUnusualUse } from './hooks/useUnusualUse';
import { shareOf, spanName } from './text';

function Rates({ unusual: { ledger, perDay, usual } }: { unusual: UnusualUse }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const rates = [
    { name: t('statistics.unusual.now'), value: perDay, color: palette.utility[ledger.meter.utility] },
    { name: t('statistics.unusual.usual'), value: usual, color: earlierColor(palette) },
  ];
  return (
    <>
      {rates.map(({ name, value, color }) => (
        <View key={name} accessible className="gap-1.5">
          <FactRow
            name={name}
            value={t('statistics.perDay', { value: `${formatRounded(value)} ${ledger.meter.unit}` })}
          />
          <RowBar parts={[{ share: shareOf(value, perDay), color }]} />
        </View>
      ))}
    </>
  );
}

export function UnusualUseSheet({ unusual, onClose }: { unusual?: UnusualUse; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const openReading = useOpenReading();
  const { describe } = useUnusualUse();
  const words = unusual && describe(unusual);
  return (
    <Sheet
      open={unusual !== undefined}
      onClose={onClose}
      title={words?.title ?? ''}
      subtitle={unusual && spanName(unusual.span)}
    >
      {unusual && (
        <>
          <Rates unusual={unusual} />
          <Body>{words?.advice}</Body>
          <Button
            variant="secondary"
            label={t('statistics.unusual.open')}
            onPress={() => {
              onClose();
              openReading(unusual.entry);
            }}
          />
        </>
      )}
    </Sheet>
  );
}
