import { unusualUseIn, type Ledger, type Period, type UnusualUse } from '@meters/core';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { blend } from '@/components/charts/colors';
import { RowBar } from '@/components/charts/RowBar';
import { Muted } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { usePalette } from '@/theme/usePalette';
import { useOpenReading } from '../hooks/useOpenReading';
import { DOT, formatRounded, shareOf, spanName } from '../text';
import { LinkButton } from './LinkButton';

function Finding({ unusual, more, onMore }: { unusual: UnusualUse; more: number; onMore: () => void }): ReactElement {
  const { t } = useTranslation();
  const { utility, warningText, muted, surface } = usePalette();
  const openReading = useOpenReading();
  const { ledger, entry, span, perDay, before, usual, usualIs, mayBeLeak } = unusual;
  const quiet = blend(muted, surface, 0.4);
  const rates = [
    { name: t('statistics.unusual.now'), value: perDay, color: utility[ledger.meter.utility] },
    { name: t('statistics.unusual.before'), value: before, color: quiet },
    { name: t(`statistics.unusual.${usualIs}`), value: usual, color: quiet },
  ];
  return (
    <Card
      title={t('statistics.unusual.title')}
      subtitle={ledger.meter.name + DOT + spanName(span)}
      accessory={<TintedIcon icon={TriangleAlert} color={warningText} />}
    >
      <View className="gap-2.5">
        {rates.map(({ name, value, color }) => (
          <View key={name} accessible className="gap-1">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Muted>{name}</Muted>
              <Muted tone="normal" className="font-semibold">
                {t('statistics.perDay', { value: `${formatRounded(value)} ${ledger.meter.unit}` })}
              </Muted>
            </View>
            <RowBar parts={[{ share: shareOf(value, perDay), color }]} />
          </View>
        ))}
      </View>
      <Muted tone="normal">{t(mayBeLeak ? 'statistics.unusual.leak' : 'statistics.unusual.check')}</Muted>
      <View className="-my-3 flex-row flex-wrap justify-between gap-x-4">
        <LinkButton icon={BookOpenText} label={t('statistics.unusual.open')} onPress={() => openReading(entry)} />
        {more > 0 && (
          <LinkButton icon={ChevronDown} label={t('statistics.unusual.more', { count: more })} onPress={onMore} />
        )}
      </View>
    </Card>
  );
}

/** The period's latest unusual interval, and the earlier ones on request. */
export function UnusualUseCard({ ledgers, period }: { ledgers: readonly Ledger[]; period: Period }): ReactElement {
  const [expanded, setExpanded] = useState<Period>();
  const found = unusualUseIn(ledgers, period);
  const shown = expanded === period ? found : found.slice(0, 1);
  return (
    <>
      {shown.map((unusual) => (
        <Finding
          key={unusual.entry.reading.id}
          unusual={unusual}
          more={found.length - shown.length}
          onMore={() => setExpanded(period)}
        />
      ))}
    </>
  );
}
